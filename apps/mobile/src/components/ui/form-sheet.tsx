import type { ReactNode } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { submitterOf } from "@/api/forms";
import { Button } from "./button";
import { FieldError } from "./field";
import { Sheet } from "./sheet";

type FormSheetProps<Values extends FieldValues, Parsed> = {
  title: string;
  subtitle?: string;
  saveLabel: string;
  form: UseFormReturn<Values, unknown, Parsed>;
  onSave: (parsed: Parsed) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
};

/** A short form in a sheet, which closes once it is saved. */
export function FormSheet<Values extends FieldValues, Parsed>({
  form,
  saveLabel,
  onSave,
  ...sheet
}: FormSheetProps<Values, Parsed>) {
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const save = submitterOf(form, (parsed) => onSave(parsed).then(sheet.onClose));
  return (
    <Sheet
      open
      {...sheet}
      holdsInput={isDirty}
      footer={
        <>
          <FieldError message={errors.root?.message} />
          <Button label={saveLabel} busy={isSubmitting} onPress={save} />
        </>
      }
    />
  );
}
