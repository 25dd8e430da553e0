import { indexById, isDefined, removeDuplicates } from "../lib";
import type {
  Adjustment,
  Announcement,
  Championship,
  Match,
  Moderator,
  Photo,
  Player,
  Report,
  SingleUseLink,
  Sponsor,
  Team,
} from "./entities";

export type CollectionRows = {
  teams: Team;
  players: Player;
  matches: Match;
  reports: Report;
  adjustments: Adjustment;
  announcements: Announcement;
  photos: Photo;
  sponsors: Sponsor;
  moderators: Moderator;
  links: SingleUseLink;
};

export type CollectionName = keyof CollectionRows;

export type Collections = { [Name in CollectionName]: readonly CollectionRows[Name][] };

/**
 * Everything that belongs to one championship. Immutable: unchanged rows keep their identity.
 * Matches are ordered by round, a match's reports by revision, and other rows by creation.
 */
export type ChampionshipState = Collections & {
  championship: Championship;
  /** Display name by user id, for everyone who has written to the championship. */
  participantNames: Readonly<Record<string, string>>;
};

export const EMPTY_COLLECTIONS: Collections = {
  teams: [],
  players: [],
  matches: [],
  reports: [],
  adjustments: [],
  announcements: [],
  photos: [],
  sponsors: [],
  moderators: [],
  links: [],
};

export function getRows<Name extends CollectionName>(
  collections: Collections,
  name: Name,
): readonly CollectionRows[Name][] {
  return collections[name];
}

export function hasRow(collections: Collections, name: CollectionName, id: string): boolean {
  return getRows(collections, name).some((row) => row.id === id);
}

export function insertRows<Name extends CollectionName>(
  state: ChampionshipState,
  name: Name,
  rows: readonly CollectionRows[Name][],
): ChampionshipState {
  return rows.length === 0 ? state : { ...state, [name]: getRows(state, name).concat(rows) };
}

/** `getPatch` returns undefined for rows that stay as they are. */
export function updateRows<Name extends CollectionName>(
  state: ChampionshipState,
  name: Name,
  getPatch: (row: CollectionRows[Name]) => Partial<CollectionRows[Name]> | undefined,
): ChampionshipState {
  const rows = getRows(state, name).map((row) => {
    const patch = getPatch(row);
    return patch ? { ...row, ...patch } : row;
  });
  return { ...state, [name]: rows };
}

export function updateRow<Name extends CollectionName>(
  state: ChampionshipState,
  name: Name,
  id: string,
  patch: Partial<CollectionRows[Name]>,
): ChampionshipState {
  return updateRows(state, name, (row) => (row.id === id ? patch : undefined));
}

export function deleteRows<Name extends CollectionName>(
  state: ChampionshipState,
  name: Name,
  shouldDelete: (row: CollectionRows[Name]) => boolean,
): ChampionshipState {
  return { ...state, [name]: getRows(state, name).filter((row) => !shouldDelete(row)) };
}

export function patchChampionship(
  state: ChampionshipState,
  patch: Partial<Championship>,
): ChampionshipState {
  return { ...state, championship: { ...state.championship, ...patch } };
}

export function incrementVersion(state: ChampionshipState): ChampionshipState {
  return patchChampionship(state, { version: state.championship.version + 1 });
}

export type RowChanges<Row> = { inserted: Row[]; updated: Row[]; deletedIds: string[] };

/** Compares by object identity, which the update functions above preserve. */
export function diffRows<Row extends { id: string }>(
  before: readonly Row[],
  after: readonly Row[],
): RowChanges<Row> {
  const replacedRows = indexById(before.filter((row, index) => row !== after[index]));
  const candidates = after.filter((row, index) => row !== before[index]);
  const candidateIds = new Set(candidates.map((row) => row.id));
  return {
    inserted: candidates.filter((row) => !replacedRows.has(row.id)),
    updated: candidates.filter(
      (row) => replacedRows.has(row.id) && replacedRows.get(row.id) !== row,
    ),
    deletedIds: [...replacedRows.keys()].filter((id) => !candidateIds.has(id)),
  };
}

export function listApprovedTeams(state: ChampionshipState): Team[] {
  return state.teams.filter((team) => team.status === "approved");
}

export function listRoster(state: ChampionshipState, teamId: string): Player[] {
  return state.players.filter((player) => player.teamId === teamId && player.removedAt === null);
}

/** A match's history without the entries that a correction voided. */
export function listActiveReports(state: ChampionshipState, matchId: string): Report[] {
  return state.reports.filter((report) => report.matchId === matchId && !report.isVoid);
}

/** Teams and format lock at the first validated match, or at a withdrawal whose walkover is still to come. */
export function hasStarted(state: ChampionshipState): boolean {
  return (
    state.matches.some((match) => match.status === "validated") ||
    state.teams.some((team) => team.withdrawal !== null)
  );
}

export function listMediaPaths(state: ChampionshipState): string[] {
  const logos = [state.championship, ...state.teams, ...state.sponsors].map((row) => row.logo);
  const images = [...logos.filter(isDefined), ...state.photos.map((photo) => photo.image)];
  return removeDuplicates(images.flatMap((image) => [image.path, image.thumbnailPath]));
}
