export { GroundContext, useColors, useGround } from "./ground-context";
export { fonts, grounds, type GroundTone, palette } from "./tokens";
export { useBundledFonts } from "./use-bundled-fonts";
