import { requireRow } from "../access";
import type { PlayerCounts, PlayerDetailView, PlayerView } from "../contract";
import { appendToGroup, requireDefined } from "../lib";
import {
  findTeamSide,
  listApprovedTeams,
  listNamedPlayerIds,
  listTeamIds,
  type ChampionshipState,
  type Player,
} from "../model";
import { listPlayedMatches, type PlayedMatch } from "./playedMatches";

const ZERO_COUNTS: PlayerCounts = { goals: 0, assists: 0, yellowCards: 0, redCards: 0 };

export function countEventsByPlayer(
  playedMatches: readonly PlayedMatch[],
): Map<string, PlayerCounts> {
  const countsByPlayer = new Map<string, PlayerCounts>();
  function addCount(playerId: string | null, name: keyof PlayerCounts, amount: number): void {
    if (playerId === null) return;
    const counts = countsByPlayer.get(playerId) ?? { ...ZERO_COUNTS };
    counts[name] += amount;
    countsByPlayer.set(playerId, counts);
  }
  for (const { report } of playedMatches) {
    for (const event of report.events) {
      if (event.type === "goal") addCount(event.playerId, "goals", event.count);
      if (event.type === "yellow") addCount(event.playerId, "yellowCards", 1);
      if (event.type === "red") addCount(event.playerId, "redCards", 1);
      addCount(event.assistPlayerId, "assists", 1);
    }
  }
  return countsByPlayer;
}

/** The first report dates a match here, since many matches never get a scheduled date. */
function hasAppeared(player: Player, { match, report }: PlayedMatch): boolean {
  const playedAt = match.firstReportedAt ?? report.createdAt;
  const wasOnRoster =
    player.createdAt <= playedAt && (player.removedAt === null || playedAt < player.removedAt);
  return wasOnRoster || listNamedPlayerIds(report).includes(player.id);
}

export function toPlayerViews(state: ChampionshipState, players: readonly Player[]): PlayerView[] {
  const playedMatches = listPlayedMatches(state);
  const countsByPlayer = countEventsByPlayer(playedMatches);
  const playedByTeam = new Map<string, PlayedMatch[]>();
  for (const played of playedMatches) {
    for (const teamId of listTeamIds(played.match)) appendToGroup(playedByTeam, teamId, played);
  }
  return players.map((player) => ({
    id: player.id,
    teamId: player.teamId,
    name: player.name,
    number: player.number,
    isGoalkeeper: player.isGoalkeeper,
    isLinked: player.userId !== null,
    isRemoved: player.removedAt !== null,
    matches:
      playedByTeam.get(player.teamId)?.filter((played) => hasAppeared(player, played)).length ?? 0,
    ...(countsByPlayer.get(player.id) ?? ZERO_COUNTS),
  }));
}

/** Narrows the state to one team's matches, so that its figures cost no more than its own season. */
export function narrowToTeam(state: ChampionshipState, teamId: string): ChampionshipState {
  return {
    ...state,
    matches: state.matches.filter((match) => findTeamSide(match, teamId)),
    reports: state.reports.filter((report) => findTeamSide(report, teamId)),
  };
}

export function listPlayers(state: ChampionshipState): { items: PlayerView[] } {
  const teamIds = new Set(listApprovedTeams(state).map((team) => team.id));
  return {
    items: toPlayerViews(
      state,
      state.players.filter((player) => teamIds.has(player.teamId)),
    ),
  };
}

export function getPlayerDetail(state: ChampionshipState, playerId: string): PlayerDetailView {
  const player = requireRow(state, "players", playerId);
  const teamState = narrowToTeam(state, player.teamId);
  const appearances = listPlayedMatches(teamState)
    .filter((played) => hasAppeared(player, played))
    .map((played) => ({
      matchId: played.match.id,
      ...(countEventsByPlayer([played]).get(playerId) ?? ZERO_COUNTS),
    }));
  const view = requireDefined(toPlayerViews(teamState, [player])[0], "the player view");
  return { ...view, championshipId: player.championshipId, appearances };
}
