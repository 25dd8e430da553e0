import { findCaptainSide } from "../access";
import {
  createRowBase,
  EMPTY_SCORE,
  EMPTY_VERSION,
  insertRows,
  pickScore,
  updateRow,
  updateRows,
  type ChampionshipState,
  type CommandContext,
  type Match,
  type MatchStatus,
  type Outcome,
  type Report,
  type ResultVersion,
} from "../model";

type HistoryEntry = Pick<Report, "id" | "kind" | "side" | "note" | "isAutomatic"> & {
  version: ResultVersion;
  nextStatus: MatchStatus;
};

/** A walkover or void match carries no events, so it never feeds the statistics. */
export function createOutcomeVersion(outcome: Outcome, walkoverScore: number): ResultVersion {
  if (outcome === "void") return { ...EMPTY_VERSION, outcome };
  return {
    ...EMPTY_VERSION,
    outcome,
    homeScore: outcome === "away_absent" ? walkoverScore : 0,
    awayScore: outcome === "home_absent" ? walkoverScore : 0,
  };
}

export function appendHistoryEntry(
  state: ChampionshipState,
  context: CommandContext,
  match: Match,
  { version, nextStatus, ...entry }: HistoryEntry,
): ChampionshipState {
  const report: Report = {
    ...createRowBase(state, context, entry.id),
    ...entry,
    ...version,
    matchId: match.id,
    revision: match.revision + 1,
    homeTeamId: match.homeTeamId,
    awayTeamId: match.awayTeamId,
    byUserId: entry.isAutomatic ? null : context.userId,
    isOwnTeamRuling:
      entry.kind === "ruling" &&
      !entry.isAutomatic &&
      findCaptainSide(state, match, context.userId) !== null,
    isVoid: false,
  };
  return updateRow(insertRows(state, "reports", [report]), "matches", match.id, {
    status: nextStatus,
    revision: report.revision,
    firstReportedAt: match.firstReportedAt ?? context.now,
    ...(nextStatus === "validated" && { ...pickScore(version), acceptedReportId: report.id }),
  });
}

export function appendOutcomeRuling(
  state: ChampionshipState,
  context: CommandContext,
  match: Match,
  { outcome, isAutomatic }: { outcome: Outcome; isAutomatic: boolean },
): ChampionshipState {
  const version = createOutcomeVersion(outcome, state.championship.walkoverScore);
  return appendHistoryEntry(state, context, match, {
    id: context.createId(),
    kind: "ruling",
    side: "arbiter",
    note: null,
    isAutomatic,
    version,
    nextStatus: "validated",
  });
}

/** Gives the match new teams and returns it to `scheduled`. Its history stays, marked as void. */
export function resetMatch(
  state: ChampionshipState,
  match: Match,
  teams: Pick<Match, "homeTeamId" | "awayTeamId">,
): ChampionshipState {
  const voided =
    match.status === "scheduled"
      ? state
      : updateRows(state, "reports", (report) =>
          report.matchId === match.id && !report.isVoid ? { isVoid: true } : undefined,
        );
  return updateRow(voided, "matches", match.id, {
    ...teams,
    ...EMPTY_SCORE,
    status: "scheduled",
    revision: match.revision + 1,
    acceptedReportId: null,
    firstReportedAt: null,
  });
}
