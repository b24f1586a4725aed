import { profileChange } from "@futsal/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { submitterOf } from "@/api";
import { FormSheet, FormTextBox } from "@/components/ui";
import { changeProfile } from "../api";

type NameSheetProps = { name: string; onClose: () => void };

export function NameSheet({ name, onClose }: NameSheetProps) {
  const form = useForm({
    resolver: zodResolver(profileChange),
    defaultValues: { display_name: name },
  });
  const saveFromKeyboard = submitterOf(form, (change) => changeProfile(change).then(onClose));

  return (
    <FormSheet
      title="Change name"
      saveLabel="Save"
      form={form}
      onSave={changeProfile}
      onClose={onClose}
    >
      <FormTextBox
        control={form.control}
        name="display_name"
        label="Your name"
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={() => saveFromKeyboard()}
      />
    </FormSheet>
  );
}
