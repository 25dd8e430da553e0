import { DrizzleQueryError } from "drizzle-orm";
import { pino, type Logger } from "pino";

export type { Logger };

/** Drizzle's wrapper repeats the query's parameters, which hold users' data. */
export function unwrapError(error: unknown): Error & { code?: unknown; status?: number } {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return typeof cause === "object" && cause !== null ? (cause as Error) : new Error(String(cause));
}

export function describeError(error: unknown): string {
  const { message, code } = unwrapError(error);
  return message || String(code);
}

export function createLogger(level: string): Logger {
  return pino({
    level,
    serializers: {
      // PostgreSQL's `detail` and `where` fields quote row values, so only these are kept.
      error: (error: unknown) => {
        const { name, message, code, stack } = unwrapError(error);
        return { name, message, code, stack };
      },
    },
  });
}
