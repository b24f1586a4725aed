import { SIGN_IN_CODE_DIGITS, tidyTyped } from "@futsal/core";
import type { RefObject } from "react";
import { OtpInput, type OtpInputRef } from "react-native-otp-entry";
import { Field } from "@/components/ui";
import { fonts, useColors } from "@/theme";

const LABEL = "One-time code";

type CodeBoxesProps = {
  ref: RefObject<OtpInputRef | null>;
  error?: string;
  onFilled: (code: string) => void;
};

export function CodeBoxes({ ref, error, onFilled }: CodeBoxesProps) {
  const colors = useColors();
  return (
    <Field label={LABEL} error={error}>
      <OtpInput
        ref={ref}
        numberOfDigits={SIGN_IN_CODE_DIGITS}
        onFilled={onFilled}
        focusColor={colors.action}
        textProps={{ maxFontSizeMultiplier: 1.4 }}
        textInputProps={{
          "aria-label": LABEL,
          // A pasted "123 456" is longer than the code, and a Nepali keyboard types "१२३४५६".
          maxLength: undefined,
          onChangeText: (typed) => ref.current?.setValue(tidyTyped(typed).replace(/\D/g, "")),
        }}
        theme={{
          containerStyle: { gap: 8 },
          pinCodeContainerStyle: {
            flex: 1,
            height: 56,
            borderColor: error ? colors.danger : colors.edge,
          },
          focusedPinCodeContainerStyle: { borderWidth: 2 },
          pinCodeTextStyle: { fontFamily: fonts.bold, fontSize: 22, color: colors.ink },
        }}
      />
    </Field>
  );
}
