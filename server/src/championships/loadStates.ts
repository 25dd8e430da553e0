import { groupBy, indexById } from "@copaviva/core/lib";
import {
  EMPTY_COLLECTIONS,
  type ChampionshipState,
  type CollectionName,
} from "@copaviva/core/model";
import { and, eq, getTableColumns, inArray, sql } from "drizzle-orm";
import { championships, participants, users, type Transaction } from "../database";
import { listChanges } from "./changeLog";
import { COLLECTION_NAMES, COLLECTION_TABLES } from "./collectionTables";

// `transaction` must hold the championships' locks or a snapshot, so that all tables agree.

type Row = { id: string; championshipId: string };

async function loadWithoutCollections(
  transaction: Transaction,
  ids: string[],
): Promise<ChampionshipState[]> {
  const { searchWords: _searchWords, ...championship } = getTableColumns(championships);
  const names = transaction
    .select({ names: sql`coalesce(json_object_agg(${users.id}, ${users.displayName}), '{}')` })
    .from(participants)
    .innerJoin(users, eq(users.id, participants.userId))
    .where(eq(participants.championshipId, championships.id));
  const rows = await transaction
    .select({ championship, participantNames: sql<Record<string, string>>`${names}` })
    .from(championships)
    .where(inArray(championships.id, ids));
  return rows.map((row) => ({ ...EMPTY_COLLECTIONS, ...row }));
}

function loadRows(
  transaction: Transaction,
  name: CollectionName,
  championshipIds: string[],
  rowIds?: string[],
): Promise<Row[]> {
  const table = COLLECTION_TABLES[name];
  const { sequence, ...columns } = getTableColumns(table);
  return transaction
    .select(columns)
    .from(table)
    .where(
      and(
        inArray(table.championshipId, championshipIds),
        rowIds && sql`${table.id} = any(${sql.param(rowIds)})`,
      ),
    )
    .orderBy(sequence);
}

/** One query per table, for any number of ids. */
export async function loadStates(
  transaction: Transaction,
  ids: string[],
): Promise<ChampionshipState[]> {
  let states = await loadWithoutCollections(transaction, ids);
  if (states.length === 0) return [];
  for (const name of COLLECTION_NAMES) {
    const rowsByChampionship = groupBy(
      await loadRows(transaction, name, ids),
      (row) => row.championshipId,
    );
    states = states.map((state) => ({
      ...state,
      [name]: rowsByChampionship.get(state.championship.id) ?? [],
    }));
  }
  return states;
}

/** A changed id that `currentRows` lacks was deleted, and one that `rows` lacks was inserted. */
function mergeRows(rows: readonly Row[], changedIds: Set<string>, currentRows: Row[]): Row[] {
  const unmergedRows = indexById(currentRows);
  const mergedRows: Row[] = [];
  for (const row of rows) {
    const currentRow = changedIds.has(row.id) ? unmergedRows.get(row.id) : row;
    if (currentRow) mergedRows.push(currentRow);
    unmergedRows.delete(row.id);
  }
  return [...mergedRows, ...unmergedRows.values()];
}

/** Reads only what changed since `outdated`. Undefined if the change log does not reach back that far. */
export async function refreshState(
  transaction: Transaction,
  outdated: ChampionshipState,
): Promise<ChampionshipState | undefined> {
  const { id } = outdated.championship;
  const [current] = await loadWithoutCollections(transaction, [id]);
  const changes =
    current && (await listChanges(transaction, outdated.championship, current.championship));
  if (!changes) return undefined;

  let state = {
    ...outdated,
    championship: current.championship,
    participantNames: current.participantNames,
  };
  for (const name of COLLECTION_NAMES) {
    const changedIds = new Set(changes.flatMap((change) => change[name] ?? []));
    if (changedIds.size > 0)
      state = {
        ...state,
        [name]: mergeRows(
          state[name],
          changedIds,
          await loadRows(transaction, name, [id], [...changedIds]),
        ),
      };
  }
  return state;
}
