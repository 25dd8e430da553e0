import "@/theme/global.css";
import { selectLanguage } from "@copaviva/core/messages";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useLocales } from "expo-localization";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState, type ComponentProps, type ReactElement } from "react";
import { Platform } from "react-native";
import {
  monitorConnection,
  queryClient,
  restoreSession,
  ServicesContext,
  type Services,
} from "@/api";
import { ICON_FONT } from "@/components/ui";
import { i18n, I18nProvider } from "@/i18n";
import { KeyboardProvider } from "@/lib/keyboard";
import { restorePreferences, usePreferences } from "@/lib/preferences";
import { FONT_FILES, Surface } from "@/theme";

void preventAutoHideAsync();

function useAppLanguage(): void {
  const deviceLanguage = selectLanguage(useLocales().map((locale) => locale.languageTag));
  const language = usePreferences((preferences) => preferences.language) ?? deviceLanguage;
  useEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);
}

function useIsReady(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  useEffect(() => {
    // Unreadable storage starts the app signed out instead of blocking it.
    void Promise.allSettled([restoreSession(), restorePreferences()]).then(() =>
      setIsRestored(true),
    );
  }, []);
  return isRestored && (Platform.OS === "web" || areFontsLoaded || fontError !== null);
}

type Props = { services: Services; routes: ComponentProps<typeof ExpoRoot>["context"] };

export function App({ services, routes }: Props): ReactElement | null {
  useAppLanguage();
  useEffect(() => monitorConnection(services.api), [services.api]);
  if (!useIsReady()) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <KeyboardProvider>
          <Surface tone="dark" className="flex-1 bg-canvas">
            <I18nProvider>
              <ExpoRoot context={routes} />
            </I18nProvider>
          </Surface>
        </KeyboardProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
