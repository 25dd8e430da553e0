import { getRandomValues } from "expo-crypto";
import { v4 as createUuid } from "uuid";

/** Not `randomUUID`, which browsers withhold from plain-HTTP pages. */
export function createId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
