import { readdirSync, readFileSync } from "node:fs";
import sharp from "sharp";
import { createRunningChampionship } from "../dev/scenarios/championships";
import { expect, test } from "./support/fixtures";

test.use({ javaScriptEnabled: false });

const MARKUP_NAME = `<b>"Tom" & $& Jerry</b>`;

test("the first HTML holds the table and a link preview, with names as text", async ({
  page,
  server,
  owner,
}) => {
  const { championshipId } = await createRunningChampionship(owner, {
    name: MARKUP_NAME,
    registration: "open",
    teams: [MARKUP_NAME, "Tigers"],
  });

  const response = await page.goto(`${server.baseUrl}/championship/${championshipId}`);

  await expect(page.getByRole("cell", { name: MARKUP_NAME })).toBeVisible();
  await expect(page.locator("[property='og:title']")).toHaveAttribute("content", MARKUP_NAME);
  expect(response!.headers()["x-robots-tag"]).toBeUndefined();
});

test("the preview image is 1200×630", async ({ request, server, owner }, testInfo) => {
  const { championshipId } = await createRunningChampionship(owner, {
    name: MARKUP_NAME,
    teams: ["Lions", "Tigers"],
  });

  const image = await (
    await request.get(`${server.baseUrl}/championship/${championshipId}/preview.png`)
  ).body();

  expect(await sharp(image).toFile(testInfo.outputPath("preview.png"))).toMatchObject({
    width: 1200,
    height: 630,
  });
});

test("an invite-only championship is not indexed", async ({ request, server, owner }) => {
  const { championshipId } = await createRunningChampionship(owner, { teams: ["Lions", "Tigers"] });

  expect(
    (await request.get(`${server.baseUrl}/championship/${championshipId}`)).headers()[
      "x-robots-tag"
    ],
  ).toBe("noindex");
});

test("a members-only championship has no preview", async ({ request, server, owner }) => {
  const { championshipId } = await createRunningChampionship(owner, {
    name: "Hidden Cup",
    membersOnly: true,
    teams: ["Lions", "Tigers"],
  });
  const url = `${server.baseUrl}/championship/${championshipId}`;

  expect(await (await request.get(url)).text()).not.toMatch(/Hidden Cup|Lions/);
  expect((await request.get(`${url}/preview.png`)).status()).toBe(404);
});

test("the production builds hold no stand-in or test login", () => {
  const scripts = ["dist", "server/dist"].flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: "utf8" })
      .filter((file) => file.endsWith(".js"))
      .map((file) => `${directory}/${file}`),
  );

  expect(
    scripts.filter((file) =>
      /copaviva\.test|Demo code|localPurchaseVerifier|R\$ 19,90/.test(readFileSync(file, "utf8")),
    ),
  ).toEqual([]);
});
