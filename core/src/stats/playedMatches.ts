import { indexById, requireDefined } from "../lib";
import { isPlayed, type ChampionshipState, type Match, type Report } from "../model";

export type PlayedMatch = { match: Match; report: Report };

/** Statistics come from the accepted version of contested matches alone. */
export function listPlayedMatches(state: ChampionshipState): PlayedMatch[] {
  const reports = indexById(state.reports);
  return state.matches.filter(isPlayed).map((match) => ({
    match,
    report: requireDefined(reports.get(match.acceptedReportId ?? ""), "the accepted report"),
  }));
}
