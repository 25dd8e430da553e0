import { colors } from "@copaviva/core/brand";

const dark = {
  canvas: colors.night[950],
  card: colors.night[900],
  field: colors.night[800],
  line: colors.night[700],
  ink: colors.white,
  muted: colors.night[300],
  action: colors.accent[400],
  onAction: colors.night[950],
  tint: colors.accent[900],
  positive: colors.brand[300],
  positiveTint: colors.brand[700],
  negative: colors.danger[300],
  negativeTint: colors.danger[900],
};

export type Palette = Record<keyof typeof dark, string>;

const light: Palette = {
  canvas: colors.mist[50],
  card: colors.white,
  field: colors.mist[100],
  line: colors.mist[200],
  ink: colors.night[950],
  muted: colors.mist[600],
  action: colors.brand[500],
  onAction: colors.white,
  tint: colors.brand[50],
  positive: colors.brand[500],
  positiveTint: colors.brand[100],
  negative: colors.danger[600],
  negativeTint: colors.danger[50],
};

export const SURFACE_PALETTES = { dark, light };
