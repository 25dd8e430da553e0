import { groupBy } from "@copaviva/core/lib";
import { EMPTY_COLLECTIONS, type ChampionshipState } from "@copaviva/core/model";
import { eq, getTableColumns, inArray } from "drizzle-orm";
import { championships, participants, users, type Transaction } from "../database";
import { COLLECTION_NAMES, COLLECTION_TABLES } from "./collectionTables";

/** One query per table, for any number of ids. `transaction` must hold their locks or a snapshot. */
export async function loadStates(
  transaction: Transaction,
  ids: string[],
): Promise<ChampionshipState[]> {
  const { searchName: _searchName, ...championshipColumns } = getTableColumns(championships);
  const championshipRows = await transaction
    .select(championshipColumns)
    .from(championships)
    .where(inArray(championships.id, ids));
  if (championshipRows.length === 0) return [];
  const participantRows = await transaction
    .select({
      championshipId: participants.championshipId,
      userId: users.id,
      displayName: users.displayName,
    })
    .from(participants)
    .innerJoin(users, eq(users.id, participants.userId))
    .where(inArray(participants.championshipId, ids));
  const participantsByChampionship = groupBy(participantRows, (row) => row.championshipId);

  let states = championshipRows.map((championship): ChampionshipState => {
    const names = (participantsByChampionship.get(championship.id) ?? []).map(
      (row) => [row.userId, row.displayName] as const,
    );
    return { ...EMPTY_COLLECTIONS, championship, participantNames: Object.fromEntries(names) };
  });
  for (const name of COLLECTION_NAMES) {
    const table = COLLECTION_TABLES[name];
    const { sequence, ...columns } = getTableColumns(table);
    const rows = await transaction
      .select(columns)
      .from(table)
      .where(inArray(table.championshipId, ids))
      .orderBy(sequence);
    const rowsByChampionship = groupBy<{ championshipId: string }, string>(
      rows,
      (row) => row.championshipId,
    );
    states = states.map((state) => ({
      ...state,
      [name]: rowsByChampionship.get(state.championship.id) ?? [],
    }));
  }
  return states;
}
