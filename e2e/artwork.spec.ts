import path from "node:path";
import { Router, static as serveStatic } from "express";
import sharp from "sharp";
import { startLocalServer } from "../dev/harness/localServer";
import { createRunningChampionship, submitResult } from "../dev/scenarios/championships";
import {
  downloadFile,
  expectText,
  findAll,
  findButton,
  openTab,
  pressButton,
  selectOption,
} from "./support/actions";
import { expect, test as productionTest } from "./support/fixtures";
import { createDerby } from "./support/scenarios";

const DEV_BUILD_DIRECTORY = path.join(__dirname, "../dev/dist");

/** Buying needs the billing stand-ins, so these tests use the development entry point's web build. */
const test = productionTest.extend({
  server: [
    async ({}, provide) => {
      const pageHandler = Router().use(serveStatic(DEV_BUILD_DIRECTORY), (_request, response) =>
        response.sendFile("index.html", { root: DEV_BUILD_DIRECTORY }),
      );
      const server = await startLocalServer({}, { pageHandler });
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
});

async function countBrightPixels(png: Buffer, region: sharp.Region) {
  const pixels = await sharp(png).extract(region).removeAlpha().greyscale().raw().toBuffer();
  return pixels.filter((brightness) => brightness > 200).length;
}

test("acceptance 9: the watermark leaves the image once the plan is bought", async ({
  openApp,
  server,
  owner,
}) => {
  const footerRegion = { left: 300, top: 1222, width: 480, height: 80 };
  const tableRegion = { left: 0, top: 200, width: 1080, height: 1000 };
  const derby = await createDerby(server, owner);
  await submitResult(owner, derby.match, { homeScore: 2, awayScore: 0 });
  const page = await openApp(derby.path, owner);
  await pressButton(page, "Create artwork");
  const freeImage = await downloadFile(page, "Download image");

  await pressButton(page, "See Copaviva Pro");
  await pressButton(page, "Subscribe");
  await findButton(page, "Download image").waitFor();
  await expect(findButton(page, "See Copaviva Pro")).toBeHidden();
  const paidImage = await downloadFile(page, "Download image");

  expect(await countBrightPixels(freeImage, footerRegion)).toBeGreaterThan(500);
  expect(await countBrightPixels(paidImage, footerRegion)).toBe(0);
  expect(await countBrightPixels(paidImage, tableRegion)).toBeGreaterThan(500);
});

test("feed and story images have their exact sizes on a 2.75× screen", async ({
  openApp,
  server,
  owner,
}) => {
  const derby = await createDerby(server, owner);
  const page = await openApp(`${derby.path}/artwork`, owner, { deviceScaleFactor: 2.75 });

  const feedImage = await downloadFile(page, "Download image");
  await selectOption(page, "Story 9:16");
  const storyImage = await downloadFile(page, "Download image");

  expect(await sharp(feedImage).metadata()).toMatchObject({
    format: "png",
    width: 1080,
    height: 1350,
  });
  expect(await sharp(storyImage).metadata()).toMatchObject({
    format: "png",
    width: 1080,
    height: 1920,
  });
});

test("no text overflows its box in a large championship with long names", async ({
  openApp,
  owner,
}) => {
  const teams = Array.from(
    { length: 32 },
    (_, index) => `Associação Desportiva Wanderers ${index}`,
  );
  const { championshipId, matches } = await createRunningChampionship(owner, {
    name: "Campeonato Municipal ".repeat(3),
    format: "groups_knockout",
    groupCount: 16,
    advancePerGroup: 2,
    teams,
  });
  for (const match of matches.slice(0, 16))
    await submitResult(owner, match, { homeScore: 112, awayScore: 108 });
  const page = await openApp(`/championship/${championshipId}/artwork`);
  await page.evaluate(() => document.fonts.ready);

  for (const template of ["Match", "Table", "Round", "Bracket"]) {
    await openTab(page, template);
    const overflowingTexts = await findAll(page, "artwork")
      .locator("[dir=auto]")
      .evaluateAll((texts: HTMLElement[]) =>
        texts
          .filter((text) => text.offsetHeight > text.parentElement!.offsetHeight + 1)
          .map((text) => text.textContent),
      );
    expect(overflowingTexts).toEqual([]);
  }
});

test("a template with nothing to show says why", async ({ openApp, server, owner }) => {
  const derby = await createDerby(server, owner);

  const page = await openApp(`${derby.path}/artwork?template=scorers`);

  await expectText(page, "No validated result names a scorer yet.");
});
