import { MINUTE_MS, type RandomSource } from "../lib";
import { LIMITS } from "../model";

export const SIGN_IN_CODE_LENGTH = 6;

export function createSignInCode(random: RandomSource): string {
  return String(Math.floor(random() * 10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    "0",
  );
}

/** `attemptCount` includes the attempt being checked. */
export function isCodeUsable(
  { createdAt, attemptCount }: { createdAt: string; attemptCount: number },
  now: string,
): boolean {
  const ageMs = Date.parse(now) - Date.parse(createdAt);
  return attemptCount <= LIMITS.codeAttempts && ageMs < LIMITS.codeLifetimeMinutes * MINUTE_MS;
}
