import { drawKnockout, OWNER } from "../../__tests__/TestChampionship";
import { resolveReminder } from "../../notifications";

const SCORE = { homeScore: 2, awayScore: 1 };

/** Applies steps such as "A report, B confirm" to a match in which A is at home. */
function runSteps(steps: string) {
  const cup = drawKnockout("AB");
  const match = cup.getMatch("A B");
  const outcomes = steps.split(", ").map((step) => {
    const [actor, kind] = step.split(" ");
    return cup.submit(match, { ...SCORE, kind }, actor === OWNER ? OWNER : `captain ${actor}`);
  });
  return { cup, match, ...outcomes.at(-1)! };
}

test.each([
  ["A report", "reported"],
  ["B report, B report", "reported"],
  ["A report, B confirm", "validated"],
  ["A report, B dispute", "disputed"],
  ["A report, B dispute, A report, B dispute", "disputed"],
  ["A report, B dispute, owner ruling", "validated"],
  ["owner ruling, owner ruling", "validated"],
])("%s ends as %s", (steps, expectedStatus) => {
  expect(runSteps(steps).output.status).toBe(expectedStatus);
});

test.each([
  ["B confirm", "nothing_to_answer"],
  ["A report, A confirm", "nothing_to_answer"],
  ["A report, A dispute", "nothing_to_answer"],
  ["A report, B report", "report_awaits_answer"],
  ["A report, B dispute, A confirm", "ruling_required"],
  ["A report, B confirm, B dispute", "ruling_required"],
  ["A ruling", "forbidden"],
  ["owner report", "forbidden"],
  ["C report", "forbidden"],
])("%s is refused with %s", (steps, code) => {
  expect(() => runSteps(steps)).toThrow(code);
});

test("a confirmation of a replaced report is stale", () => {
  const { cup, match, output } = runSteps("A report, A report");
  expect(() =>
    cup.submit(match, { ...SCORE, kind: "confirm", revision: output.revision - 1 }, "captain B"),
  ).toThrow("stale_revision");
});

test("a repeated id adds nothing, even with an old revision", () => {
  const { cup, match, output, state } = runSteps("A report");
  expect(
    cup.submit(
      match,
      { ...SCORE, kind: "report", id: output.reports[0].id, revision: 0 },
      "captain A",
    ).state,
  ).toBe(state);
});

test("a pending report blocks a change to a sport that is scored differently", () => {
  expect(() => runSteps("A report").cup.run("updateChampionship", { modality: "truco" })).toThrow(
    "modality_has_reports",
  );
});

test("an organizer's ruling on their own team's match is marked", () => {
  const cup = drawKnockout("AB");
  cup.run("redeemLink", {
    linkId: cup.run("createCaptainLink", { teamId: cup.getTeamId("A") }).output.id,
  });
  expect(cup.play("A 1-0 B").state.reports[0].isOwnTeamRuling).toBe(true);
});

test.each([
  ["A report", { recipientIds: ["captain B"], assigneeIds: ["captain B"] }],
  ["A report, B dispute", { recipientIds: ["captain A", OWNER], assigneeIds: [OWNER] }],
  ["A report, B confirm", { recipientIds: [OWNER, "captain A"], assigneeIds: [] }],
])("%s notifies the others and not the actor", (steps, expectedAudience) => {
  expect(runSteps(steps).notifications).toMatchObject([expectedAudience]);
});

describe("reminders", () => {
  const benefits = { isPro: false, isVerified: false };

  test("reach the opponent after 24 hours and staff after 48", () => {
    const { state, reminders } = runSteps("A report");
    expect(
      reminders.map((reminder) => [
        reminder.delayHours,
        resolveReminder(state, benefits, reminder)[0].recipientIds,
      ]),
    ).toEqual([
      [24, ["captain B"]],
      [48, [OWNER]],
    ]);
  });

  test("lapse once the report is answered", () => {
    const { cup, match, reminders } = runSteps("A report");
    cup.submit(match, { ...SCORE, kind: "dispute" }, "captain B");
    expect(resolveReminder(cup.state, benefits, reminders[0])).toEqual([]);
  });
});
