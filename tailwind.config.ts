import path from "node:path";
// @ts-expect-error NativeWind ships an empty declaration file for its preset.
import nativeWindPreset from "nativewind/preset";
import type { Config } from "tailwindcss";
import { colors } from "./core/src/brand";
import { SURFACE_PALETTES } from "./src/theme/palettes";

// Semantic colours resolve through variables, which each Surface sets for its subtree.
const semanticColors = Object.fromEntries(
  Object.keys(SURFACE_PALETTES.dark).map((name) => [name, `var(--color-${name})`]),
);

export default {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  darkMode: "class",
  presets: [nativeWindPreset as Config],
  theme: {
    colors: { ...colors, ...semanticColors },
    extend: {
      maxWidth: { column: "640px" },
      borderRadius: { button: "13px", card: "20px", sheet: "28px" },
    },
  },
} satisfies Config;
