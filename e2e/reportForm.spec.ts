import { submitResult } from "../dev/scenarios/championships";
import { expectText, fillScore, findButton, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { createDerby } from "./support/scenarios";

test("a report that arrives while typing is offered with its shootout", async ({
  openApp,
  server,
  owner,
}) => {
  const { match, matchPath, homeCaptain, awayCaptain } = await createDerby(server, owner, {
    format: "knockout",
  });
  const page = await openApp(`${matchPath}/report`, awayCaptain);
  await fillScore(page, 2, 2);

  await submitResult(homeCaptain, match, {
    kind: "report",
    homeScore: 2,
    awayScore: 2,
    penaltiesHome: 5,
    penaltiesAway: 3,
  });

  await expect(findButton(page, /^Confirm 2–2 \(.+ 5–3\)$/)).toBeVisible();
});

test("set scores fill in the match score", async ({ openApp, server, owner }) => {
  const { matchPath, homeCaptain } = await createDerby(server, owner, { modality: "volleyball" });
  const page = await openApp(`${matchPath}/report`, homeCaptain);

  await pressButton(page, /^Add .*set/);
  await fillScore(page, 25, 20, "Set 1");

  await expectText(page, "Send result · 1–0");
});

test("the version that a ruling uses is marked", async ({ openApp, server, owner }) => {
  const { match, matchPath, homeCaptain, awayCaptain } = await createDerby(server, owner);
  const reported = await submitResult(homeCaptain, match, {
    kind: "report",
    homeScore: 1,
    awayScore: 0,
  });
  await submitResult(awayCaptain, reported, { kind: "dispute", homeScore: 1, awayScore: 3 });
  const page = await openApp(`${matchPath}/report?mode=ruling`, owner);

  await pressButton(page, /^Use.*: Lions$/);

  await expect(findButton(page, /^Use.*: Lions$/)).toContainText("In use");
  await expect(findButton(page, /^Use.*: Tigers$/)).not.toContainText("In use");
});
