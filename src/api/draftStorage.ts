import { removeStoredValues } from "@/lib/storage";

const DRAFT_PREFIX = "draft:";

export function getDraftKey(ownerId: string, name: string): string {
  return `${DRAFT_PREFIX}${ownerId}:${name}`;
}

export function removeDrafts({ exceptOwnerId }: { exceptOwnerId: string | null }): Promise<void> {
  const isKept = (key: string): boolean =>
    exceptOwnerId !== null && key.startsWith(getDraftKey(exceptOwnerId, ""));
  return removeStoredValues((key) => key.startsWith(DRAFT_PREFIX) && !isKept(key));
}
