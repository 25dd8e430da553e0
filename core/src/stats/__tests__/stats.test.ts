import { drawKnockout, drawLeague } from "../../__tests__/TestChampionship";
import { computeStats } from "../computeStats";
import { getPlayerDetail } from "../playerStats";
import { computeSuspensions } from "../suspensions";

const createGoals = (...playerIds: string[]) =>
  playerIds.map((playerId) => ({ type: "goal", playerId }));

test("equal figures share a rank", () => {
  const league = drawLeague("AB");
  const [first, second, third, fourth] = [..."WXYZ"].map((name) => league.addPlayer("A", name));
  league.play("A 8-0 B", {
    events: createGoals(first, first, first, second, second, third, third, fourth),
  });
  expect(computeStats(league.state).topScorers.map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
});

test("an own goal is conceded by the goalkeeper and scored by nobody", () => {
  const cup = drawKnockout("AB");
  const playerId = cup.addPlayer("B", "Bia");
  cup.play("A 1-0 B", { events: [{ type: "own_goal", playerId }], awayGoalkeeperId: playerId });
  expect(computeStats(cup.state)).toMatchObject({
    topScorers: [],
    goalkeepers: [{ playerId, conceded: 1, matches: 1 }],
  });
});

test("goalkeepers with equal averages rank by more matches", () => {
  const cup = drawKnockout("ABC");
  const [ana, bia] = [cup.addPlayer("A", "Ana"), cup.addPlayer("B", "Bia")];
  cup
    .play("B 4-3 C", { homeGoalkeeperId: bia })
    .play("A 1-2 B", { homeGoalkeeperId: ana, awayGoalkeeperId: bia });
  expect(computeStats(cup.state).goalkeepers).toMatchObject([
    { name: "Bia", average: 2, rank: 1 },
    { name: "Ana", average: 2, rank: 2 },
  ]);
});

test("only the accepted version's events count", () => {
  const league = drawLeague("AB");
  league
    .play("A 1-0 B", { events: createGoals(league.addPlayer("A", "Wrong")) })
    .play("A 1-0 B", { events: createGoals(league.addPlayer("A", "Right")) });
  expect(computeStats(league.state).topScorers).toMatchObject([{ name: "Right" }]);
});

test("the biggest win is by margin, then goals, and never a walkover", () => {
  const league = drawLeague("ABCD").play("A 2-0 B, C 3-1 D, A 4-4 C").markAbsent("D", "B");
  expect(computeStats(league.state).highlights).toMatchObject({
    biggestWin: { id: league.getMatch("C D").id },
    highestScoring: { id: league.getMatch("A C").id },
  });
});

test("a lost shootout does not end an unbeaten run", () => {
  const cup = drawKnockout("ABC")
    .play("B 1-0 C")
    .play("A 0-0 B", { penaltiesHome: 5, penaltiesAway: 4 });
  expect(computeStats(cup.state).highlights.longestUnbeatenRun).toEqual({
    teamId: cup.getTeamId("B"),
    length: 2,
  });
});

test("an unbeaten run follows the dates when every match has one", () => {
  const league = drawLeague("ABCD");
  const [first, second, third] = [..."BCD"].sort(
    (left, right) => league.getMatch(`A ${left}`).round - league.getMatch(`A ${right}`).round,
  );
  league.play(`A 1-0 ${first}, A 0-1 ${second}, A 1-0 ${third}`);
  [first, third, second].forEach((name, index) =>
    league.run("updateMatch", {
      matchId: league.getMatch(`A ${name}`).id,
      scheduledAt: `2027-03-0${index + 1}T10:00:00Z`,
    }),
  );
  expect(computeStats(league.state).highlights.longestUnbeatenRun).toEqual({
    teamId: league.getTeamId("A"),
    length: 2,
  });
});

test("a player's matches are those played while on the roster, and removal keeps their goals", () => {
  const league = drawLeague("ABCDE").play("A 0-0 B");
  const playerId = league.addPlayer("A", "Ana");
  league
    .play("A 0-0 C")
    .play("A 1-0 D", { events: createGoals(playerId) })
    .run("removePlayer", { playerId });
  expect(getPlayerDetail(league.play("A 0-0 E").state, playerId)).toMatchObject({
    matches: 2,
    goals: 1,
    isRemoved: true,
  });
});

describe("suspensions", () => {
  /** In this draw C has its bye in round 3. */
  function createDisciplinedLeague(suspensionsEnabled = true) {
    const league = drawLeague("ABCDE", { suspensionsEnabled, yellowCardLimit: 2 });
    const playerId = league.addPlayer("C", "Caio");
    const getOpponent = (round: number) =>
      [..."ABDE"].find((name) => league.getMatch(`C ${name}`).round === round)!;
    return {
      league,
      getOpponent,
      playRound: (round: number, type?: string) =>
        league.play(`C 0-0 ${getOpponent(round)}`, { events: type ? [{ type, playerId }] : [] }),
      listMissedRounds: () =>
        computeSuspensions(league.state).suspensions.map(
          ({ matchId }) => league.state.matches.find(({ id }) => id === matchId)!.round,
        ),
    };
  }

  test("a red in round 2 and a bye in round 3 means missing round 4", () => {
    const { playRound, listMissedRounds } = createDisciplinedLeague();
    playRound(2, "red");
    expect(listMissedRounds()).toEqual([4]);
  });

  test("a red in a postponed match is not served in a match played before it", () => {
    const { playRound, listMissedRounds } = createDisciplinedLeague();
    playRound(2);
    playRound(1, "red");
    expect(listMissedRounds()).toEqual([4]);
  });

  test("a walkover does not serve a suspension", () => {
    const { league, playRound, getOpponent, listMissedRounds } = createDisciplinedLeague();
    playRound(2, "red");
    league.markAbsent(getOpponent(4), "C");
    expect(listMissedRounds()).toEqual([5]);
  });

  test("the last yellow before the limit is a warning", () => {
    const { playRound } = createDisciplinedLeague();
    expect(computeSuspensions(playRound(1, "yellow").state)).toMatchObject({
      suspensions: [],
      atRisk: [{}],
    });
  });

  test("the n-th yellow costs the next match", () => {
    const { playRound, listMissedRounds } = createDisciplinedLeague();
    playRound(1, "yellow");
    playRound(2, "yellow");
    expect(listMissedRounds()).toEqual([4]);
  });

  test("there are none while the setting is off", () => {
    const { playRound, listMissedRounds } = createDisciplinedLeague(false);
    playRound(1, "red");
    expect(listMissedRounds()).toEqual([]);
  });
});
