import type { SuspensionsView } from "../contract";
import { compareText } from "../lib";
import {
  isPlayed,
  sortChronologically,
  type ChampionshipState,
  type Match,
  type MatchEvent,
} from "../model";
import { getOwnSide, groupMatchesByTeam } from "../standings";
import { listPlayedMatches } from "./playedMatches";

type Suspension = SuspensionsView["suspensions"][number];

export function computeSuspensions(state: ChampionshipState): SuspensionsView {
  const { suspensionsEnabled, yellowCardLimit } = state.championship;
  const view: SuspensionsView = { suspensions: [], atRisk: [] };
  if (!suspensionsEnabled) return view;
  const eventsByMatch = new Map(
    listPlayedMatches(state).map(({ match, report }) => [match.id, report.events]),
  );

  for (const [teamId, matches] of groupMatchesByTeam(state.matches)) {
    const suspensions: Suspension[] = [];
    const yellowCounts = new Map<string, number>();
    const recordCard = ({ type, playerId }: MatchEvent): void => {
      if (playerId === null || (type !== "yellow" && type !== "red")) return;
      if (type === "yellow") yellowCounts.set(playerId, (yellowCounts.get(playerId) ?? 0) + 1);
      if (type === "red" || (yellowCounts.get(playerId) ?? 0) % yellowCardLimit === 0) {
        suspensions.push({ playerId, teamId, cause: type, matchId: null, isServed: false });
      }
    };
    for (const match of listInPlayingOrder(matches)) {
      assignSuspensions(suspensions, match);
      eventsByMatch
        .get(match.id)
        ?.filter((event) => event.side === getOwnSide(match, teamId))
        .forEach(recordCard);
    }
    view.suspensions.push(...suspensions);
    for (const [playerId, yellowCount] of yellowCounts) {
      if ((yellowCount + 1) % yellowCardLimit === 0) view.atRisk.push({ playerId, teamId });
    }
  }
  return view;
}

/** Walkovers and void matches serve no suspension. A skipped, undated match comes after those still ahead. */
function listInPlayingOrder(matches: Match[]): Match[] {
  const past = matches.filter((match) => match.status !== "scheduled" && match.outcome === null);
  const orderField = past.every((match) => match.scheduledAt !== null)
    ? "scheduledAt"
    : "firstReportedAt";
  past.sort((left, right) => compareText(left[orderField] ?? "", right[orderField] ?? ""));

  const latestRound = Math.max(...past.map((match) => match.round));
  const upcoming = sortChronologically(matches.filter((match) => match.status === "scheduled"));
  const isSkipped = (match: Match): boolean =>
    match.scheduledAt === null && match.round < latestRound;
  return [...past, ...upcoming.filter((match) => !isSkipped(match)), ...upcoming.filter(isSkipped)];
}

/** A player serves one suspension per match. */
function assignSuspensions(suspensions: Suspension[], match: Match): void {
  const suspendedIds = new Set<string>();
  for (const suspension of suspensions) {
    if (suspension.matchId !== null || suspendedIds.has(suspension.playerId)) continue;
    suspension.matchId = match.id;
    suspension.isServed = isPlayed(match);
    suspendedIds.add(suspension.playerId);
  }
}
