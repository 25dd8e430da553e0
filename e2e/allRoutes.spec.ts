import { readdirSync } from "node:fs";
import { AxeBuilder } from "@axe-core/playwright";
import { createJpeg, toUpload } from "../dev/harness/images";
import { createAccount } from "../dev/scenarios/accounts";
import { seedDemoData } from "../dev/scenarios/demoData";
import { expect, test, type Server } from "./support/fixtures";

const ROUTE_PATTERNS = readdirSync("app", { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
  .map((file) => `/${file.replace(/\(tabs\)\/|\.tsx$/g, "").replace(/\/?index$/, "")}`)
  .sort();

const SIGNED_OUT_PATHS = ["/intro", "/sign-in"];

async function preparePaths(server: Server) {
  const createEmail = () => `${crypto.randomUUID()}@copaviva.test`;
  const organizer = await seedDemoData(server, {
    organizer: createEmail(),
    firstCaptain: createEmail(),
    secondCaptain: createEmail(),
  });
  const [league, cup, knockout] = (await organizer.listMyChampionships({})).items;
  const championshipId = league.id;
  const match = (await organizer.listMatches({ championshipId })).items.find(
    ({ status }) => status === "disputed",
  )!;
  const draft = await organizer.copyChampionship({
    championshipId: cup.id,
    name: "Copa Paulistana 2028",
  });
  const [truco] = (await organizer.searchChampionships({ query: "truco" })).items;
  await organizer.publishChampionship({ championshipId: draft.id });
  await (
    await createAccount(server, "Carla Captain")
  ).registerTeam({ championshipId: draft.id, name: "Sociedade Esportiva Jabaquara" });
  const params: Record<string, string> = {
    championshipId,
    matchId: match.id,
    teamId: match.homeTeamId!,
    organizerId: organizer.user.id,
    inviteCode: draft.inviteCode!,
    playerId: (await organizer.getStats({ championshipId })).topScorers[0].playerId,
    photoId: (await organizer.uploadPhoto({ championshipId, file: toUpload(await createJpeg()) }))
      .id,
    linkId: (await organizer.createCaptainLink({ teamId: match.homeTeamId! })).id,
  };
  const extraStates = [
    ...["schedule", "stats", "board", "gallery"].map(
      (tab) => `/championship/${championshipId}?tab=${tab}`,
    ),
    `/championship/${championshipId}/match/${match.id}/report?mode=ruling`,
    `/championship/${cup.id}`,
    `/championship/${cup.id}?tab=bracket`,
    `/championship/${knockout.id}`,
    `/championship/${truco.id}`,
    `/championship/${truco.id}/register`,
    ...["admin", "admin/teams", "admin/draw"].map((page) => `/championship/${draft.id}/${page}`),
  ];
  return {
    organizer,
    paths: [
      ...ROUTE_PATTERNS.map((pattern) => pattern.replace(/\[(\w+)\]/g, (_, name) => params[name])),
      ...extraStates,
    ],
  };
}

for (const { locale, width } of [
  { locale: "pt-BR", width: 360 },
  { locale: "en-US", width: 1100 },
]) {
  test(`every route is accessible, error-free and self-contained in ${locale} at ${width} px`, async ({
    openApp,
    server,
  }, testInfo) => {
    test.setTimeout(420_000);
    const { organizer, paths } = await preparePaths(server);
    const options = {
      locale,
      viewport: { width, height: 780 },
      permissions: ["geolocation"],
      geolocation: { latitude: -23.56, longitude: -46.65 },
    };
    const visitorPage = await openApp("/credits", undefined, options);
    const organizerPage = await openApp("/credits", organizer, options);
    const problems: string[] = [];
    for (const page of [visitorPage, organizerPage]) {
      page.on(
        "console",
        (message) =>
          message.type() === "error" && problems.push(`${page.url()}: ${message.text()}`),
      );
      page.on("pageerror", (error) => problems.push(`${page.url()}: ${error.message}`));
      page.on(
        "request",
        (request) =>
          !request.url().startsWith(server.baseUrl) &&
          /^http/.test(request.url()) &&
          problems.push(`${page.url()}: requested ${request.url()}`),
      );
    }

    for (const [index, path] of paths.entries()) {
      const page = SIGNED_OUT_PATHS.includes(path) ? visitorPage : organizerPage;
      await page.goto(path);
      await page.locator("#preview").waitFor({ state: "detached" });
      await page.getByRole("heading").first().waitFor();
      await expect(page.getByRole("progressbar", { name: /…$/ })).toHaveCount(0);

      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      for (const { id, impact, nodes } of violations) {
        if (impact === "serious" || impact === "critical")
          problems.push(`${path}: ${id} in ${nodes[0].html}`);
      }
      if (await page.evaluate(() => document.body.scrollWidth > window.innerWidth))
        problems.push(`${path}: overflows sideways`);
      await page.screenshot({ path: testInfo.outputPath(`${String(index).padStart(2, "0")}.png`) });
    }

    expect(problems).toEqual([]);
  });
}
