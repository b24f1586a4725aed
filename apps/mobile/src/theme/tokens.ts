export const palette = {
  purple: {
    50: "#F4ECFB",
    100: "#E5D3F4",
    200: "#C7A5E8",
    300: "#A877DC",
    400: "#7B3FBF",
    500: "#4A148C",
    600: "#3B1070",
    700: "#2C0C54",
  },
  gold: { 50: "#FDF5E1", 100: "#FBE9B8", 500: "#E6A817", 600: "#B88312", 700: "#8A620E" },
  live: "#BA0C2F",
  night: "#121212",
  "pitch-dark": "#0F0F10",
  steel: "#9AA3B2",
  white: "#FFFFFF",
  black: "#000000",
  scrim: "rgba(0, 0, 0, 0.6)",
};

const light = {
  ground: palette.white,
  surface: palette.white,
  sunken: "#F4F4F7",
  line: "#E4E4EB",
  edge: "#8E92A0",
  ink: "#15131C",
  muted: "#5B6070",
  action: palette.purple[500],
  "on-action": palette.white,
  "action-soft": palette.purple[50],
  danger: palette.live,
  "danger-soft": "#FCEBEE",
  success: "#146C3A",
  "success-soft": "#E5F5EB",
  warning: "#75520A",
  "warning-soft": palette.gold[50],
};

const dark: typeof light = {
  ground: palette["pitch-dark"],
  surface: "rgba(255, 255, 255, 0.06)",
  sunken: "rgba(255, 255, 255, 0.1)",
  line: "rgba(255, 255, 255, 0.12)",
  edge: "rgba(255, 255, 255, 0.38)",
  ink: palette.white,
  muted: "#B0B7C3",
  action: palette.gold[500],
  "on-action": palette.night,
  "action-soft": "rgba(230, 168, 23, 0.14)",
  danger: "#FF97A8",
  "danger-soft": "rgba(255, 92, 122, 0.16)",
  success: "#6FDC9B",
  "success-soft": "rgba(111, 220, 155, 0.14)",
  warning: "#F6D26B",
  "warning-soft": "rgba(230, 168, 23, 0.16)",
};

/** The colours that change with the ground a part stands on. */
export const grounds = { light, dark };
export type GroundTone = keyof typeof grounds;

export const fonts = {
  regular: "OpenSans_400Regular",
  semibold: "OpenSans_600SemiBold",
  bold: "OpenSans_700Bold",
  wordmark: "Pacifico_400Regular",
};
