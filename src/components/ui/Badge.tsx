import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, type TextColor } from "./AppText";

export const TINTS = {
  neutral: { className: "bg-field", color: "muted" },
  action: { className: "bg-tint", color: "action" },
  positive: { className: "bg-positiveTint", color: "positive" },
  negative: { className: "bg-negativeTint", color: "negative" },
} satisfies Record<string, { className: string; color: TextColor }>;

export type Tint = keyof typeof TINTS;

export function Badge({ label, tint = "neutral" }: { label: string; tint?: Tint }): ReactElement {
  return (
    <View className={clsx("rounded-full px-2.5 py-0.5", TINTS[tint].className)}>
      <AppText variant="tag" color={TINTS[tint].color}>
        {label}
      </AppText>
    </View>
  );
}
