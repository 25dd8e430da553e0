import { PixelRatio, Platform, type View } from "react-native";
import { EXPORT_SCALE, type ArtworkSize } from "./layout";

/** Returns the URI of a PNG of exactly `size` times EXPORT_SCALE pixels, whatever the screen's density. */
export async function captureArtwork(view: View, { width, height }: ArtworkSize): Promise<string> {
  if (Platform.OS === "web") {
    const { toPng } = await import("html-to-image");
    // In a browser a View's ref is its DOM element.
    const element = view as unknown as HTMLElement;
    // The library rounds the font sizes that it copies, which changes wrapping. Ours are inline.
    const includeStyleProperties = Array.from(getComputedStyle(element)).filter(
      (name) => name !== "font-size",
    );
    return toPng(element, { width, height, pixelRatio: EXPORT_SCALE, includeStyleProperties });
  }
  const { captureRef } = await import("react-native-view-shot");
  // view-shot takes the size in points on iOS and in pixels on Android.
  const scale = Platform.OS === "ios" ? EXPORT_SCALE / PixelRatio.get() : EXPORT_SCALE;
  const path = await captureRef(view, {
    format: "png",
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  });
  return path.startsWith("/") ? `file://${path}` : path;
}
