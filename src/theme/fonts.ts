import { Platform, StyleSheet, type TextStyle } from "react-native";
import openSansBold from "@/assets/fonts/OpenSans-Bold.ttf";
import openSansRegular from "@/assets/fonts/OpenSans-Regular.ttf";
import openSansSemiBold from "@/assets/fonts/OpenSans-SemiBold.ttf";
import pacifico from "@/assets/fonts/Pacifico-Regular.ttf";

export const FONT_FILES = {
  "OpenSans-Regular": openSansRegular,
  "OpenSans-SemiBold": openSansSemiBold,
  "OpenSans-Bold": openSansBold,
  "Pacifico-Regular": pacifico,
};

function createFontStyle(name: keyof typeof FONT_FILES): TextStyle {
  // A browser draws with the fallback until the file arrives.
  return { fontFamily: Platform.OS === "web" ? `${name}, system-ui, sans-serif` : name };
}

/** Each weight is its own family, because Android does not select among a family's files by weight. */
export const fontStyles = StyleSheet.create({
  regular: createFontStyle("OpenSans-Regular"),
  semibold: createFontStyle("OpenSans-SemiBold"),
  bold: createFontStyle("OpenSans-Bold"),
  wordmark: createFontStyle("Pacifico-Regular"),
});
