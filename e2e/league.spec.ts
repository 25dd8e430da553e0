import type { Page } from "@playwright/test";
import { createRunningChampionship, submitResult } from "../dev/scenarios/championships";
import {
  expectText,
  fillBasics,
  findAll,
  findField,
  openTab,
  pressButton,
  pressInSheet,
  publishWithTeams,
  signInAsNewUser,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

const TEAM_NAMES = ["Alpha", "Bravo", "Charlie", "Delta", "Echo"];
const TEAM_PATTERN = new RegExp(TEAM_NAMES.join("|"), "g");

/** Pages through the Schedule tab. */
async function readRounds(page: Page) {
  const rounds = [];
  for (let roundNumber = 1; ; roundNumber += 1) {
    await expectText(page, new RegExp(`^Round ${roundNumber}$`));
    const cardTexts = await findAll(page, "match-card").allTextContents();
    const byeText = await page.getByRole("button", { name: /Bye$/ }).textContent();
    rounds.push({
      pairings: cardTexts.map((text) => text.match(TEAM_PATTERN)!),
      bye: byeText!.match(TEAM_PATTERN)![0],
    });
    const nextButton = page.getByRole("button", { name: "Next round" });
    if (await nextButton.isDisabled()) return rounds;
    await nextButton.click();
  }
}

test("acceptance 1: a new user's five-team league has five rounds and one bye each", async ({
  openApp,
  server,
}) => {
  const page = await openApp("/");
  await pressButton(page, "Skip");
  await signInAsNewUser(page, server, "Nina New");
  await expectText(page, "Create your first championship");
  await pressButton(page, "Create championship");
  await fillBasics(page, "Office League");
  await pressButton(page, "Review");
  await pressButton(page, "Create championship");
  await publishWithTeams(page, TEAM_NAMES.join("\n"));
  await pressButton(page, "See the matches");

  const rounds = await readRounds(page);

  expect(rounds.map(({ bye }) => bye).sort()).toEqual(TEAM_NAMES);
  expect(rounds.flatMap(({ pairings }) => pairings.flat()).sort()).toEqual(
    TEAM_NAMES.flatMap((name) => [name, name, name, name]),
  );
});

test("acceptance 2: home-and-away gives ten rounds with venues swapped", async ({
  openApp,
  owner,
}) => {
  const { championshipId } = await createRunningChampionship(owner, { teams: TEAM_NAMES });
  const page = await openApp(`/championship/${championshipId}/admin`, owner);
  await pressButton(page, "Settings");
  await openTab(page, "Format");
  await page.getByRole("switch", { name: "Home and away" }).click();
  await pressButton(page, "Save");
  await expectText(page, "all dates and venues");
  await pressInSheet(page, "Redraw fixtures");
  await pressButton(page, "See the matches");

  const rounds = await readRounds(page);

  expect(rounds).toHaveLength(10);
  expect(new Set(rounds.flatMap(({ pairings }) => pairings.map(String))).size).toBe(20);
});

test("acceptance 7: the head-to-head winner ranks above a better goal difference", async ({
  openApp,
  owner,
}) => {
  const { championshipId, teams, matches } = await createRunningChampionship(owner, {
    teams: TEAM_NAMES.slice(0, 3),
    tieBreakers: ["head_to_head", "goal_diff"],
  });
  const [alpha, bravo, charlie] = teams;
  for (const [winner, loser, margin] of [
    [alpha, bravo, 1],
    [bravo, charlie, 9],
  ] as const) {
    const match = matches.find(({ homeTeamId, awayTeamId }) =>
      [homeTeamId, awayTeamId].every((id) => id === winner.id || id === loser.id),
    )!;
    await submitResult(
      owner,
      match,
      match.homeTeamId === winner.id
        ? { homeScore: margin, awayScore: 0 }
        : { homeScore: 0, awayScore: margin },
    );
  }

  const page = await openApp(`/championship/${championshipId}`);

  await expect(findAll(page, "team-name")).toHaveText(["Alpha", "Bravo", "Charlie"]);
  await expect(findAll(page, "table-row").nth(1)).toContainText("Behind on head-to-head");
});

test("tie-breakers can be ordered by dragging and by button", async ({ openApp, owner }) => {
  const { championshipId } = await createRunningChampionship(owner, { teams: TEAM_NAMES });
  const page = await openApp(`/championship/${championshipId}/admin/settings`, owner);
  await openTab(page, "Points");
  const handle = findAll(page, "drag-handle").first();
  await handle.hover();
  const { x, y } = (await handle.boundingBox())!;

  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(x + 20, y + 95, { steps: 20 });
  await page.mouse.up();
  await expectText(page, "1. Goal difference");
  await pressButton(page, "Move up: Head-to-head");
  await pressButton(page, "Save");

  await expectText(page, "Next step");
  expect((await owner.getChampionship({ championshipId })).tieBreakers).toEqual([
    "points",
    "goal_diff",
    "wins",
    "head_to_head",
    "goals_for",
    "draw_lot",
  ]);
});

test("the wizard names a missing field and keeps its draft through a restart", async ({
  openApp,
  owner,
}) => {
  const page = await openApp("/create", owner);
  await findField(page, "Championship name").fill("Half-made Cup");
  await pressButton(page, "Next");
  await expectText(page, "This is required.");

  await page.reload();

  await expect(findField(page, "Championship name")).toHaveValue("Half-made Cup");
});

test("a point deduction shows under the table with its reason", async ({ openApp, owner }) => {
  const { championshipId } = await createRunningChampionship(owner, { teams: TEAM_NAMES });
  const page = await openApp(`/championship/${championshipId}/admin/adjustments`, owner);
  await page.getByRole("radio", { name: "Delta" }).click();
  await findField(page, "Reason").fill("Ineligible player");
  await pressButton(page, "Save");
  await expectText(page, "Saved");

  await pressButton(page, "Back");

  await expectText(page, "Delta: -1 · Ineligible player");
  await expect(findAll(page, "points").last()).toHaveText("-1");
});
