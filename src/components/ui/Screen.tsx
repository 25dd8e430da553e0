import type { Href } from "expo-router";
import { createContext, use, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useI18n } from "@/i18n";
import { KeyboardStickyView } from "@/lib/keyboard";
import { goBack } from "@/lib/navigation";
import { AppText } from "./AppText";
import { FooterHeightContext } from "./FormBody";
import { IconButton } from "./IconButton";
import { OfflineBanner } from "./OfflineBanner";
import { Pinstripes } from "./Pinstripes";

/** Defaults for the screens below it. `backHref` is used when there is no history to go back to. */
export const ScreenDefaultsContext = createContext<{ subtitle?: string; backHref?: Href }>({});

/** The dark, pinstriped ground of every screen, with its content in a centred column. */
export function ScreenBackground({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-canvas"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <Pinstripes />
      <View className="w-full max-w-column flex-1 self-center">{children}</View>
    </View>
  );
}

type Props = {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  footer?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
};

export function Screen({ title, subtitle, action, footer, onBack, children }: Props): ReactElement {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const defaults = use(ScreenDefaultsContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const caption = subtitle ?? defaults.subtitle;
  return (
    <ScreenBackground>
      <View className="flex-row items-center gap-3 px-5 py-3">
        <IconButton
          variant="translucent"
          icon="chevron-back"
          label={t("common.back")}
          onPress={onBack ?? (() => goBack(defaults.backHref))}
        />
        <View className="flex-1">
          <AppText role="heading" variant="header" numberOfLines={2} className="text-center">
            {title}
          </AppText>
          {caption ? (
            <AppText variant="caption" color="muted" numberOfLines={1} className="text-center">
              {caption}
            </AppText>
          ) : null}
        </View>
        <View className="w-11">{action}</View>
      </View>
      <OfflineBanner />
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View className="flex-1">{children}</View>
      </FooterHeightContext>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            className="gap-2 border-t border-line bg-canvas px-5 py-3"
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenBackground>
  );
}
