import { useIsFocused } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Surface } from "@/theme";
import { AppText } from "./AppText";
import { OfflineBanner } from "./OfflineBanner";
import { Pinstripes } from "./Pinstripes";
import { Wordmark } from "./TrophyMark";

type Props = { title: string; action: ReactNode; children: ReactNode };

/** A home tab: a dark header over a light body. */
export function TabScreen({ title, action, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  // A browser keeps inactive tabs in the page, where the keyboard could still reach them.
  const isHidden = !useIsFocused() && Platform.OS === "web";
  return (
    <View
      className={clsx("flex-1 bg-canvas", isHidden && "hidden")}
      style={{ paddingTop: insets.top }}
    >
      <Pinstripes />
      <View className="w-full max-w-column self-center pb-2">
        <View className="flex-row items-center justify-between px-5 pt-2">
          <Wordmark />
          {action}
        </View>
        <AppText role="heading" variant="title" className="px-5 py-2">
          {title}
        </AppText>
        <OfflineBanner />
      </View>
      <Surface tone="light" className="flex-1 overflow-hidden rounded-t-sheet bg-canvas">
        <View className="w-full max-w-column flex-1 self-center">{children}</View>
      </Surface>
    </View>
  );
}
