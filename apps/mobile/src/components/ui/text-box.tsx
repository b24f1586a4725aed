import { type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { useColors } from "@/theme";
import { Field, type FieldProps } from "./field";
import { Text } from "./text";

type TextBoxProps = FieldProps & TextInputProps & { prefix?: string; ref?: Ref<TextInput> };

export function TextBox({
  label,
  error,
  hint,
  prefix,
  className,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const calmBorder = focused ? "border-action" : "border-edge";
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <View
        className={`flex-row items-center rounded-control bg-surface ${focused ? "border-2" : "border p-px"} ${error ? "border-danger" : calmBorder}`}
      >
        {prefix ? (
          <Text tone="muted" weight="semibold" className="-mr-1.5 pl-3.5">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          cursorColor={colors.action}
          textAlignVertical={input.multiline ? "top" : "center"}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-3.5 py-3 font-regular text-[16px] text-ink web:outline-none web:placeholder:text-muted ${input.multiline ? "min-h-28" : "min-h-12"}`}
        />
      </View>
    </Field>
  );
}
