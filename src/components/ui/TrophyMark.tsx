import type { ReactElement } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { colors } from "@/theme";
import { AppText } from "./AppText";

export function TrophyMark({
  size,
  color = colors.accent[400],
}: {
  size: number;
  color?: string;
}): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="10 10 80 80">
      <Path
        d="M28 24H15v7c0 11 7 18 17 19M72 24h13v7c0 11-7 18-17 19"
        fill="none"
        stroke={color}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path
        fillRule="evenodd"
        fill={color}
        d="M26 14h48v24c0 14-8 24-19 27v10h9a4 4 0 0 1 4 4v7H32v-7a4 4 0 0 1 4-4h9V65c-11-3-19-13-19-27zM36 26l10 26h8l10-26h-8l-6 17-6-17z"
      />
    </Svg>
  );
}

export function Wordmark(): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <TrophyMark size={28} />
      <AppText variant="wordmark">Copaviva</AppText>
    </View>
  );
}
