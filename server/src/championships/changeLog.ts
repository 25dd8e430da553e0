import type { Championship, CollectionName } from "@copaviva/core/model";
import { and, eq, gt } from "drizzle-orm";
import { changeLog, type Transaction } from "../database";

// Lets a process bring its cached state up to date by reading only the rows that another one wrote.

export type ChangedRowIds = Partial<Record<CollectionName, string[]>>;

/** Its payload is "<championship id> <version>". */
export const VERSION_CHANNEL = "championship_version";

const RETAINED_VERSION_COUNT = 32;

/** Also announces the version, in the same statement to save a round trip. */
export async function recordChange(
  transaction: Transaction,
  { id, version }: Championship,
  rowIds: ChangedRowIds,
): Promise<void> {
  await transaction.$client.query({
    name: "record_change",
    text: `insert into change_log (championship_id, slot, version, row_ids) values ($1, $2, $3, $4)
           on conflict (championship_id, slot) do update set version = $3, row_ids = $4
           returning pg_notify($5, championship_id || ' ' || version)`,
    values: [id, version % RETAINED_VERSION_COUNT, version, rowIds, VERSION_CHANNEL],
  });
}

/** One entry per version after `previous`, or null if the log does not cover them all. */
export async function listChanges(
  transaction: Transaction,
  previous: Championship,
  current: Championship,
): Promise<ChangedRowIds[] | null> {
  if (previous.createdAt !== current.createdAt) return null;
  const entries = await transaction
    .select()
    .from(changeLog)
    .where(and(eq(changeLog.championshipId, current.id), gt(changeLog.version, previous.version)));
  return entries.length === current.version - previous.version
    ? entries.map((entry) => entry.rowIds)
    : null;
}
