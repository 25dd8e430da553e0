import fc from "fast-check";
import { drawGroups, drawLeague } from "../../__tests__/TestChampionship";
import { computeStandings } from "../computeStandings";

const THREE_WAY_TIE = "A 1-0 B, B 3-0 C, C 2-1 A, A 1-0 D, B 1-0 D, C 9-0 D";

test.each([
  [THREE_WAY_TIE, "head_to_head", "B A C D"],
  [THREE_WAY_TIE, "head_to_head_pair", "C B A D"],
  ["A 3-0 B, B 2-0 C, C 2-1 A, A 1-0 D, B 1-0 D, C 5-0 D", "head_to_head", "A B C D"],
] as const)("%s under %s gives %s", (results, tieBreaker, expectedOrder) => {
  expect(
    drawLeague("ABCD", { tieBreakers: [tieBreaker, "goal_diff"] })
      .play(results)
      .formatOrder(),
  ).toBe(expectedOrder);
});

test.each([
  ["wins", "A 1-0 C, A 0-9 D, A 0-9 E, B 0-0 C, B 0-0 D, B 0-0 E"],
  ["goal_diff", "A 2-0 C, B 5-4 D"],
  ["goals_for", "A 5-4 C, B 2-0 D"],
  ["fewest_goals_against", "A 1-0 C, B 9-1 D"],
  ["head_to_head_pair", "A 1-0 B, B 9-0 D"],
] as const)("%s puts A above B and is named on B's row", (tieBreaker, results) => {
  const league = drawLeague("ABCDE", { tieBreakers: [tieBreaker] }).play(results);
  expect(league.formatOrder()).toContain("A B");
  expect([league.getRow("A").decidedBy, league.getRow("B").decidedBy]).toEqual([null, tieBreaker]);
});

test("fewest_cards weighs a red above two yellows", () => {
  const league = drawLeague("AB", { tieBreakers: ["fewest_cards"] });
  const red = { type: "red", playerId: league.addPlayer("A", "Ana") };
  const yellow = { type: "yellow", playerId: league.addPlayer("B", "Bia") };
  expect(league.play("A 0-0 B", { events: [red, yellow, yellow] }).getRow("A")).toMatchObject({
    position: 2,
    decidedBy: "fewest_cards",
  });
});

test("points rank first and the lot last, whatever the list says", () => {
  const league = drawLeague("ABCD", { tieBreakers: ["draw_lot", "goals_for", "points"] }).play(
    "A 1-0 D, B 5-5 D, C 2-2 A",
  );
  expect(league.getRows().map((row) => row.decidedBy)).toEqual([
    null,
    null,
    "draw_lot",
    "goals_for",
  ]);
});

test("the order of teams and results never changes the table", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1), { minLength: 20, maxLength: 20 }), (scores) => {
      const league = drawLeague("ABCDE", { tieBreakers: ["head_to_head", "goal_diff"] });
      league.state.matches.forEach((match, index) =>
        league.submit(match, { homeScore: scores[index], awayScore: scores[index + 10] }),
      );
      const { state } = league;
      expect(
        computeStandings({
          ...state,
          teams: state.teams.toReversed(),
          matches: state.matches.toReversed(),
        }),
      ).toEqual(computeStandings(state));
    }),
  );
});

test("only validated matches count", () => {
  const league = drawLeague("AB");
  league.submit(
    league.getMatch("A B"),
    { kind: "report", homeScore: 1, awayScore: 0 },
    "captain A",
  );
  expect(league.getRow("A").played).toBe(0);
});

test("head-to-head ignores adjustments", () => {
  const league = drawLeague("AB", { tieBreakers: ["head_to_head"] }).play("A 1-0 B");
  league.run("addAdjustment", { teamId: league.getTeamId("A"), points: -3, reason: "Late fee" });
  expect(league.getRows()).toMatchObject([
    { teamName: "A", points: 0 },
    { teamName: "B", decidedBy: "head_to_head" },
  ]);
});

test("next-placed teams from groups of different sizes are compared per match", () => {
  const cup = drawGroups(["ABCD", "EFG"], { advancePerGroup: 1, bestNextPlaced: 1 });
  cup.play("A 1-0 B, A 1-0 C, A 1-0 D, B 1-0 C, B 0-0 D, C 0-0 D, E 1-0 F, E 1-0 G, F 1-0 G");
  expect(computeStandings(cup.state).nextPlaced).toMatchObject([
    { teamName: "F", points: 3, qualifies: true },
    { teamName: "B", points: 4, qualifies: false },
  ]);
});

test("a change of points rules changes a finished league's champion", () => {
  const league = drawLeague("ABC", { tieBreakers: ["goals_for"] }).play(
    "A 1-0 B, A 1-0 C, B 5-4 C",
  );
  league.run("updateChampionship", { pointsWin: 1, pointsDraw: 1, pointsLoss: 1 });
  expect(league.state.championship).toMatchObject({
    status: "finished",
    championTeamId: league.getTeamId("B"),
  });
});

describe("walkovers", () => {
  test("a walkover is a win even at 0–0", () => {
    expect(drawLeague("AB", { walkoverScore: 0 }).markAbsent("B", "A").getRow("A")).toMatchObject({
      won: 1,
      points: 3,
      goalsFor: 0,
    });
  });

  test("an absent team gets no points for its loss", () => {
    expect(drawLeague("AB", { pointsLoss: 1 }).markAbsent("B", "A").getRow("B")).toMatchObject({
      lost: 1,
      points: 0,
      goalsAgainst: 3,
    });
  });

  test("past walkovers follow a new walkover score", () => {
    const league = drawLeague("AB").markAbsent("B", "A");
    league.run("updateChampionship", { walkoverScore: 1 });
    expect(league.getRow("A").goalsFor).toBe(1);
  });

  test.each([
    ["both_absent", { played: 1, lost: 1, points: 0 }],
    ["void", { played: 0, points: 0 }],
  ])("%s gives each side %j", (outcome, expectedRow) => {
    const league = drawLeague("AB", { pointsLoss: 1 });
    league.submit(league.getMatch("A B"), { outcome });
    expect(league.getRows()).toMatchObject([expectedRow, expectedRow]);
  });
});
