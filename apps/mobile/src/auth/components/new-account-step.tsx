import { type NewAccount, newAccount, type Role, ROLES } from "@futsal/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { Button, Field, FieldError, FormTextBox, OptionCard } from "@/components/ui";
import { ROLE_LABELS } from "../labels";
import { StepHeading } from "./step-heading";

const ROLE_DETAILS: Record<Role, string> = {
  player: "Book courts and join matches",
  owner: "List your courts and take bookings",
};

type NewAccountStepProps = {
  busy: boolean;
  error?: string;
  onSubmit: (account: NewAccount) => void;
};

export function NewAccountStep({ busy, error, onSubmit }: NewAccountStepProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newAccount),
    defaultValues: { display_name: "", role: "player" as Role },
  });
  const { value: chosen, onChange: choose } = useController({ control, name: "role" }).field;
  return (
    <>
      <StepHeading title="Welcome to Futsal" message="Two details, and your account is ready." />
      <FormTextBox
        control={control}
        name="display_name"
        label="Your name"
        hint="Venues and other players see it."
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
      />
      <Field label="I am a" hint="An account keeps the role that it starts with.">
        <View role="radiogroup" aria-label="I am a" className="gap-2">
          {ROLES.map((role) => (
            <OptionCard
              key={role}
              label={ROLE_LABELS[role]}
              detail={ROLE_DETAILS[role]}
              selected={role === chosen}
              onPress={() => choose(role)}
            />
          ))}
        </View>
      </Field>
      <FieldError message={error} />
      <Button label="Create account" busy={busy} onPress={handleSubmit(onSubmit)} />
    </>
  );
}
