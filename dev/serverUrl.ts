import Constants from "expo-constants";
import { Platform } from "react-native";
import { getServerUrl } from "@/api";

/** Under `npm run dev` the server runs on the machine that serves the bundle, on another port. */
export function getDevServerUrl(): string {
  const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
  if (!port) return getServerUrl();
  const hostname =
    Platform.OS === "web" ? window.location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
  return `http://${hostname}:${port}`;
}
