import { API_PREFIX, splitInput, type Api } from "@copaviva/core/contract";
import { Platform } from "react-native";
import EventSource from "react-native-sse";
import { createHttpRequests } from "./httpRequests";

const RECONNECT_DELAY_MS = 2000;

export function getServerUrl(): string {
  if (Platform.OS === "web") return window.location.origin;
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error("EXPO_PUBLIC_API_URL must be set when building for a phone");
  return url.replace(/\/$/, "");
}

export function createHttpApi(baseUrl: string): Api {
  return {
    ...createHttpRequests(baseUrl),

    subscribe(championshipId, { token }, onVersion) {
      const url = baseUrl + API_PREFIX + splitInput("streamEvents", { championshipId }).path;
      const source = new EventSource(url, {
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        pollingInterval: RECONNECT_DELAY_MS,
        lineEndingCharacter: "\n",
      });
      let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
      source.addEventListener("message", ({ data }) => {
        if (data) onVersion((JSON.parse(data) as { version: number }).version);
      });
      source.addEventListener("error", (event) => {
        // The library reconnects after an HTTP answer, but not after a network error.
        if (event.type === "error" && event.xhrStatus !== 0) return;
        reconnectTimer = setTimeout(() => source.open(), RECONNECT_DELAY_MS);
      });
      return () => {
        clearTimeout(reconnectTimer);
        source.close();
      };
    },
  };
}
