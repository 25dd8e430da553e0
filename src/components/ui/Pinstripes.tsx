import { useId, type ReactElement } from "react";
import { View } from "react-native";
import { Defs, Path, Pattern, Rect, Svg } from "react-native-svg";
import { colors } from "@/theme";

export function Pinstripes({ color = colors.accent[400] }: { color?: string }): ReactElement {
  const patternId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={20} height={20} patternUnits="userSpaceOnUse">
            <Path d="M0 20L20 0M-5 5L5-5M15 25L25 15" stroke={color} strokeOpacity={0.07} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
