import type { UploadFile } from "@copaviva/core/contract";
import { LIMITS } from "@copaviva/core/model";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

// The server cannot read HEIC, so every image is re-encoded. PNG keeps a logo's transparency.
const ENCODINGS = {
  photo: { format: SaveFormat.JPEG, edgePixels: LIMITS.photoEdgePixels },
  logo: { format: SaveFormat.PNG, edgePixels: LIMITS.logoEdgePixels },
};

/** Android's photo picker throws above this. */
const MAX_SELECTION_COUNT = 100;

/** Returns local URIs, and none if the user cancels. */
export async function pickImages(limit: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: limit > 1,
    selectionLimit: Math.min(limit, MAX_SELECTION_COUNT),
  });
  return (assets ?? []).map((asset) => asset.uri);
}

export async function prepareImageUpload(
  sourceUri: string,
  kind: keyof typeof ENCODINGS,
): Promise<UploadFile> {
  const { format, edgePixels } = ENCODINGS[kind];
  const context = ImageManipulator.manipulate(sourceUri);
  // Measured after decoding, because the picker's dimensions can ignore the EXIF rotation.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > edgePixels) {
    image = await context
      .resize(image.width > image.height ? { width: edgePixels } : { height: edgePixels })
      .renderAsync();
  }
  const { uri } = await image.saveAsync({ format, compress: 0.85 });
  if (Platform.OS === "web") return (await fetch(uri)).blob();
  return { uri, name: `image.${format}`, type: `image/${format}` };
}

/** Null if the user cancels. */
export async function pickLogo(): Promise<UploadFile | null> {
  const [uri] = await pickImages(1);
  return uri ? prepareImageUpload(uri, "logo") : null;
}
