import { DomainError } from "@copaviva/core/messages";
import type { ErrorRequestHandler } from "express";
import { unwrapError, type Logger } from "../logger";
import { getLanguage } from "./handlers";
import { RateLimitError } from "./rateLimit";

const UNIQUE_VIOLATION = "23505";
// SQLSTATE classes for lost connections, deadlocks, exhausted resources and shutdowns, then socket errors.
const TRANSIENT_ERROR_CODE = /^(08|40|53|55|57|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;
// node-postgres gives its own connection errors no code.
const TRANSIENT_ERROR_MESSAGE =
  /Connection terminated|not queryable|timeout exceeded when trying to connect/;

function toDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) return error;
  if (error instanceof URIError) return new DomainError("not_found");
  const { code, message, status } = unwrapError(error);
  // Express's file server refuses a bad Range or precondition this way.
  if (status !== undefined && status < 500) return new DomainError("malformed_request");
  if (code === UNIQUE_VIOLATION) return new DomainError("id_in_use");
  const isTransient =
    TRANSIENT_ERROR_CODE.test(String(code)) || TRANSIENT_ERROR_MESSAGE.test(message);
  return new DomainError(isTransient ? "database_unavailable" : "internal_error");
}

export function rejectUnknownPath(): never {
  throw new DomainError("not_found");
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const domainError = toDomainError(error);
    if (domainError !== error && domainError.status >= 500)
      logger.error({ error }, "Request failed");
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (domainError instanceof RateLimitError)
      response.set("Retry-After", String(domainError.retryAfterSeconds));
    response
      .status(domainError.status)
      .set("Cache-Control", "no-store")
      .type("json")
      .json({ error: domainError.toBody(getLanguage(request)) });
  };
}
