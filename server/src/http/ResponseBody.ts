import { hash } from "node:crypto";
import { constants, gzipSync } from "node:zlib";
import type { Request, Response } from "express";

const COMPRESSION_THRESHOLD_BYTES = 1024;

/** A serialized answer that can be sent many times. It is compressed on first need. */
export class ResponseBody {
  private readonly content: Buffer;
  private readonly contentType: string;
  private readonly isPublic: boolean;
  private readonly etag: string;
  private compressedContent: Buffer | undefined;

  constructor(
    text: string,
    {
      contentType = "application/json",
      isPublic = false,
    }: { contentType?: string; isPublic?: boolean } = {},
  ) {
    this.contentType = contentType;
    this.isPublic = isPublic;
    this.content = Buffer.from(text);
    this.etag = `W/"${hash("sha1", this.content, "base64url")}"`;
  }

  /** Only a public answer may enter the device's HTTP cache, which signing out cannot clear. */
  send(request: Request, response: Response): void {
    const isPublic = this.isPublic || request.headers.authorization === undefined;
    response.setHeader(
      "Cache-Control",
      isPublic && request.method === "GET" ? "private, no-cache" : "no-store",
    );
    response.setHeader("Vary", "Accept-Encoding");
    response.setHeader("ETag", this.etag);
    if (request.method === "GET" && request.headers["if-none-match"]?.includes(this.etag)) {
      response.status(304).end();
      return;
    }
    let content = this.content;
    if (content.length >= COMPRESSION_THRESHOLD_BYTES && request.acceptsEncodings("gzip")) {
      content = this.compressedContent ??= gzipSync(this.content, {
        level: constants.Z_BEST_SPEED,
      });
      response.setHeader("Content-Encoding", "gzip");
    }
    response.setHeader("Content-Type", `${this.contentType}; charset=utf-8`);
    response.setHeader("X-Content-Type-Options", "nosniff");
    response.end(content);
  }
}
