import { useState } from "react";
import { FormScreen } from "@/components/ui";
import type { SentCode } from "../api";
import { useInterruptedAction } from "../sign-in-gate";
import { CodeStep } from "./code-step";
import { ContactStep } from "./contact-step";

export function SignInScreen() {
  const reason = useInterruptedAction();
  const [sent, setSent] = useState<SentCode>();
  const [typed, setTyped] = useState("");
  return (
    <FormScreen title="Sign in" subtitle={reason && `to ${reason}`}>
      {sent ? (
        <CodeStep sent={sent} onResent={setSent} onChangeContact={() => setSent(undefined)} />
      ) : (
        <ContactStep
          typedBefore={typed}
          onSent={(code, asTyped) => {
            setSent(code);
            setTyped(asTyped);
          }}
        />
      )}
    </FormScreen>
  );
}
