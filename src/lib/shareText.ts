import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";
import { i18n } from "@/i18n";
import { showToast } from "./toast";

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast(i18n.t("common.copied"));
}

/** Copies instead in a browser that has no share sheet. */
export async function shareText(text: string): Promise<void> {
  if (Platform.OS === "web" && !("share" in navigator)) return copyText(text);
  await Share.share({ message: text }).catch((error: Error) =>
    error.name === "AbortError" ? undefined : copyText(text),
  );
}
