import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

const TONES = {
  ink: "text-ink",
  muted: "text-muted",
  action: "text-action",
  "on-action": "text-on-action",
  danger: "text-danger",
  success: "text-success",
  warning: "text-warning",
  white: "text-white",
};
export type Tone = keyof typeof TONES;

const WEIGHTS = { regular: "font-regular", semibold: "font-semibold", bold: "font-bold" };
type Weight = keyof typeof WEIGHTS;

// Lines are tall enough for Devanagari vowel signs above and below the letters.
const VARIANTS = {
  display: { size: "text-[30px] leading-[42px] tracking-[-0.5px]", weight: "bold" },
  title: { size: "text-[21px] leading-[32px] tracking-[-0.2px]", weight: "bold" },
  heading: { size: "text-[17px] leading-[26px]", weight: "bold" },
  body: { size: "text-[15px] leading-[23px]", weight: "regular" },
  small: { size: "text-[13px] leading-[20px]", weight: "regular" },
  caption: { size: "text-[12px] leading-[18px]", weight: "regular" },
  overline: { size: "text-[11px] leading-[18px] uppercase tracking-[1.4px]", weight: "bold" },
} satisfies Record<string, { size: string; weight: Weight }>;

type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  weight?: Weight;
};

export function Text({
  variant = "body",
  tone = "ink",
  weight,
  className = "",
  ...text
}: TextProps) {
  const look = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...text}
      className={`${look.size} ${WEIGHTS[weight ?? look.weight]} ${TONES[tone]} ${className}`}
    />
  );
}
