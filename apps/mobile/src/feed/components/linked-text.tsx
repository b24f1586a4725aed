import { Linking } from "react-native";
import { Text } from "@/components/ui";
import { toast } from "@/lib/toast";
import { splitAtLinks } from "../text";

const follow = (url: string) =>
  Linking.openURL(url).catch(() => toast.error("That link could not be opened"));

type LinkedTextProps = { text: string; numberOfLines?: number; selectable?: boolean };

export function LinkedText({ text, ...look }: LinkedTextProps) {
  return (
    <Text {...look}>
      {splitAtLinks(text).map((part, index) =>
        part.isLink ? (
          <Text
            key={index}
            role="link"
            tone="action"
            className="underline"
            onPress={() => follow(part.text)}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}
