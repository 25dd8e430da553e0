import { randomBytes } from "node:crypto";
import { cp, mkdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { DomainError } from "@copaviva/core/messages";
import type { StoredImage } from "@copaviva/core/model";
import type { Logger } from "../logger";
import { encodeImage, type ImageKind } from "./encodeImage";

/** Files live in one directory per championship, under random names. */
export class MediaStore {
  constructor(
    private readonly directory: string,
    private readonly logger: Logger,
  ) {}

  async saveImage(
    upload: Buffer,
    {
      kind,
      championshipId,
      uploadedBy,
    }: { kind: ImageKind; championshipId: string; uploadedBy: string },
  ): Promise<StoredImage> {
    const { content, thumbnail, extension, width, height } = await encodeImage(upload, kind);
    const basePath = `${championshipId}/${randomBytes(16).toString("hex")}`;
    const path = `${basePath}.${extension}`;
    const thumbnailPath = thumbnail ? `${basePath}-thumbnail.${extension}` : path;
    try {
      await mkdir(join(this.directory, championshipId), { recursive: true });
      await writeFile(join(this.directory, path), content, { flush: true });
      if (thumbnail)
        await writeFile(join(this.directory, thumbnailPath), thumbnail, { flush: true });
    } catch (error) {
      this.rejectWrite(error);
    }
    return { path, thumbnailPath, width, height, uploadedBy };
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    await cp(join(this.directory, sourcePath), join(this.directory, targetPath)).catch(
      (error: unknown) => this.rejectWrite(error),
    );
  }

  /** Each path is a file or a championship's directory. */
  async deletePaths(paths: string[]): Promise<void> {
    for (const path of paths)
      await rm(join(this.directory, path), { recursive: true, force: true });
  }

  private rejectWrite(error: unknown): never {
    this.logger.error({ error }, "Failed to write to MEDIA_DIR");
    throw new DomainError("storage_unavailable");
  }
}
