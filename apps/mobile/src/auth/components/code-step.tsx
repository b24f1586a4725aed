import { channelOf, type NewAccount } from "@futsal/core";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { View } from "react-native";
import type { OtpInputRef } from "react-native-otp-entry";
import { errorMessage, isRefusal } from "@/api";
import { Button, Notice } from "@/components/ui";
import { haptics } from "@/lib/haptics";
import { requestCode, type SentCode, signIn } from "../api";
import { CodeBoxes } from "./code-boxes";
import { NewAccountStep } from "./new-account-step";
import { ResendButton } from "./resend-button";
import { StepHeading } from "./step-heading";

const CHANGE_LABELS = { sms: "Use another number", email: "Use another address" };

type CodeStepProps = {
  sent: SentCode;
  onResent: (sent: SentCode) => void;
  onChangeContact: () => void;
};

export function CodeStep({ sent, onResent, onChangeContact }: CodeStepProps) {
  const { contact, demo_code } = sent;
  const boxes = useRef<OtpInputRef>(null);
  const [newcomersCode, setNewcomersCode] = useState<string>();
  // Kept in case the code runs out while the newcomer is typing their name.
  const [account, setAccount] = useState<NewAccount>();

  const verify = useMutation({
    mutationFn: signIn,
    onError(error, { code }) {
      if (!isRefusal(error)) return;
      if (error.code === "profile_required") return setNewcomersCode(code);
      setNewcomersCode(undefined);
      boxes.current?.clear();
      haptics.warning();
    },
  });
  const resend = useMutation({
    mutationFn: requestCode,
    onMutate: verify.reset,
    onSuccess: (code) => onResent(code),
  });

  const failure = isRefusal(verify.error, "profile_required")
    ? null
    : (verify.error ?? resend.error);
  const error = failure ? errorMessage(failure) : undefined;
  const unsettledTry = isRefusal(verify.error) ? undefined : verify.variables;

  if (newcomersCode) {
    return (
      <NewAccountStep
        busy={verify.isPending}
        error={error}
        onSubmit={(details) => {
          setAccount(details);
          verify.mutate({ contact, code: newcomersCode, ...details });
        }}
      />
    );
  }
  return (
    <>
      <StepHeading title="Enter your code" message={`It is for ${contact}.`} />
      {demo_code && <Notice message={`This demo sends nothing. Your code is ${demo_code}.`} />}
      <CodeBoxes
        ref={boxes}
        error={error}
        onFilled={(code) => verify.isPending || verify.mutate({ contact, code, ...account })}
      />
      <View className="gap-2">
        {unsettledTry && (
          <Button
            label={verify.isError ? "Retry" : "Checking the code"}
            busy={!verify.isError}
            onPress={() => verify.mutate(unsettledTry)}
          />
        )}
        <ResendButton
          key={resend.isSuccess ? resend.submittedAt : resend.status}
          waitSeconds={resend.isIdle || resend.isSuccess ? sent.resend_after_seconds : 0}
          busy={resend.isPending}
          onPress={() => resend.mutate(contact)}
        />
        <Button
          variant="ghost"
          size="small"
          label={CHANGE_LABELS[channelOf(contact)]}
          onPress={onChangeContact}
        />
      </View>
    </>
  );
}
