import { hash } from "node:crypto";
import { DomainError, type ErrorCode } from "@copaviva/core/messages";
import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { rateLimits, type Database } from "../database";

export class RateLimitError extends DomainError {
  constructor(
    code: ErrorCode,
    limit: number,
    readonly retryAfterSeconds: number,
  ) {
    super(code, { limit });
  }
}

type RateLimitOptions = { name: string; limit: number; windowMs: number; errorCode: ErrorCode };

type RateLimit = {
  consume: (key: string) => Promise<void>;
  refund: (key: string) => Promise<void>;
};

/** Counted in PostgreSQL, so the limit holds across processes. Keys are stored hashed. */
export function createRateLimit(
  database: Database,
  { name, limit, windowMs, errorCode }: RateLimitOptions,
): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: limit,
    duration: windowMs / 1000,
  });
  return {
    async consume(key) {
      try {
        await limiter.consume(hash("sha256", key));
      } catch (error) {
        throw error instanceof RateLimiterRes
          ? new RateLimitError(errorCode, limit, Math.max(1, Math.ceil(error.msBeforeNext / 1000)))
          : error;
      }
    },
    async refund(key) {
      await limiter.reward(hash("sha256", key));
    },
  };
}
