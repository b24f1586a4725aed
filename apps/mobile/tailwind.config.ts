import type { Config } from "tailwindcss";
import { fonts, grounds, palette } from "./src/theme/tokens";

const groundColors = Object.keys(grounds.light).map((name) => [name, `var(--${name})`]);

export default {
  content: ["./app/**/*.tsx", "./src/**/*.{ts,tsx}"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships without types
  presets: [require("nativewind/preset")],
  // The phone's own theme changes nothing: each screen chooses its ground.
  darkMode: "class",
  // Each weight is a font file of its own, so `font-bold` names a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: "transparent", ...palette, ...Object.fromEntries(groundColors) },
    fontFamily: fonts,
    extend: {
      borderRadius: { control: "13px", card: "22px", sheet: "28px" },
      maxWidth: { phone: "480px" },
    },
  },
} satisfies Config;
