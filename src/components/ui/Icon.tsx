import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { usePalette, type PaletteColor } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: PaletteColor };

export const ICON_FONT = Ionicons.font;

export function Icon({ name, size = 20, color = "ink" }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
