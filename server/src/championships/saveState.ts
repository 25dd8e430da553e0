import { listSearchWords } from "@copaviva/core/discovery";
import {
  diffRows,
  EMPTY_COLLECTIONS,
  getRows,
  listMediaPaths,
  type Championship,
  type ChampionshipState,
} from "@copaviva/core/model";
import { and, eq, inArray, sql } from "drizzle-orm";
import {
  championships,
  createBulkWriter,
  follows,
  participants,
  type Transaction,
} from "../database";
import { enqueueJobs } from "../jobs";
import { recordChange, VERSION_CHANNEL, type ChangedRowIds } from "./changeLog";
import { COLLECTION_NAMES, COLLECTION_TABLES } from "./collectionTables";

const championshipWriter = createBulkWriter(championships);
const collectionWriters = COLLECTION_NAMES.map((name) => ({
  name,
  writer: createBulkWriter(COLLECTION_TABLES[name]),
}));

function toChampionshipRow(championship: Championship): typeof championships.$inferSelect {
  return { ...championship, searchWords: listSearchWords(championship.name) };
}

async function saveCollections(
  transaction: Transaction,
  before: ChampionshipState,
  after: ChampionshipState,
): Promise<ChangedRowIds> {
  const changedRowIds: ChangedRowIds = {};
  const newParticipantIds = Object.keys(after.participantNames).filter(
    (userId) => !(userId in before.participantNames),
  );
  if (newParticipantIds.length > 0) {
    await transaction
      .insert(participants)
      .values(
        newParticipantIds.map((userId) => ({ userId, championshipId: after.championship.id })),
      );
  }
  for (const { name, writer } of collectionWriters) {
    if (before[name] === after[name]) continue;
    const changes = diffRows(getRows(before, name), getRows(after, name));
    await writer.delete(transaction, changes.deletedIds);
    await writer.update(transaction, changes.updated);
    await writer.insert(transaction, changes.inserted);
    changedRowIds[name] = [
      ...changes.deletedIds,
      ...[...changes.updated, ...changes.inserted].map((row) => row.id),
    ];
  }
  return changedRowIds;
}

export async function insertState(
  transaction: Transaction,
  state: ChampionshipState,
): Promise<void> {
  await championshipWriter.insert(transaction, [toChampionshipRow(state.championship)]);
  await saveCollections(
    transaction,
    { ...state, ...EMPTY_COLLECTIONS, participantNames: {} },
    state,
  );
}

/** Writes the rows that differ, queues the removal of files no longer used, and announces the version. */
export async function saveState(
  transaction: Transaction,
  before: ChampionshipState,
  after: ChampionshipState,
): Promise<void> {
  await championshipWriter.update(transaction, [toChampionshipRow(after.championship)]);
  await recordChange(
    transaction,
    after.championship,
    await saveCollections(transaction, before, after),
  );
  const usedPaths = new Set(listMediaPaths(after));
  const paths = listMediaPaths(before).filter((path) => !usedPaths.has(path));
  if (paths.length > 0)
    await enqueueJobs(transaction, [{ task: "deleteMedia", payload: { paths } }]);
}

/** Invalidates cached states after a change that lives outside their rows. */
export async function incrementVersions(transaction: Transaction, ids: string[]): Promise<void> {
  const lockedIds = transaction
    .select({ id: championships.id })
    .from(championships)
    .where(inArray(championships.id, ids))
    .orderBy(championships.id)
    .for("no key update");
  await transaction
    .update(championships)
    .set({ version: sql`${championships.version} + 1` })
    .where(inArray(championships.id, lockedIds))
    .returning({ notified: sql`pg_notify(${VERSION_CHANNEL}, id || ' ' || version)` });
}

export async function deleteState(
  transaction: Transaction,
  { id, version }: Pick<Championship, "id" | "version">,
): Promise<void> {
  await transaction.delete(championships).where(eq(championships.id, id));
  await transaction
    .delete(follows)
    .where(and(eq(follows.targetType, "championship"), eq(follows.targetId, id)));
  await enqueueJobs(transaction, [{ task: "deleteMedia", payload: { paths: [id] } }]);
  await transaction.execute(sql`select pg_notify(${VERSION_CHANNEL}, ${`${id} ${version + 1}`})`);
}
