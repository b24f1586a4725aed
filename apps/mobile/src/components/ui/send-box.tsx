import { TextInput, type TextInputProps, View } from "react-native";
import type { ZodType } from "zod";
import { useColors } from "@/theme";
import { FieldError } from "./field";
import { IconButton } from "./icon-button";

type SendBoxProps = TextInputProps & {
  value: string;
  /** What the text has to pass before it can be sent. */
  rule: ZodType<string>;
  sendLabel?: string;
  onSend: (text: string) => void;
};

/** A box that grows with its text, and a button beside it that sends the text. */
export function SendBox({ rule, sendLabel = "Send", onSend, ...input }: SendBoxProps) {
  const colors = useColors();
  const { data: text, error } = rule.safeParse(input.value);
  return (
    <>
      {input.value.trim() !== "" && <FieldError message={error?.issues[0]?.message} />}
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          placeholderTextColor={colors.muted}
          cursorColor={colors.action}
          {...input}
          className="max-h-32 min-h-11 flex-1 rounded-card bg-sunken px-4 py-2.5 font-regular text-[16px] text-ink web:outline-action web:[field-sizing:content] web:placeholder-shown:text-muted"
        />
        <IconButton
          icon="send"
          label={sendLabel}
          variant="primary"
          disabled={!text}
          onPress={() => text && onSend(text)}
        />
      </View>
    </>
  );
}
