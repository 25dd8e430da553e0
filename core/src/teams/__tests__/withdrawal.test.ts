import fc from "fast-check";
import { drawGroups, drawKnockout, drawLeague } from "../../__tests__/TestChampionship";
import { listTeamIds, WITHDRAWAL_POLICIES } from "../../model";

test.each([
  ["keep_played", [3, 3, 3]],
  ["void_all", [3, 0, 0]],
  ["forfeit_all", [6, 3, 3]],
])("%s leaves A, B and C with %j points", (policy, expectedPoints) => {
  const league = drawLeague("ABCD").play("D 2-0 A, B 1-0 D, A 1-0 B").withdraw("D", policy);
  expect([..."ABC"].map((name) => league.getRow(name).points)).toEqual(expectedPoints);
});

test("a withdrawn leader is listed last and cannot qualify", () => {
  expect(
    drawGroups(["ABC", "DE"]).play("A 1-0 B, A 1-0 C").withdraw("A").getRow("A"),
  ).toMatchObject({ points: 6, position: 3, qualifies: false });
});

test("when both teams forfeit, neither keeps a walkover win", () => {
  expect(
    drawLeague("ABC").withdraw("A", "forfeit_all").withdraw("B", "forfeit_all").getMatch("A B")
      .outcome,
  ).toBe("both_absent");
});

test("in the bracket, a withdrawal only gives the next opponent a walkover", () => {
  const cup = drawGroups(["AB", "CD"]).play("A 1-0 B, C 1-0 D").withdraw("A", "void_all");
  expect(cup.getRow("A")).toMatchObject({ position: 1, points: 3 });
  expect(cup.formatBracketRound(1)).toBe("D-undecided");
});

test("the walkover waits until the opponent is known", () => {
  const cup = drawKnockout("ABC").withdraw("A").play("B 0-1 C");
  expect(cup.state.championship.championTeamId).toBe(cup.getTeamId("C"));
});

test("a correction moves an automatic walkover to the new winner without asking", () => {
  const cup = drawKnockout("ABC").withdraw("A").play("B 0-1 C").play("B 1-0 C");
  expect(cup.state.championship.championTeamId).toBe(cup.getTeamId("B"));
});

test("a team that withdraws keeps a walkover that it won earlier", () => {
  const cup = drawKnockout("ABCD").withdraw("D").play("B 1-0 C").withdraw("A");
  expect([cup.getMatch("A D").outcome, cup.getMatch("A B").outcome]).toEqual([
    "away_absent",
    "home_absent",
  ]);
});

test("the format locks once a team has withdrawn, even before its walkover", () => {
  expect(() =>
    drawKnockout("ABC").withdraw("A").run("updateChampionship", { format: "round_robin" }),
  ).toThrow("competition_started");
});

test("a slot that withdrawals leave empty is a walkover", () => {
  const cup = drawGroups(["AB", "CD"]).withdraw("B").play("C 1-0 D");
  expect([cup.formatBracketRound(0), cup.formatBracketRound(1)]).toEqual([
    "A-D C-vacant",
    "undecided-C",
  ]);
});

test("a bracket never stalls, whoever withdraws and when", () => {
  const withdrawal = fc.record({
    name: fc.constantFrom(..."ABCDEFG"),
    policy: fc.constantFrom(...WITHDRAWAL_POLICIES),
    matchesBefore: fc.nat(4),
  });
  fc.assert(
    fc.property(fc.uniqueArray(withdrawal, { selector: ({ name }) => name }), (withdrawals) => {
      const cup = drawGroups(["ABC", "DE", "FG"], { thirdPlace: true });
      const playMatches = (count: number) => {
        for (let index = 0; index < count; index += 1) {
          const match = cup.state.matches.find(
            (candidate) => candidate.status === "scheduled" && listTeamIds(candidate).length === 2,
          );
          if (match) cup.submit(match, { homeScore: 1, awayScore: 0 });
        }
      };
      for (const { name, policy, matchesBefore } of withdrawals) {
        playMatches(matchesBefore);
        cup.withdraw(name, policy, { resetLater: true });
      }
      playMatches(cup.state.matches.length);
      expect(cup.state.championship.status).toBe("finished");
    }),
  );
});
