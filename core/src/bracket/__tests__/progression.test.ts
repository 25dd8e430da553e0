import fc from "fast-check";
import {
  createNames,
  drawGroups,
  drawKnockout,
  type TestChampionship,
} from "../../__tests__/TestChampionship";
import {
  findTeamSide,
  getShootoutScore,
  getSideScore,
  getTeamId,
  listTeamIds,
  SIDES,
} from "../../model";
import { computeStandings } from "../../standings";

describe("from groups to the bracket", () => {
  test("four groups cross in the fixed pattern, shown in advance", () => {
    expect(drawGroups(["AB", "CD", "EF", "GH"]).formatBracketRound()).toBe(
      "1A-2B 1C-2D 1B-2A 1D-2C",
    );
  });

  test("other formats stay undecided until the last group match", () => {
    expect(drawGroups(["Aq", "Br", "Cs"]).play("A 3-0 q, B 2-0 r").formatBracketRound()).toBe(
      "undecided-bye undecided-undecided undecided-bye undecided-undecided",
    );
  });

  test("three groups avoid pairing 1C with 2C", () => {
    const cup = drawGroups(
      [
        ["1A", "2A"],
        ["1B", "2B"],
        ["1C", "2C"],
      ],
      { tieBreakers: ["goals_for"] },
    ).play("1A 4-3 2A, 1B 3-2 2B, 1C 2-1 2C");
    expect(cup.formatBracketRound()).toBe("1A-bye 2B-2C 1B-bye 1C-2A");
  });

  test("a single group is seeded by position", () => {
    expect(drawGroups(["ABCD"], { advancePerGroup: 3 }).formatBracketRound()).toBe("1A-bye 2A-3A");
  });
});

test("the losing semi-finalists meet for third place", () => {
  expect(
    drawKnockout("ABCD", { thirdPlace: true }).play("A 1-0 D, B 0-1 C").getMatch("B D").stage,
  ).toBe("third");
});

test("a shootout decides who advances", () => {
  expect(
    drawKnockout("ABC")
      .play("B 2-2 C", { penaltiesHome: 3, penaltiesAway: 4 })
      .formatBracketRound(1),
  ).toBe("A-C");
});

test("in brackets of 2 to 256 teams, favourites advance along nextMatchId to a final of seeds 1 and 2", () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 256 }), (teamCount) => {
      const cup = drawKnockout(createNames(teamCount));
      expect(cup.state.matches).toHaveLength(teamCount - 1);
      for (const index of cup.state.matches.keys()) {
        const { nextMatchId, homeTeamId } = cup.submit(cup.state.matches[index], {
          homeScore: 1,
          awayScore: 0,
        }).output;
        if (nextMatchId)
          expect(listTeamIds(cup.state.matches.find(({ id }) => id === nextMatchId)!)).toContain(
            homeTeamId,
          );
      }
      expect(cup.getMatch("1 2").stage).toBe("final");
      expect(cup.state.championship.championTeamId).toBe(cup.getTeamId("1"));
    }),
    { numRuns: 12, examples: [[2], [3], [256]] },
  );
});

describe("corrections", () => {
  const createFinishedCup = () => drawKnockout("CAB").play("A 2-1 B, A 1-0 C");

  test("one that keeps the winner leaves the final alone", () => {
    expect(createFinishedCup().play("A 3-1 B").getMatch("A C").status).toBe("validated");
  });

  test("one that changes the winner is refused, naming the later match", () => {
    const cup = createFinishedCup();
    const details = { matches: [{ id: cup.getMatch("A C").id, name: "C 0–1 A" }] };
    expect(() => cup.play("A 1-2 B")).toThrow(expect.objectContaining({ status: 409, details }));
  });

  test("with resetLater the new finalist inherits no result", () => {
    const cup = createFinishedCup().play("A 1-2 B", { resetLater: true });
    expect(cup.getMatch("B C")).toMatchObject({ status: "scheduled", homeScore: null });
    expect(cup.state.championship).toMatchObject({ status: "in_progress", championTeamId: null });
  });

  test("the history of a reset match stays, marked as void", () => {
    expect(
      createFinishedCup()
        .play("A 1-2 B", { resetLater: true })
        .state.reports.map((report) => report.isVoid),
    ).toEqual([false, true, false]);
  });

  test("an adjustment that changes who qualifies refills the bracket", () => {
    const cup = drawGroups(["AB", "CD"], { advancePerGroup: 1 }).play("A 1-0 B, C 1-0 D");
    cup.run("addAdjustment", {
      teamId: cup.getTeamId("A"),
      points: -4,
      reason: "Ineligible player",
    });
    expect(cup.formatBracketRound()).toBe("C-B");
  });

  test("one that only swaps the finalists' seeds leaves the final alone", () => {
    const cup = drawGroups(["AB", "CD"], { advancePerGroup: 1 }).play("A 2-0 B, C 1-0 D, A 1-0 C");
    expect(cup.play("C 5-0 D").state.championship.championTeamId).toBe(cup.getTeamId("A"));
  });

  test("after any run of reports and corrections, the state equals what the final results alone give", () => {
    const createCup = () =>
      drawGroups(["ABC", "DE", "FG"], {
        advancePerGroup: 1,
        bestNextPlaced: 2,
        thirdPlace: true,
      });
    const summarizeCup = ({ state }: TestChampionship) => ({
      standings: computeStandings(state),
      champion: state.championship.championTeamId,
      matches: state.matches.map(
        (match) =>
          new Set(
            SIDES.map((side) =>
              [
                getTeamId(match, side),
                getSideScore(match, side),
                getShootoutScore(match, side),
              ].join(),
            ),
          ),
      ),
    });
    const step = fc.record({
      matchIndex: fc.nat(),
      homeScore: fc.nat(2),
      awayScore: fc.nat(2),
      isRuling: fc.nat(3).map(Boolean),
    });

    fc.assert(
      fc.property(fc.array(fc.noBias(step), { minLength: 40, maxLength: 80 }), (steps) => {
        const cup = createCup();
        for (const { matchIndex, isRuling, ...score } of steps) {
          const playable = cup.state.matches.filter((match) => listTeamIds(match).length === 2);
          const match = playable[matchIndex % playable.length];
          const result = {
            ...score,
            resetLater: true,
            ...(match.stage !== "group" &&
              score.homeScore === score.awayScore && { penaltiesHome: 3, penaltiesAway: 4 }),
          };
          if (isRuling || match.status !== "scheduled") cup.submit(match, result);
          else
            cup.submit(
              match,
              { ...result, kind: "report" },
              `captain ${cup.getTeamName(match.homeTeamId)}`,
            );
        }

        const replay = createCup();
        cup.state.matches.forEach((match, index) => {
          if (match.status !== "validated") return;
          // A played match keeps its home side when a correction swaps its teams' seeds.
          const [home, away] = listTeamIds(replay.state.matches[index]).map((teamId) =>
            findTeamSide(match, teamId)!,
          );
          replay.submit(match, {
            homeScore: getSideScore(match, home),
            awayScore: getSideScore(match, away),
            penaltiesHome: getShootoutScore(match, home),
            penaltiesAway: getShootoutScore(match, away),
          });
        });
        expect(summarizeCup(cup)).toEqual(summarizeCup(replay));
      }),
      { numRuns: 50 },
    );
  });
});
