import { useIsFocused } from "@react-navigation/native";
import { router, type Href } from "expo-router";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While `onBack` is given, Android's back button calls it instead of leaving the screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== "android" || !onBack || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isFocused]);
}

/** A screen opened from a link has no history, so it falls back to its parent. */
export function goBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
