import { profileChange } from "@futsal/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { showOnForm } from "@/api";
import { Button, FieldError, FormTextBox, Sheet } from "@/components/ui";
import { changeProfile } from "../api";

type NameSheetProps = { name: string; onClose: () => void };

export function NameSheet({ name, onClose }: NameSheetProps) {
  const form = useForm({
    resolver: zodResolver(profileChange),
    defaultValues: { display_name: name },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const save = form.handleSubmit((change) =>
    changeProfile(change).then(onClose, (error) => showOnForm(form, error)),
  );
  return (
    <Sheet
      open
      title="Change name"
      holdsInput={isDirty}
      onClose={onClose}
      footer={<Button label="Save" busy={isSubmitting} onPress={save} />}
    >
      <FormTextBox
        control={form.control}
        name="display_name"
        label="Your name"
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={() => save()}
      />
      <FieldError message={errors.root?.message} />
    </Sheet>
  );
}
