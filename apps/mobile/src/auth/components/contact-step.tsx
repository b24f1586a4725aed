import { type Channel, codeRequest, SIGN_IN_CODE_DIGITS } from "@futsal/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import type { TextInputProps } from "react-native";
import { submitterOf } from "@/api";
import { Button, FieldError, FormTextBox } from "@/components/ui";
import { requestCode, type SentCode } from "../api";
import { useServerInfo } from "../hooks";
import { SampleAccounts } from "./sample-accounts";
import { StepHeading } from "./step-heading";

const BOXES: Record<Channel | "either", TextInputProps & { label: string }> = {
  sms: { label: "Mobile number", inputMode: "tel", autoComplete: "tel", placeholder: "98XXXXXXXX" },
  email: {
    label: "E-mail",
    inputMode: "email",
    autoComplete: "email",
    placeholder: "you@example.com",
  },
  either: {
    label: "Phone or e-mail",
    inputMode: "email",
    autoComplete: "username",
    placeholder: "98XXXXXXXX",
  },
};

type ContactStepProps = { typedBefore: string; onSent: (sent: SentCode, typed: string) => void };

export function ContactStep({ typedBefore, onSent }: ContactStepProps) {
  const server = useServerInfo().data;
  const [channel, otherChannel] = server?.sign_in_channels ?? [];
  const form = useForm({
    resolver: zodResolver(codeRequest),
    defaultValues: { contact: typedBefore },
  });
  const { errors, isSubmitting } = form.formState;

  const submit = submitterOf(form, ({ contact }) =>
    requestCode(contact).then((sent) => onSent(sent, form.getValues("contact"))),
  );

  return (
    <>
      {server?.mode === "demo" && <SampleAccounts accounts={server.sample_accounts} />}
      <StepHeading
        title="Where shall we send your code?"
        message={`New here or coming back, a ${SIGN_IN_CODE_DIGITS}-digit code signs you in. There is no password.`}
      />
      <FormTextBox
        control={form.control}
        name="contact"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
        {...BOXES[channel && !otherChannel ? channel : "either"]}
      />
      <FieldError message={errors.root?.message} />
      <Button label="Send code" busy={isSubmitting} onPress={submit} />
    </>
  );
}
