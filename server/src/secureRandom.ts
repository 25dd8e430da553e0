import { randomInt } from "node:crypto";

const RANDOM_RANGE = 2 ** 47;

/** A cryptographic replacement for Math.random, since sign-in and invite codes are drawn from it. */
export function generateSecureRandom(): number {
  return randomInt(RANDOM_RANGE) / RANDOM_RANGE;
}
