import assert from "node:assert/strict";
import type { ApiClient, MatchSummary } from "@copaviva/core/contract";
import { removeDuplicates, requireDefined } from "@copaviva/core/lib";
import { findTeamSide, isBracketStage, listTeamIds } from "@copaviva/core/model";
import { createPublishedChampionship, submitResult } from "../scenarios/championships";
import type { Competition, RecordedMatch } from "./competitionFile";

type Replay = {
  owner: ApiClient;
  competition: Competition;
  championshipId: string;
  getTeamId: (teamName: string) => string;
  getPlayerId: (teamName: string, playerName: string) => string | undefined;
};

/** Throws on the first difference from the published outcome. Returns what was checked. */
export async function replayCompetition(
  owner: ApiClient,
  competition: Competition,
): Promise<string> {
  const replay = await setUpChampionship(owner, competition);
  const { championshipId } = replay;
  const { items: fixtures } = await owner.listMatches({ championshipId });
  for (const group of competition.groups) {
    for (const { team, points } of group.adjustments)
      await owner.addAdjustment({
        championshipId,
        teamId: replay.getTeamId(team),
        points,
        reason: "Federation ruling",
      });
    for (const recorded of group.matches) await playMatch(replay, fixtures, recorded);
  }
  await checkTables(replay);
  if (competition.knockout.length === 0) return "tables";
  await checkQualifiers(replay);
  // Other tournaments paired their qualifiers by a pattern of their own.
  if (competition.rules.advancePerGroup !== 2 || competition.rules.bestNextPlaced)
    return "tables, qualifiers";
  await checkKnockout(replay);
  return "tables, qualifiers, bracket, top scorers, champion";
}

async function setUpChampionship(owner: ApiClient, competition: Competition): Promise<Replay> {
  const { name, rules, groups, knockout } = competition;
  const events = [...groups.flatMap((group) => group.matches), ...knockout].flatMap(
    (match) => match.events,
  );
  const listPlayerNames = (teamName: string): string[] =>
    removeDuplicates(
      events.filter((event) => event.team === teamName).map((event) => event.player),
    );
  const { championshipId, teams } = await createPublishedChampionship(owner, {
    ...rules,
    name,
    format: rules.advancePerGroup ? "groups_knockout" : "round_robin",
    groupCount: groups.length,
    thirdPlace: knockout.some(({ stage }) => stage === "third"),
    teams: groups
      .flatMap((group) => group.teams)
      .map((teamName) => ({
        name: teamName,
        players: listPlayerNames(teamName).map((playerName) => ({ name: playerName })),
      })),
  });
  const getTeamId = (teamName: string): string =>
    requireDefined(
      teams.find((team) => team.name === teamName),
      `team ${teamName}`,
    ).id;
  await owner.generateFixtures({
    championshipId,
    groups: groups.map((group) => group.teams.map(getTeamId)),
  });
  const { items: players } = await owner.listPlayers({ championshipId });
  return {
    owner,
    competition,
    championshipId,
    getTeamId,
    getPlayerId: (teamName, playerName) =>
      players.find((player) => player.name === playerName && player.teamId === getTeamId(teamName))
        ?.id,
  };
}

async function playMatch(
  { owner, competition, getTeamId, getPlayerId }: Replay,
  fixtures: MatchSummary[],
  recorded: RecordedMatch,
): Promise<void> {
  const homeTeamId = getTeamId(recorded.home);
  const meetings = fixtures.filter(
    (match) => findTeamSide(match, homeTeamId) && findTeamSide(match, getTeamId(recorded.away)),
  );
  const match = meetings.find((meeting) => meeting.homeTeamId === homeTeamId) ?? meetings[0];
  assert(
    match,
    `${competition.name}: no ${recorded.stage ?? "table"} match between ${recorded.home} and ${recorded.away}`,
  );
  const { homeScore, awayScore, penaltiesHome, penaltiesAway } = recorded;
  const score =
    match.homeTeamId === homeTeamId
      ? { homeScore, awayScore, penaltiesHome, penaltiesAway }
      : {
          homeScore: awayScore,
          awayScore: homeScore,
          penaltiesHome: penaltiesAway,
          penaltiesAway: penaltiesHome,
        };
  const events = recorded.events.map(({ type, team, player, minute }) => ({
    type,
    minute,
    playerId: getPlayerId(team, player),
    side: requireDefined(findTeamSide(match, getTeamId(team)), `the side of ${team}`),
  }));
  await submitResult(owner, match, { ...score, events });
}

async function checkTables({ owner, competition, championshipId }: Replay): Promise<void> {
  const { groups, nextPlaced } = await owner.getStandings({ championshipId });
  const tables = groups.map(({ rows }) =>
    rows.map(({ teamName, played, won, drawn, lost, goalsFor, goalsAgainst, points }) => ({
      team: teamName,
      played,
      won,
      drawn,
      lost,
      goalsFor,
      goalsAgainst,
      points,
    })),
  );
  assert.deepEqual(
    tables,
    competition.groups.map((group) => group.expected),
  );
  assert.deepEqual(
    nextPlaced.map((row) => row.teamName),
    competition.expectedNextPlaced ?? [],
  );
}

async function checkQualifiers({
  owner,
  competition,
  championshipId,
  getTeamId,
}: Replay): Promise<void> {
  const { items: matches } = await owner.listMatches({ championshipId });
  const expectedIds = competition.knockout.flatMap(({ home, away }) => [
    getTeamId(home),
    getTeamId(away),
  ]);
  assert.deepEqual(
    new Set(matches.filter((match) => isBracketStage(match.stage)).flatMap(listTeamIds)),
    new Set(expectedIds),
  );
}

async function checkKnockout(replay: Replay): Promise<void> {
  const { owner, competition, championshipId } = replay;
  for (const recorded of competition.knockout) {
    const { items: matches } = await owner.listMatches({ championshipId });
    await playMatch(
      replay,
      matches.filter((match) => match.stage === recorded.stage),
      recorded,
    );
  }
  assert.equal(
    (await owner.getChampionship({ championshipId })).championTeamId,
    replay.getTeamId(competition.champion ?? ""),
  );
  const { topScorers } = await owner.getStats({ championshipId });
  const minimumGoals = Math.min(...competition.expectedTopScorers.map(({ goals }) => goals));
  assert.deepEqual(
    new Set(
      topScorers
        .filter(({ goals }) => goals >= minimumGoals)
        .map(({ name, goals }) => `${name} ${goals}`),
    ),
    new Set(competition.expectedTopScorers.map(({ player, goals }) => `${player} ${goals}`)),
  );
}
