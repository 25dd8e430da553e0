import { captureDomainError } from "../../messages";
import { EMPTY_VERSION, type EventType, type MatchEvent, type ResultVersion } from "../../model";
import { mergeConfirmation } from "../mergeConfirmation";
import { validateVersion, type VersionContext } from "../validateVersion";

const rosters = {
  home: { teamName: "Home", playerIds: new Set(["h1", "h2"]) },
  away: { teamName: "Away", playerIds: new Set(["a1", "a2"]) },
};

function createEvent(
  type: EventType,
  playerId: string,
  fields: Partial<MatchEvent> = {},
): MatchEvent {
  return {
    type,
    playerId,
    side: playerId.startsWith("h") ? "home" : "away",
    assistPlayerId: null,
    minute: null,
    count: 1,
    ...fields,
  };
}

function createVersion(fields: Partial<ResultVersion> = {}): ResultVersion {
  return { ...EMPTY_VERSION, homeScore: 2, awayScore: 1, ...fields };
}

describe("validateVersion, for a 2–1 score", () => {
  const level = { awayScore: 2 };
  const sets = [
    { home: 25, away: 20 },
    { home: 20, away: 25 },
    { home: 15, away: 9 },
  ];

  test.each<[string, string | undefined, Partial<ResultVersion>, Partial<VersionContext>]>([
    ["no events", undefined, {}, {}],
    ["one side's scorers alone", undefined, { events: [createEvent("goal", "a1")] }, {}],
    [
      "a goal and an own goal",
      undefined,
      { events: [createEvent("goal", "h1"), createEvent("own_goal", "a1")] },
      {},
    ],
    [
      "an unknown scorer",
      undefined,
      { events: [createEvent("goal", "a1", { playerId: null })] },
      {},
    ],
    ["too few goals", "goals_mismatch", { events: [createEvent("goal", "h1")] }, {}],
    [
      "too many own goals",
      "goals_mismatch",
      { events: [createEvent("own_goal", "h1"), createEvent("own_goal", "h2")] },
      {},
    ],
    [
      "another team's player",
      "player_not_in_team",
      { events: [createEvent("goal", "h1", { side: "away" })] },
      {},
    ],
    ["another team's goalkeeper", "player_not_in_team", { homeGoalkeeperId: "a1" }, {}],
    [
      "an opponent's assist",
      "player_not_in_team",
      { events: [createEvent("goal", "a1", { assistPlayerId: "h1" })] },
      {},
    ],
    [
      "the scorer's own assist",
      "invalid_assist",
      { events: [createEvent("goal", "a1", { assistPlayerId: "a1" })] },
      {},
    ],
    [
      "an assisted own goal",
      "invalid_assist",
      { events: [createEvent("own_goal", "h1", { assistPlayerId: "h2" })] },
      {},
    ],
    ["a level final", "shootout_required", level, { stage: "final" }],
    [
      "a level shootout",
      "shootout_required",
      { ...level, penaltiesHome: 4, penaltiesAway: 4 },
      { stage: "final" },
    ],
    [
      "a league shootout",
      "shootout_not_allowed",
      { ...level, penaltiesHome: 4, penaltiesAway: 3 },
      {},
    ],
    [
      "a shootout after a win",
      "shootout_not_allowed",
      { penaltiesHome: 4, penaltiesAway: 3 },
      { stage: "final" },
    ],
    ["a void final", "knockout_needs_winner", { outcome: "void" }, { stage: "final" }],
    [
      "basketball points",
      undefined,
      { events: [createEvent("goal", "h1", { count: 2 })] },
      { modality: "basketball" },
    ],
    ["agreeing sets", undefined, { sets }, { modality: "volleyball" }],
    ["a missing set", "sets_mismatch", { sets: sets.slice(1) }, { modality: "volleyball" }],
    [
      "a truco goal",
      "detail_not_in_modality",
      { events: [createEvent("goal", "a1")] },
      { modality: "truco" },
    ],
  ])("%s gives %s", (_, expectedCode, fields, context) => {
    expect(
      captureDomainError(() =>
        validateVersion(createVersion(fields), {
          modality: "soccer",
          stage: "league",
          rosters,
          ...context,
        }),
      )?.code,
    ).toBe(expectedCode);
  });
});

describe("mergeConfirmation, by the away side", () => {
  const homeGoals = [createEvent("goal", "h1"), createEvent("goal", "h1")];
  const awayGoal = createEvent("goal", "a1", { assistPlayerId: "a2" });
  const confirmReport = (reported: Partial<ResultVersion>, confirmation: Partial<ResultVersion>) =>
    mergeConfirmation(createVersion(reported), createVersion(confirmation), "away");

  test.each([
    ["omitting", []],
    ["repeating", homeGoals],
  ])("adds its scorers and goalkeeper while %s the report's events", (_, repeatedEvents) => {
    expect(
      confirmReport(
        { events: homeGoals },
        { events: [...repeatedEvents, awayGoal], awayGoalkeeperId: "a2" },
      ),
    ).toMatchObject({ events: [...homeGoals, awayGoal], awayGoalkeeperId: "a2" });
  });

  test("names a scorer whom the report left unknown", () => {
    expect(
      confirmReport(
        { events: [createEvent("goal", "a1", { playerId: null, minute: 7 })] },
        { events: [awayGoal] },
      ).events,
    ).toEqual([{ ...awayGoal, minute: 7 }]);
  });

  test("shares out points that the report gave to an unknown scorer", () => {
    const unknown = createEvent("goal", "a1", { playerId: null, count: 30 });
    const named = [
      createEvent("goal", "a1", { count: 18 }),
      createEvent("goal", "a2", { count: 10 }),
    ];
    expect(confirmReport({ events: [unknown] }, { events: named }).events).toEqual([
      ...named,
      { ...unknown, count: 2 },
    ]);
  });

  test.each<[string, Partial<ResultVersion>, Partial<ResultVersion>]>([
    ["change the score", {}, { awayScore: 2 }],
    ["add the opponent's scorers", {}, { events: homeGoals }],
    ["add a card", {}, { events: [createEvent("yellow", "a1")] }],
    [
      "replace a scorer",
      { events: [createEvent("goal", "a2")] },
      { events: [createEvent("goal", "a1")] },
    ],
    ["replace a goalkeeper", { awayGoalkeeperId: "a1" }, { awayGoalkeeperId: "a2" }],
    ["name the opponent's goalkeeper", {}, { homeGoalkeeperId: "h1" }],
  ])("may not %s", (_, reported, confirmation) => {
    expect(() => confirmReport(reported, confirmation)).toThrow("confirm_differs");
  });
});
