import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";

export function FigureRow({
  figures,
}: {
  figures: { label: string; value: string | number }[];
}): ReactElement {
  return (
    <View className="flex-row gap-2">
      {figures.map(({ label, value }) => (
        <View key={label} accessible className="flex-1 items-center rounded-2xl bg-card px-1 py-3">
          <AppText variant="figure" color="action">
            {value}
          </AppText>
          <AppText variant="caption" color="muted" className="text-center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
