import type { ComponentProps } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { ChipGroup } from "./chip";
import type { Choice } from "./choice";
import { Field } from "./field";
import { SwitchRow } from "./rows";
import { TextBox } from "./text-box";

type Bound<Values extends FieldValues, Parsed> = {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

export function FormTextBox<Values extends FieldValues, Parsed>({
  control,
  name,
  ...box
}: Bound<Values, Parsed> & ComponentProps<typeof TextBox>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextBox
      ref={ref}
      value={String(value ?? "")}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...box}
    />
  );
}

type SwitchFace = Omit<ComponentProps<typeof SwitchRow>, "value" | "onChange">;

export function FormSwitchRow<Values extends FieldValues, Parsed>({
  control,
  name,
  ...row
}: Bound<Values, Parsed> & SwitchFace) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow {...row} value={Boolean(value)} onChange={onChange} />;
}

type ChipsFace = { label: string; options: readonly Choice<unknown>[]; scroll?: boolean };

export function FormChips<Values extends FieldValues, Parsed>({
  control,
  name,
  ...chips
}: Bound<Values, Parsed> & ChipsFace) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={chips.label} error={error?.message}>
      <ChipGroup {...chips} value={value} onChange={onChange} />
    </Field>
  );
}
