import { promisify } from "node:util";
import type { RouteDefinition } from "@copaviva/core/contract";
import { DomainError } from "@copaviva/core/messages";
import { LIMITS } from "@copaviva/core/model";
import { json, type Request, type Response } from "express";
import multer, { MulterError } from "multer";

const MEGABYTE = 1024 * 1024;

const parseJson = promisify(json({ limit: LIMITS.jsonMegabytes * MEGABYTE, type: () => true }));
const parseMultipart = promisify(
  multer({ limits: { fileSize: LIMITS.imageMegabytes * MEGABYTE, files: 1, fields: 5 } }).single(
    "file",
  ),
);

/** Returns the request's fields. An uploaded image is left in `request.file`. */
export async function readFields(
  route: RouteDefinition,
  request: Request,
  response: Response,
): Promise<unknown> {
  if (route.method === "GET")
    return (
      route.input &&
      Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ""))
    );
  try {
    await (route.upload ? parseMultipart : parseJson)(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === "LIMIT_FILE_SIZE")
      throw new DomainError("image_too_large", { limit: LIMITS.imageMegabytes });
    if ((error as { status?: number }).status === 413)
      throw new DomainError("body_too_large", { limit: LIMITS.jsonMegabytes });
    throw new DomainError("malformed_request");
  }
  return request.body ?? {};
}
