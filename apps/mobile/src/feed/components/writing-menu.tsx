import type { Author } from "@futsal/core";
import { useState } from "react";
import { useUser, withSignIn } from "@/auth";
import { IconButton, Row, RowGroup, Sheet } from "@/components/ui";
import type { Writing } from "../api";
import { BlockDecision, DeleteDecision, ReportDecision } from "./decisions";

type Step = "menu" | "delete" | "report" | "block";

type WritingMenuProps = { writing: Writing; author: Author };

/** Key it by the post or comment, or a recycled card would carry an open sheet over to another. */
export function WritingMenu({ writing, author }: WritingMenuProps) {
  const { noun } = writing;
  const isOwn = useUser()?.id === author.id;
  const [step, setStep] = useState<Step>();
  const close = () => setStep(undefined);

  function continueTo(next: Step, reason: string) {
    close();
    withSignIn(reason, () => setStep(next));
  }

  const titles: Record<Step, string> = {
    menu: isOwn ? `Your ${noun}` : `This ${noun}`,
    delete: `Delete this ${noun}?`,
    report: "What is wrong with it?",
    block: `Block ${author.display_name}?`,
  };

  return (
    <>
      <IconButton
        variant="plain"
        tone="muted"
        icon="ellipsis-horizontal"
        label={`Options for this ${noun}`}
        onPress={() => setStep("menu")}
      />
      {step && (
        <Sheet open title={titles[step]} onClose={close}>
          {step === "menu" && (
            <RowGroup>
              {isOwn ? (
                <Row
                  icon="trash-outline"
                  tone="danger"
                  label={`Delete ${noun}`}
                  onPress={() => setStep("delete")}
                />
              ) : (
                <Row
                  icon="flag-outline"
                  label={`Report ${noun}`}
                  onPress={() => continueTo("report", `report a ${noun}`)}
                />
              )}
              {!isOwn && author.id !== null && (
                <Row
                  icon="ban-outline"
                  label={`Block ${author.display_name}`}
                  onPress={() => continueTo("block", "block someone")}
                />
              )}
            </RowGroup>
          )}
          {step === "delete" && <DeleteDecision writing={writing} onClose={close} />}
          {step === "report" && <ReportDecision writing={writing} onClose={close} />}
          {step === "block" && author.id !== null && (
            <BlockDecision id={author.id} onClose={close} />
          )}
        </Sheet>
      )}
    </>
  );
}
