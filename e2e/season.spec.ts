import { createRunningChampionship, submitResult } from "../dev/scenarios/championships";
import {
  chooseFiles,
  chooseFromMenu,
  downloadFile,
  expectText,
  fillBasics,
  fillScore,
  findAll,
  findField,
  openTab,
  pressButton,
  pressInSheet,
  publishWithTeams,
  selectOption,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { createDerby } from "./support/scenarios";

test("a 14-team futsal season runs from a pasted list to its champion", async ({
  openApp,
  owner,
}) => {
  const page = await openApp("/create", owner);
  let championshipId = "";
  const listMatches = async () => (await owner.listMatches({ championshipId })).items;
  const openRuling = (matchId: string) =>
    page.goto(`/championship/${championshipId}/match/${matchId}/report?mode=ruling`);

  await test.step("create two groups from a WhatsApp list", async () => {
    await fillBasics(page, "Futsal Season");
    await selectOption(page, "Futsal");
    await pressButton(page, "Next");
    await selectOption(page, /^Groups \+ knockout/);
    await expectText(page, "2 groups, 4 advance: semi-finals");
    await pressButton(page, "Next");
    await page.getByRole("switch", { name: "Suspensions from cards" }).click();
    await pressButton(page, "Review");
    await pressButton(page, "Create championship");
    await publishWithTeams(
      page,
      [
        "*Times confirmados*",
        "",
        ...[..."ABCDEFGHIJKLMN"].map((letter, index) => `${index + 1}. Clube ${letter}`),
      ].join("\n"),
    );
    championshipId = page.url().split("/").at(-2)!;
  });

  await test.step("schedule two courts on Saturdays", async () => {
    await pressButton(page, "Schedule matches");
    await findField(page, "Venue 1").fill("Court 1");
    await pressButton(page, "Add a venue");
    await findField(page, "Venue 2").fill("Court 2");
    await findField(page, "Start date").fill("2027-03-01");
    await pressButton(page, "See the proposal");
    await expectText(page, "45 matches, from Sat, Mar 6 · 09:00 to Sat, May 1 · 09:00");
    await pressButton(page, "Apply schedule");
    await expectText(page, "Play the matches");
  });

  const [noShowMatch, redCardMatch] = await listMatches();

  await test.step("record a no-show", async () => {
    await openRuling(noShowMatch.id);
    await page
      .getByRole("radio", { name: /^Clube . absent$/ })
      .first()
      .click();
    await pressButton(page, "Validate");
    await expect(findAll(page, "scoreboard")).toContainText(/0–3.*Walkover/);
  });

  await test.step("withdraw the absent team", async () => {
    await findAll(page, "scoreboard").getByRole("button").first().click();
    await chooseFromMenu(page, "Withdraw team");
    await expect(findAll(page, "points")).toHaveText(["3", "3", "3", "3", "3", "3", "0"]);
    await selectOption(page, /^Void every match/);
    await expect(findAll(page, "points").first()).toHaveText("0");
    await pressButton(page, "Withdraw team");
    await pressInSheet(page, "Confirm withdrawal");
    await expect(page.getByRole("tab", { name: "Overview" })).toBeVisible();
    await expectText(page, "Withdrawn");
  });

  await test.step("a red card suspends a player for the next match played", async () => {
    await owner.addPlayer({ teamId: redCardMatch.homeTeamId!, name: "Rui Rough" });
    await openRuling(redCardMatch.id);
    await pressButton(page, "Red card: Rui Rough");
    await pressButton(page, "Validate · 0–0");
    await findAll(page, "scoreboard").getByRole("button").first().click();
    await expectText(page, "Suspended: red card");
    await findAll(page, "match-card").click();
    await expectText(page, "Nobody has reported");
    await expectText(page, "Suspended: red card");
  });

  await test.step("play the bracket", async () => {
    for (const match of await listMatches()) {
      if (match.stage === "group" && match.status === "scheduled")
        await submitResult(owner, match, { homeScore: 2, awayScore: 1 });
    }
    await page.goto(`/championship/${championshipId}?tab=bracket`);
    for (const nodeIndex of [0, 1, 2]) {
      await findAll(page, "bracket-node").nth(nodeIndex).click();
      await pressButton(page, "Enter the result as organizer");
      await fillScore(page, 5, 4, "Penalties");
      await pressButton(page, "Validate · 0–0");
      await expectText(findAll(page, "scoreboard"), "Penalties 5–4");
      await pressButton(page, "Back");
    }
  });

  await openTab(page, "Table");
  const { groups } = await owner.getStandings({ championshipId });
  await expect(findAll(page, "champion")).toContainText(groups[0].rows[0].teamName);
});

test("staff see which matches a correction resets before it is saved", async ({
  openApp,
  owner,
}) => {
  const { championshipId, matches } = await createRunningChampionship(owner, {
    format: "knockout",
    teams: ["Alpha", "Bravo", "Charlie", "Delta"],
  });
  for (const { id } of matches)
    await submitResult(owner, await owner.getMatch({ matchId: id }), {
      homeScore: 1,
      awayScore: 0,
    });
  const page = await openApp(`/championship/${championshipId}/match/${matches[0].id}`, owner);
  await pressButton(page, "Correct the result");
  await fillScore(page, 1, 2);

  await pressButton(page, "Validate · 1–2");
  await expectText(page.getByRole("dialog"), "Alpha 1–0 Bravo");
  await pressInSheet(page, "Reset and save");

  await expectText(findAll(page, "scoreboard"), "1–2");
  expect((await owner.getMatch({ matchId: matches[2].id })).status).toBe("scheduled");
});

test("staff can swap two seeds before generating", async ({ openApp, owner }) => {
  const { championshipId } = await createRunningChampionship(owner, {
    format: "knockout",
    teams: ["Alpha", "Bravo", "Charlie"],
  });
  const page = await openApp(`/championship/${championshipId}/admin/draw`, owner);
  await pressButton(page, /^1 Alpha/);
  await pressButton(page, /^3 Charlie/);
  await pressButton(page, "Generate fixtures");
  await pressInSheet(page, "Redraw fixtures");

  await pressButton(page, /^View championship/);

  await expect(findAll(page, "bracket-node").first()).toHaveAccessibleName("Charlie Bye");
});

test("a postponed round keeps its kick-off time", async ({ openApp, server, owner }) => {
  const { match, path } = await createDerby(server, owner);
  await owner.updateMatch({ matchId: match.id, scheduledAt: "2027-03-13T10:00:00-03:00" });
  const page = await openApp(`${path}?tab=schedule`, owner);

  await pressButton(page, "Postpone this round");
  await pressInSheet(page, "Save");

  await expectText(page, "Sat, Mar 20 · 10:00");
});

test("postponing one round onto the next warns of the clash", async ({
  openApp,
  server,
  owner,
}) => {
  const { matches, path } = await createDerby(server, owner);
  await owner.updateMatch({ matchId: matches[0].id, scheduledAt: "2027-03-13T10:00:00-03:00" });
  await owner.updateMatch({ matchId: matches[1].id, scheduledAt: "2027-03-20T10:00:00-03:00" });
  const page = await openApp(`${path}?tab=schedule`, owner);

  await pressButton(page, "Postpone this round");
  await page.getByRole("switch", { name: "Move later rounds too" }).click();

  await expectText(page, "two matches at once");
});

test("a roster comes from a spreadsheet's CSV, and an unusable line is named", async ({
  openApp,
  server,
  owner,
}) => {
  const { path, homeCaptain } = await createDerby(server, owner);
  const page = await openApp(path, homeCaptain);
  await pressButton(page, "My team");
  await pressButton(page, "Paste a list");
  const buffer = Buffer.from("\uFEFFNome;Número\r\nJoão;11\r\nZé;onze\r\n");

  await chooseFiles(page, () => pressButton(page, "Open a CSV file"), [
    { name: "elenco.csv", mimeType: "text/csv", buffer },
  ]);
  await expectText(page, "Line 3, “Zé;onze”");
  await pressButton(page, "Add 1 player");

  await expect(page.getByRole("button", { name: "11 João" })).toBeVisible();
});

test("the table downloads as CSV", async ({ openApp, server, owner }) => {
  const { match, path } = await createDerby(server, owner);
  await submitResult(owner, match, { homeScore: 2, awayScore: 0 });
  const page = await openApp(path);
  await chooseFromMenu(page, "Calendar and exports");

  const csv = (await downloadFile(page, "Table")).toString();

  expect(csv).toMatch(/^\uFEFFGroup,Position,Team.*\r\n,1,Lions,3,1,1,0,0,2,0,2\r\n/);
});

test("the round can be copied as text for a chat", async ({ openApp, server, owner }) => {
  const { path } = await createDerby(server, owner);
  const page = await openApp(`${path}?tab=schedule`, undefined, {
    permissions: ["clipboard-read", "clipboard-write"],
  });

  await pressButton(page, "Share as text");

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain("*Round 1*\n\nLions × Tigers\n");
});

test("the printed match sheet lists both rosters", async ({ openApp, server, owner }) => {
  const { matchPath } = await createDerby(server, owner);
  const page = await openApp(matchPath);

  await pressButton(page, "Print the match sheet");

  await expect(page.locator("#print-frame")).toHaveAttribute(
    "srcdoc",
    /Lions[^]*Luca \(GK\)[^]*Tigers[^]*Tina/,
  );
});

test("next season starts as a draft with the same teams", async ({ openApp, server, owner }) => {
  const { path } = await createDerby(server, owner, { name: "Derby 2027" });
  const page = await openApp(`${path}/admin`, owner);

  await pressButton(page, "Next season");
  await pressInSheet(page, "Create the draft");

  await expectText(page, "Derby 2028");
  await expectText(page, "Draw the fixtures");
});
