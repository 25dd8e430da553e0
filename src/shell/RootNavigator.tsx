import { DarkTheme, ThemeProvider } from "@react-navigation/native";
import { router, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { useHasSessionExpired } from "@/api";
import { useAccountSync, useIsSignedIn } from "@/auth";
import { useEntitlementSync } from "@/billing";
import { ConfirmationHost, ToastHost } from "@/components/ui";
import { updatePreferences, usePreferences } from "@/lib/preferences";
import { usePushRegistration } from "@/notifications";
import { colors } from "@/theme";
import { LaunchScreenRemover } from "./LaunchScreenRemover";

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.night[950] },
};

function SignedInEffects(): null {
  // Someone who signed in from a link has no need of the intro after signing out.
  useEffect(() => updatePreferences({ hasSeenIntro: true }), []);
  useAccountSync();
  useEntitlementSync();
  usePushRegistration();
  return null;
}

/** Linkable screens that need an account use SignInGate instead of a guard, so they keep their URL. */
export function RootNavigator(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const hasSeenIntro = usePreferences((preferences) => preferences.hasSeenIntro);
  const hasSessionExpired = useHasSessionExpired();
  useEffect(() => {
    if (hasSessionExpired) router.navigate("/sign-in");
  }, [hasSessionExpired]);

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: "slide_from_right",
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn && !hasSeenIntro}>
          <Stack.Screen name="intro" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      {isSignedIn && <SignedInEffects />}
      <LaunchScreenRemover />
      <ConfirmationHost />
      <ToastHost />
    </ThemeProvider>
  );
}
