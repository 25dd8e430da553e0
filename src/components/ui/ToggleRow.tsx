import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "./AppText";

type Props = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch, which makes a far larger target than the track alone. */
export function ToggleRow({ label, hint, value, onChange }: Props): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1">
        <AppText variant="strong">{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View
        className={clsx(
          "h-8 w-[52px] justify-center rounded-full px-1",
          value ? "items-end bg-action" : "items-start bg-mist-400",
        )}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}
