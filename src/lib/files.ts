import { normalizeText } from "@copaviva/core/lib";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

export function toFileName(title: string, extension: string): string {
  return `${normalizeText(title)
    .replace(/[^a-z0-9]+/g, "-")
    .replace(/^-|-$/g, "")}.${extension}`;
}

/**
 * Opens the share sheet on a phone, and downloads in a browser. On iOS the promise never settles
 * if the user backs out of the chosen app, so no busy state may wait for it.
 */
export async function shareFile(uri: string, fileName: string, mimeType: string): Promise<void> {
  if (Platform.OS === "web")
    Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
  else await shareAsync(uri, { mimeType, dialogTitle: fileName });
}

export function shareTextFile(content: string, fileName: string, mimeType: string): Promise<void> {
  if (Platform.OS === "web")
    return shareFile(
      URL.createObjectURL(new Blob([content], { type: mimeType })),
      fileName,
      mimeType,
    );
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return shareFile(file.uri, fileName, mimeType);
}

/** Null if the user cancels. */
export async function pickTextFile(): Promise<string | null> {
  // Android and Windows label CSV files with any of these types.
  const { assets } = await getDocumentAsync({
    type: ["text/*", "text/csv", "application/csv", "application/vnd.ms-excel"],
  });
  const asset = assets?.[0];
  // Not File.text(), which throws on iOS if the file is not UTF-8. The import names unreadable lines.
  return asset
    ? new TextDecoder().decode(await (asset.file ?? new File(asset.uri)).arrayBuffer())
    : null;
}

export async function printHtml(html: string): Promise<void> {
  if (Platform.OS !== "web") {
    // iOS ignores the page's own margins.
    await printAsync({ html, margins: { top: 40, right: 40, bottom: 40, left: 40 } }).catch(
      (error: { code?: string }) => {
        // iOS rejects when the user closes the print dialog.
        if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
      },
    );
    return;
  }
  // In a browser expo-print ignores `html` and prints the current page.
  document.getElementById("print-frame")?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: "print-frame",
    srcdoc: html,
    hidden: true,
  });
  frame.addEventListener("load", () => frame.contentWindow?.print());
  document.body.append(frame);
}
