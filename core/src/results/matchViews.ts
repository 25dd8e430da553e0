import { canReadAdmin, findOwnTeam, requireRow } from "../access";
import type { MatchSummary, MatchView, ReportView } from "../contract";
import { defineText } from "../messages";
import {
  findTeamSide,
  pickScore,
  pickVersion,
  type ChampionshipState,
  type Match,
  type Report,
  type ViewContext,
} from "../model";

const DELETED_USER = defineText("Deleted user", "Usuário excluído");
const AUTOMATIC_AUTHOR = defineText("Automatic", "Automático");

export function toMatchSummary(match: Match): MatchSummary {
  const {
    id,
    stage,
    round,
    groupLabel,
    homeTeamId,
    awayTeamId,
    nextMatchId,
    scheduledAt,
    venue,
    status,
    revision,
  } = match;
  return {
    id,
    stage,
    round,
    groupLabel,
    homeTeamId,
    awayTeamId,
    nextMatchId,
    scheduledAt,
    venue,
    status,
    revision,
    ...pickScore(match),
  };
}

function toReportView(state: ChampionshipState, context: ViewContext, report: Report): ReportView {
  const {
    id,
    matchId,
    kind,
    side,
    byUserId,
    createdAt,
    homeTeamId,
    awayTeamId,
    isOwnTeamRuling,
    isAutomatic,
    isVoid,
  } = report;
  // Checked against the report's teams, so a team that enters by a correction sees no earlier notes.
  const canReadNote =
    canReadAdmin(state, context.userId) ||
    findTeamSide(report, findOwnTeam(state, context.userId)?.id) !== null;
  const anonymousName = (isAutomatic ? AUTOMATIC_AUTHOR : DELETED_USER)[context.language];
  return {
    id,
    matchId,
    kind,
    side,
    byUserId,
    createdAt,
    homeTeamId,
    awayTeamId,
    isOwnTeamRuling,
    isAutomatic,
    isVoid,
    ...pickVersion(report),
    byName: byUserId === null ? anonymousName : (state.participantNames[byUserId] ?? ""),
    note: canReadNote ? report.note : null,
  };
}

export function getMatch(
  state: ChampionshipState,
  context: ViewContext,
  { matchId }: { matchId: string },
): MatchView {
  const match = requireRow(state, "matches", matchId);
  return {
    ...toMatchSummary(match),
    championshipId: match.championshipId,
    acceptedReportId: match.acceptedReportId,
    reports: state.reports
      .filter((report) => report.matchId === matchId)
      .map((report) => toReportView(state, context, report)),
  };
}

export function listMatches(state: ChampionshipState): { items: MatchSummary[] } {
  return { items: state.matches.map(toMatchSummary) };
}
