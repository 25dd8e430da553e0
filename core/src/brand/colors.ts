/** The only place that holds colour values. The app, artwork and server-rendered page read it. */
export const colors = {
  brand: {
    50: "#E9F6EF",
    100: "#C9E9D8",
    300: "#62CB98",
    400: "#17824F",
    500: "#0B5D3B",
    600: "#094B30",
    700: "#073824",
    900: "#04190F",
  },
  accent: {
    50: "#FEF6DF",
    100: "#FCE9B0",
    300: "#F7CE5E",
    400: "#F2B418",
    500: "#D99D08",
    700: "#7A5600",
    900: "#2E2306",
  },
  danger: { 50: "#FDECEC", 300: "#FF9B94", 500: "#D92D20", 600: "#B42318", 900: "#3B1512" },
  /** Dark surfaces from the canvas up, then text on them. */
  night: {
    950: "#0B0F0D",
    900: "#161C19",
    800: "#212925",
    700: "#323C37",
    500: "#66736C",
    300: "#A5B1AA",
    100: "#DFE6E2",
  },
  /** Light surfaces, then secondary text on them. */
  mist: { 50: "#F3F6F4", 100: "#E9EEEB", 200: "#D5DDD8", 400: "#85928B", 600: "#56635C" },
  white: "#FFFFFF",
  black: "#000000",
  transparent: "transparent",
} as const;

/** Backgrounds for crests without a logo. Each has AA contrast with white initials. */
export const CREST_COLORS = [
  "#0F766E",
  "#1D4ED8",
  "#7E22CE",
  "#B45309",
  "#BE185D",
  "#15803D",
  "#0369A1",
  "#4338CA",
  "#9A3412",
  "#4D7C0F",
  "#86198F",
  "#475569",
] as const;

export const ARTWORK_THEMES = {
  pitch: {
    gradient: ["#0F7A4D", "#073824", "#03130B"],
    accent: colors.accent[400],
    panel: "#04190FCC",
  },
  midnight: { gradient: ["#2A2F36", "#111418", "#050607"], accent: "#C6F24E", panel: "#FFFFFF14" },
  ocean: { gradient: ["#1560D4", "#0B2A6B", "#050F2B"], accent: "#5CE1FF", panel: "#040C24CC" },
  sunset: { gradient: ["#C2410C", "#7A1248", "#22061F"], accent: "#FFD166", panel: "#1C0518CC" },
} as const;
