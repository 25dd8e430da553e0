import { readdirSync } from "node:fs";
import type { UploadFile } from "@copaviva/core/contract";
import { createId } from "../../dev/createId";
import { createAccount, type Backend } from "../../dev/scenarios/accounts";
import { seedDemoData } from "../../dev/scenarios/demoData";

const ROUTE_PATTERNS = readdirSync("app", { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
  .map((file) => `/${file.replace(/\(tabs\)\/|\.tsx$/g, "").replace(/\/?index$/, "")}`)
  .sort();

export const SIGNED_OUT_PATHS = ["/intro", "/sign-in"];

/** Seeds the demo data, and returns a path for every file in app/ and for the main states besides. */
export async function prepareAppPaths(backend: Backend, file: UploadFile) {
  const createEmail = () => `${createId()}@copaviva.test`;
  const organizer = await seedDemoData(backend, {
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
    await createAccount(backend, "Carla Captain")
  ).registerTeam({ championshipId: draft.id, name: "Sociedade Esportiva Jabaquara" });
  const params: Record<string, string> = {
    championshipId,
    matchId: match.id,
    teamId: match.homeTeamId!,
    organizerId: organizer.user.id,
    inviteCode: draft.inviteCode!,
    playerId: (await organizer.getStats({ championshipId })).topScorers[0].playerId,
    photoId: (await organizer.uploadPhoto({ championshipId, file })).id,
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
