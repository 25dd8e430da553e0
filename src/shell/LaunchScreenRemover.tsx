import { useIsFetching } from "@tanstack/react-query";
import { hide } from "expo-splash-screen";
import { useEffect } from "react";
import { Platform } from "react-native";

/** Long enough for a query that depends on the one just finished to start. */
const SETTLE_DELAY_MS = 100;

/** Hides the splash screen, or in a browser the server-rendered preview once the app has its data. */
export function LaunchScreenRemover(): null {
  const isFetching = useIsFetching() > 0;
  useEffect(() => hide(), []);
  useEffect(() => {
    if (Platform.OS !== "web" || isFetching) return undefined;
    const timer = setTimeout(() => document.getElementById("preview")?.remove(), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFetching]);
  return null;
}
