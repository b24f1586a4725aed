import { useIsMutating } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { isRefusal, submitterOf } from "@/api";
import { Button, DiscardGuard, FieldError, FormScreen } from "@/components/ui";
import { BookingsInTheWay, type Closing } from "./bookings-in-the-way";

/** Save waits for a mutation with this key, so that a photo on its way is not left behind. */
export const EDITOR_UPLOAD = { mutationKey: ["editor-upload"] };

type EditorShellProps<Values extends FieldValues, Parsed> = {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Parsed>;
  onSave: (parsed: Parsed) => Promise<void>;
  /** Whose bookings would stand in the way of switching it off. */
  closing: Closing;
  children: ReactNode;
};

export function EditorShell<Values extends FieldValues, Parsed>({
  form,
  onSave,
  closing,
  children,
  ...header
}: EditorShellProps<Values, Parsed>) {
  const { errors, isDirty, isValid, isSubmitted, isSubmitting } = useFormState({
    control: form.control,
  });
  const isUploading = useIsMutating(EDITOR_UPLOAD) > 0;
  const [outcome, setOutcome] = useState<"saved" | "has_bookings">();

  const save = submitterOf(form, (parsed) =>
    onSave(parsed).then(
      () => setOutcome("saved"),
      (error: unknown) => {
        if (!isRefusal(error, "has_bookings")) throw error;
        setOutcome("has_bookings");
      },
    ),
  );
  const fieldProblem = isSubmitted && !isValid ? "Check the fields marked in red" : undefined;

  return (
    <FormScreen
      {...header}
      offline={{ message: "Saving needs a connection. What you type stays here." }}
      footer={
        <>
          <FieldError message={errors.root?.message ?? fieldProblem} />
          <Button label="Save" busy={isSubmitting} disabled={isUploading} onPress={save} />
        </>
      }
    >
      {children}
      {outcome === "has_bookings" && (
        <BookingsInTheWay
          closing={closing}
          onClose={() => setOutcome(undefined)}
          onCleared={save}
        />
      )}
      <DiscardGuard when={isDirty && !isSubmitting && outcome !== "saved"} />
    </FormScreen>
  );
}
