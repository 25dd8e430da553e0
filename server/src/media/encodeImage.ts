import { DomainError } from "@copaviva/core/messages";
import { LIMITS } from "@copaviva/core/model";
import sharp from "sharp";

export type ImageKind = "photo" | "logo";

type EncodedImage = {
  content: Buffer;
  thumbnail: Buffer | null;
  extension: string;
  width: number;
  height: number;
};

const THUMBNAIL_EDGE_PIXELS = 360;
const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];

// Each upload is decoded once, so libvips's cache would only hold memory.
sharp.cache(false);

function rejectImage(): never {
  throw new DomainError("invalid_image");
}

/** Re-encoding turns the image upright and drops its metadata, such as the GPS position. */
export async function encodeImage(upload: Buffer, kind: ImageKind): Promise<EncodedImage> {
  if (upload.length === 0) rejectImage();
  const metadata = await sharp(upload, { limitInputPixels: false }).metadata().catch(rejectImage);
  if (!ACCEPTED_FORMATS.includes(metadata.format)) rejectImage();
  if (metadata.width * metadata.height > LIMITS.imageMegapixels * 1e6)
    throw new DomainError("image_pixel_limit", { limit: LIMITS.imageMegapixels });

  const isPhoto = kind === "photo";
  const edgePixels = isPhoto ? LIMITS.photoEdgePixels : LIMITS.logoEdgePixels;
  const resized = sharp(upload)
    .autoOrient()
    .resize(edgePixels, edgePixels, { fit: "inside", withoutEnlargement: true });
  const pipeline = isPhoto
    ? resized.flatten({ background: "white" }).jpeg({ quality: 82 })
    : resized.webp({ quality: 90 });
  const { data: content, info } = await pipeline
    .toBuffer({ resolveWithObject: true })
    .catch(rejectImage);
  const thumbnail = isPhoto
    ? await sharp(content)
        .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS)
        .jpeg({ quality: 75 })
        .toBuffer()
    : null;
  return {
    content,
    thumbnail,
    extension: isPhoto ? "jpg" : "webp",
    width: info.width,
    height: info.height,
  };
}
