import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** VoiceOver ignores live regions, which serve Android and browsers. */
export function announceMessage(message: string): void {
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
}

export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
