import { vars } from "nativewind";
import { View, type ViewProps } from "react-native";
import { GroundContext, grounds, type GroundTone } from "@/theme";

const variablesOf = (tone: GroundTone) =>
  vars(
    Object.fromEntries(Object.entries(grounds[tone]).map(([name, color]) => [`--${name}`, color])),
  );

const VARIABLES = { light: variablesOf("light"), dark: variablesOf("dark") };

type GroundProps = ViewProps & { tone: GroundTone };

/** Gives classes such as `text-ink` and `bg-action` their light or dark values. */
export function Ground({ tone, style, ...view }: GroundProps) {
  return (
    <GroundContext value={tone}>
      <View {...view} style={[VARIABLES[tone], style]} />
    </GroundContext>
  );
}
