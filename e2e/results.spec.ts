import { submitResult } from "../dev/scenarios/championships";
import {
  expectText,
  fillScore,
  findAll,
  findField,
  pressButton,
  pressInSheet,
  selectOption,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { createDerby } from "./support/scenarios";

test("acceptance 3: a 2–0 win gives three points and +2", async ({ openApp, server, owner }) => {
  const { matchPath } = await createDerby(server, owner);
  const page = await openApp(matchPath, owner);
  await pressButton(page, "Enter the result as organizer");
  await fillScore(page, 2, 0);
  await pressButton(page, "Validate · 2–0");
  await expectText(page, "Validated");

  await pressButton(page, "Back");

  await expect(findAll(page, "table-row").first()).toHaveAccessibleName("1 Lions 1 +2 3");
});

test("acceptance 4: a confirmed report is validated and reaches an open table", async ({
  openApp,
  server,
  owner,
}) => {
  const { path, matchPath, homeCaptain, awayCaptain } = await createDerby(server, owner);
  const visitorPage = await openApp(path);
  const homePage = await openApp(matchPath, homeCaptain);
  await pressButton(homePage, "Report result");
  await fillScore(homePage, 1, 1);
  await pressButton(homePage, "Send result · 1–1");
  await expectText(homePage, "Awaiting confirmation");

  const awayPage = await openApp("/", awayCaptain);
  await pressButton(awayPage, /^Confirm a result/);
  await pressButton(awayPage, "Confirm 1–1");

  await expectText(awayPage, "Validated");
  await expect(findAll(visitorPage, "points")).toHaveText(["1", "1"]);
});

test("acceptance 5: a dispute notifies the organizer and keeps both versions", async ({
  openApp,
  server,
  owner,
}) => {
  const { match, matchPath, homeCaptain, awayCaptain } = await createDerby(server, owner);
  await submitResult(homeCaptain, match, { kind: "report", homeScore: 1, awayScore: 1 });
  const awayPage = await openApp(matchPath, awayCaptain);
  await pressButton(awayPage, "Dispute");
  await fillScore(awayPage, 0, 1);
  await pressButton(awayPage, "Send my version · 0–1");
  await expectText(findAll(awayPage, "scoreboard"), "Disputed");

  const ownerPage = await openApp("/", owner);
  await pressButton(ownerPage, "Notifications, 1 unread");
  await pressButton(ownerPage, /^Result disputed: Lions × Tigers/);

  await expect(findAll(ownerPage, "history-entry")).toContainText([
    /Hugo Home reported.*1–1/,
    /Alice Away disputed.*0–1/,
  ]);
});

test("acceptance 6: the organizer's ruling settles a dispute", async ({
  openApp,
  server,
  owner,
}) => {
  const { match, path, homeCaptain, awayCaptain } = await createDerby(server, owner);
  const reported = await submitResult(homeCaptain, match, {
    kind: "report",
    homeScore: 1,
    awayScore: 1,
  });
  await submitResult(awayCaptain, reported, { kind: "dispute", homeScore: 0, awayScore: 1 });
  const page = await openApp(`${path}/admin`, owner);
  await findAll(page, "match-card").click();
  await expect(findAll(page, "difference")).toHaveText(["1–1", "0–1"]);

  await pressButton(page, "Arbitrate");
  await pressButton(page, "Use this: Tigers");
  await pressButton(page, "Validate · 0–1");

  await expect(findAll(page, "scoreboard")).toContainText(/Validated.*0–1/);
  await expect(findAll(page, "history-entry").last()).toContainText(/Olivia Organizer ruled.*0–1/);
});

test("acceptance 11: a level knockout report needs a shootout", async ({
  openApp,
  server,
  owner,
}) => {
  const { match, matchPath, homeCaptain } = await createDerby(server, owner, {
    format: "knockout",
  });
  const page = await openApp(`${matchPath}/report`, homeCaptain);
  await fillScore(page, 2, 2);

  await pressButton(page, "Send result · 2–2");

  await expectText(page, "Enter penalty shootout result");
  expect((await owner.getMatch({ matchId: match.id })).status).toBe("scheduled");
});

test("the second of two simultaneous reporters keeps their form and can dispute", async ({
  openApp,
  server,
  owner,
}) => {
  const { match, matchPath, homeCaptain, awayCaptain } = await createDerby(server, owner);
  const page = await openApp(`${matchPath}/report`, awayCaptain);
  await fillScore(page, 0, 3);

  await submitResult(homeCaptain, match, { kind: "report", homeScore: 1, awayScore: 3 });
  await expectText(page, "Confirm 1–3");
  await pressButton(page, "Dispute with my version");
  await pressButton(page, "Send my version · 0–3");

  await expectText(findAll(page, "scoreboard"), "Disputed");
});

test("a summary entered by tapping players feeds the timeline and the player page", async ({
  openApp,
  server,
  owner,
}) => {
  const { matchPath } = await createDerby(server, owner);
  const page = await openApp(`${matchPath}/report?mode=ruling`, owner);
  await pressButton(page, "Goal: Leo");
  await pressButton(page, "Leo Lions");
  await findField(page, "Minute (optional)").fill("12");
  await selectOption(page, "Lia");
  await pressInSheet(page, "Done");
  await selectOption(page, "Tigers");
  await pressButton(page, "Add player");
  await findField(page, "Player's name").fill("Late Arrival");
  await pressInSheet(page, "Save");
  await pressButton(page, "Yellow card: Late Arrival");

  await pressButton(page, "Validate · 1–0");

  await expect(findAll(page, "timeline")).toContainText(
    /LeoAssist: Lia.*12′Late ArrivalYellow card/,
  );
  await pressButton(page, /^Leo/);
  await expectText(page, "Round 1 · Goals: 1");
});

test("a summary that disagrees with the score is flagged before sending", async ({
  openApp,
  server,
  owner,
}) => {
  const { matchPath, homeCaptain } = await createDerby(server, owner);
  const page = await openApp(`${matchPath}/report`, homeCaptain);
  await fillScore(page, 3, 0);

  await pressButton(page, "Goal: Leo");

  await expectText(page, "Lions: the summary adds up to 1, but the score is 3.");
});

test("the confirming captain can add their own scorers", async ({ openApp, server, owner }) => {
  const { match, matchPath, homeCaptain, awayCaptain } = await createDerby(server, owner);
  await submitResult(homeCaptain, match, { kind: "report", homeScore: 0, awayScore: 1 });
  const page = await openApp(matchPath, awayCaptain);

  await pressButton(page, "Confirm and add our scorers");
  await pressButton(page, "Goal: Tom");
  await pressButton(page, "Confirm · 0–1");

  await expectText(findAll(page, "timeline"), "Tom");
});

test("basketball points add up per player", async ({ openApp, server, owner }) => {
  const { matchPath } = await createDerby(server, owner, { modality: "basketball" });
  const page = await openApp(`${matchPath}/report?mode=ruling`, owner);

  for (const name of ["3 points: Leo", "2 points: Leo", "1 point: Lia"])
    await pressButton(page, name);
  await pressButton(page, "Validate · 6–0");

  await expectText(findAll(page, "timeline"), "Leo (5)");
});

test("a late Saturday match in São Paulo shows as Saturday on a phone in Tokyo", async ({
  openApp,
  server,
  owner,
}) => {
  const { match, matchPath } = await createDerby(server, owner);
  const page = await openApp(matchPath, owner);
  await pressButton(page, "Edit date and venue");
  await findField(page, "Date").fill("2027-03-13");
  await findField(page, "Time").fill("22:00");
  await findField(page, "Venue").fill("Court 1");

  await pressInSheet(page, "Save");

  await expectText(page, "Sat, Mar 13 · 22:00 · Court 1");
  expect((await owner.getMatch({ matchId: match.id })).scheduledAt).toBe(
    "2027-03-14T01:00:00.000Z",
  );
});

test("a date set by hand warns of a clash", async ({ openApp, server, owner }) => {
  const { matches, matchPath } = await createDerby(server, owner);
  await owner.updateMatch({ matchId: matches[1].id, scheduledAt: "2027-03-13T10:00:00-03:00" });
  const page = await openApp(matchPath, owner);
  await pressButton(page, "Edit date and venue");

  await findField(page, "Date").fill("2027-03-13");
  await findField(page, "Time").fill("10:30");

  await expectText(page, "One of these teams is playing at that time: Tigers × Lions.");
});
