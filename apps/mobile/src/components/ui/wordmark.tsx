import { Text } from "react-native";

const SIZES = { regular: "text-[26px] leading-[44px]", large: "text-[36px] leading-[60px]" };

type WordmarkProps = { size?: keyof typeof SIZES };

export function Wordmark({ size = "regular" }: WordmarkProps) {
  return (
    <Text allowFontScaling={false} className={`pr-1 font-wordmark text-gold-500 ${SIZES[size]}`}>
      Futsal
    </Text>
  );
}
