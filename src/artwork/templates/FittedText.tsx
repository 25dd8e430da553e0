import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { colors, fontStyles } from "@/theme";
import { fitFontSize, LINE_HEIGHT } from "../fitText";

type Props = {
  text: string | number;
  width: number;
  height: number;
  maxSize: number;
  color?: string;
  align?: "left" | "center" | "right";
  isDimmed?: boolean;
};

/** Text centred vertically in a fixed box, wrapped and shrunk until it fits. */
export function FittedText({
  text,
  width,
  height,
  maxSize,
  color = colors.white,
  align = "left",
  isDimmed,
}: Props): ReactElement {
  const fontSize = fitFontSize(String(text), { width, height, maxSize });
  return (
    <View style={{ width, height, justifyContent: "center", opacity: isDimmed ? 0.72 : 1 }}>
      <Text
        allowFontScaling={false}
        style={[
          isDimmed ? fontStyles.semibold : fontStyles.bold,
          { fontSize, lineHeight: fontSize * LINE_HEIGHT, color, textAlign: align },
        ]}
      >
        {text}
      </Text>
    </View>
  );
}
