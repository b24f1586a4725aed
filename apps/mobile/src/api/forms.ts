import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { errorMessage, isRefusal } from "./request-error";

/** Puts each field's message beside its input, and anything else in the form's `root` error. */
function showOnForm<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  error: unknown,
) {
  const messages = Object.entries((isRefusal(error) && error.fields) || {});
  const onForm = messages.filter(([name]) => form.getValues(name as Path<Values>) !== undefined);
  onForm.forEach(([name, message], index) =>
    form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
  );
  if (onForm.length === 0) form.setError("root", { message: errorMessage(error) });
}

/** Validates and saves a form. A refusal lands on its fields, and what was typed stays. */
export const submitterOf = <Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  save: (parsed: Parsed) => Promise<unknown>,
) => form.handleSubmit((parsed) => save(parsed).catch((error) => showOnForm(form, error)));
