import type { Page } from "@playwright/test";
import { submitResult } from "../dev/scenarios/championships";
import {
  expectText,
  fillScore,
  findAll,
  findButton,
  findField,
  findText,
  openTab,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { createDerby } from "./support/scenarios";

const SERVER_CALLS = /\/(api\/|healthz)/;

function waitUntilStored(page: Page) {
  return page.waitForFunction(() =>
    ["listMatches", "listPlayers", "getStats"].every((name) =>
      Object.keys(localStorage).some((key) => key.includes(name)),
    ),
  );
}

test("acceptance 12: a championship viewed before opens offline, with the banner", async ({
  openApp,
  server,
  owner,
}) => {
  const { match } = await createDerby(server, owner, { name: "Pitch-side Cup" });
  await submitResult(owner, match, { homeScore: 2, awayScore: 0 });
  const page = await openApp("/", owner);
  await pressButton(page, /^Pitch-side Cup/);
  await waitUntilStored(page);
  await page.goto("/");
  await expectText(page, "Pitch-side Cup");

  await page.context().setOffline(true);
  await pressButton(page, /^Pitch-side Cup/);

  await expect(findAll(page, "points")).toHaveText(["3", "0"]);
  await expectText(page, /offline/i);
  await expectText(page, "Showing data saved");
  await openTab(page, "Board");
  await expect(findButton(page, "New announcement Needs a connection")).toBeDisabled();
});

test("a report drafted while the server is unreachable survives a restart and is sent later", async ({
  openApp,
  server,
  owner,
}) => {
  const { path, matchPath, homeCaptain } = await createDerby(server, owner);
  const page = await openApp(path, homeCaptain);
  await waitUntilStored(page);
  await page.route(SERVER_CALLS, (route) => route.abort());
  await page.goto(matchPath);
  await expectText(page, "can't reach the server");
  await pressButton(page, "Report result");
  await pressButton(page, "Goal: Leo");
  await page.reload();
  await expectText(page, "Not sent yet.");

  await page.unroute(SERVER_CALLS);
  await pressButton(page, "Send result · 1–0");

  await expectText(page, "Received. The other captain");
  await expect(findText(page, "Not sent yet.")).toBeHidden();
});

test("an open table catches up after the connection returns", async ({
  openApp,
  server,
  owner,
}) => {
  const { path, match } = await createDerby(server, owner);
  const page = await openApp(path);
  await page.context().setOffline(true);
  await submitResult(owner, match, { homeScore: 1, awayScore: 1 });

  await page.context().setOffline(false);

  await expect(findAll(page, "points")).toHaveText(["1", "1"]);
});

test("a retry after a lost answer creates nothing twice", async ({ openApp, server, owner }) => {
  const { championshipId, path } = await createDerby(server, owner);
  const page = await openApp(`${path}/admin/announcement`, owner);
  await findField(page, "Title").fill("Once");
  await findField(page, "Text").fill("Only once");
  await page.route("**/announcements", (route) => route.fetch().then(() => route.abort()));
  await pressButton(page, "Post");
  await findButton(page, "Retry").waitFor();
  await page.unrouteAll({ behavior: "wait" });

  await findButton(page, "Retry").dblclick();

  await expect(page.getByRole("tab", { name: "Board" })).toBeVisible();
  expect((await owner.listAnnouncements({ championshipId })).items).toHaveLength(1);
});

test("a call with no answer offers Retry after 15 seconds", async ({ openApp, server, owner }) => {
  const { matchPath, homeCaptain } = await createDerby(server, owner);
  const page = await openApp(`${matchPath}/report`, homeCaptain);
  await fillScore(page, 1, 0);
  await page.route("**/reports", () => {});

  await pressButton(page, "Send result · 1–0");

  await expectText(page, "Sending…");
  await expect(findButton(page, "Retry")).toBeVisible({ timeout: 30_000 });
});

test("a crashed screen offers a way back", async ({ openApp, server, owner }) => {
  await createDerby(server, owner, { name: "Fragile Cup" });
  const page = await openApp("/", owner);
  await page.route("**/standings", (route) => route.fulfill({ json: {} }));
  await pressButton(page, /^Fragile Cup/);
  await expectText(page, "This screen stopped working");

  await pressButton(page, "Back");

  await expectText(page, "My championships");
});
