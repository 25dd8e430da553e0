import sharp from "sharp";

/** A plain green JPEG. */
export function createJpeg(width: number = 64, height: number = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: "seagreen" } })
    .jpeg()
    .toBuffer();
}

export function toUpload(content: Buffer): Blob {
  return new Blob([new Uint8Array(content)]);
}
