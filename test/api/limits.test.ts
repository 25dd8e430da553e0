import { createJpeg, toUpload } from "../../dev/harness/images";
import { runQuery } from "../../dev/harness/postgres";
import { createAccount, createClient } from "../../dev/scenarios/accounts";
import {
  BASE_SETTINGS,
  createPublishedChampionship,
  createRunningChampionship,
  submitResult,
} from "../../dev/scenarios/championships";
import {
  createCaptainedChampionship,
  createNames,
  createProof,
  fetchApi,
  getStatus,
  REPORT,
  RULING,
  setUpLocalServer,
} from "../support/api";

const server = setUpLocalServer();

type Fixture = Awaited<ReturnType<typeof createCaptainedChampionship>>;

async function repeatAction(count: number, action: () => Promise<unknown>) {
  for (let index = 0; index < count; index += 1) await action();
}

const updateSettings =
  (settings: object) =>
  ({ owner, championshipId }: Fixture) =>
    owner.updateChampionship({ championshipId, ...settings });
const submitRuling =
  (fields: object) =>
  ({ owner, match }: Fixture) =>
    submitResult(owner, match, { ...RULING, ...fields });
const GOAL = { type: "goal", side: "home" };

test.each<[string, number, number, (fixture: Fixture) => Promise<unknown>]>([
  [
    "teams",
    256,
    422,
    async ({ owner }) =>
      owner.addTeam({
        ...(await createPublishedChampionship(owner, {
          format: "knockout",
          teams: createNames(256),
        })),
        name: "Extra",
      }),
  ],
  [
    "teams in a league",
    64,
    422,
    ({ owner }) => createRunningChampionship(owner, { teams: createNames(65) }),
  ],
  ["groups", 26, 422, updateSettings({ groupCount: 27 })],
  [
    "matches",
    5000,
    422,
    ({ owner }) =>
      createRunningChampionship(owner, {
        format: "groups_knockout",
        groupCount: 2,
        advancePerGroup: 1,
        homeAway: true,
        teams: createNames(128),
      }),
  ],
  [
    "players",
    60,
    422,
    ({ owner, teams }) =>
      repeatAction(61, () => owner.addPlayer({ teamId: teams[0].id, name: "Player" })),
  ],
  ["score", 999, 422, submitRuling({ homeScore: 1000 })],
  ["events", 300, 422, submitRuling({ events: Array(301).fill(GOAL) })],
  ["minute", 200, 422, submitRuling({ events: [{ ...GOAL, minute: 201 }] })],
  ["shootout", 99, 422, submitRuling({ penaltiesHome: 100 })],
  [
    "versions",
    20,
    422,
    ({ firstCaptain, match }) =>
      repeatAction(21, async () =>
        submitResult(firstCaptain, await firstCaptain.getMatch({ matchId: match.id }), REPORT),
      ),
  ],
  ["points", 100, 422, updateSettings({ pointsWin: 101 })],
  ["name length", 80, 422, updateSettings({ name: "x".repeat(81) })],
  [
    "venue length",
    120,
    422,
    ({ owner, match }) => owner.updateMatch({ matchId: match.id, venue: "x".repeat(121) }),
  ],
  ["note length", 1000, 422, submitRuling({ note: "x".repeat(1001) })],
  [
    "answer length",
    1000,
    422,
    ({ owner, championshipId, inviteCode }) =>
      owner.registerTeam({
        championshipId,
        inviteCode,
        name: "Team",
        formAnswers: { field: "x".repeat(1001) },
      }),
  ],
  [
    "announcement length",
    10_000,
    422,
    ({ owner, championshipId }) =>
      owner.postAnnouncement({ championshipId, title: "Title", body: "x".repeat(10_001) }),
  ],
  [
    "form fields",
    30,
    422,
    updateSettings({ formFields: createNames(31).map((label) => ({ label, type: "text" })) }),
  ],
  [
    "options",
    50,
    422,
    updateSettings({ formFields: [{ label: "Label", type: "choice", options: createNames(51) }] }),
  ],
  ["JSON megabytes", 1, 413, updateSettings({ name: "x".repeat(1_100_000) })],
  [
    "image megabytes",
    10,
    413,
    ({ owner, championshipId }) =>
      owner.uploadPhoto({ championshipId, file: toUpload(Buffer.alloc(11_000_000)) }),
  ],
  [
    "megapixels",
    50,
    422,
    async ({ owner, championshipId }) =>
      owner.uploadPhoto({ championshipId, file: toUpload(await createJpeg(8000, 6500)) }),
  ],
  [
    "sponsors",
    10,
    422,
    ({ owner, championshipId }) =>
      owner
        .submitPurchase({ proof: createProof() })
        .then(() => repeatAction(11, () => owner.addSponsor({ championshipId, name: "Sponsor" }))),
  ],
  [
    "moderators",
    5,
    422,
    async ({ owner, championshipId }) => {
      await owner.submitPurchase({ proof: createProof() });
      const links = await Promise.all(
        createNames(6).map(() => owner.createModeratorLink({ championshipId })),
      );
      for (const link of links)
        await (await createAccount(server, "Moderator")).redeemLink({ linkId: link.id });
    },
  ],
  [
    "pending requests",
    500,
    422,
    async ({ owner, championshipId, inviteCode }) => {
      await runQuery(
        server.variables.DATABASE_URL,
        `
      with bump as (update championships set version = version + 1 where id = $1)
      insert into teams (id, championship_id, created_at, name, status, form_answers)
      select gen_random_uuid(), $1, now(), number, 'pending', '{}' from generate_series(1, 500) number`,
        [championshipId],
      );
      await owner.registerTeam({ championshipId, inviteCode, name: "Extra" });
    },
  ],
  [
    "codes an hour",
    5,
    429,
    ({ owner }) => repeatAction(5, () => createClient(server.api).requestCode(owner.user)),
  ],
  [
    "codes a day",
    20,
    429,
    ({ owner }) =>
      repeatAction(20, async () => {
        await runQuery(
          server.variables.DATABASE_URL,
          "delete from rate_limits where key like 'codes_by_hour%'",
        );
        await createClient(server.api).requestCode(owner.user);
      }),
  ],
])("the limit on %s, %i, is named in a %i", async (_, limit, status, exceedLimit) => {
  await expect(exceedLimit(await createCaptainedChampionship(server))).rejects.toMatchObject({
    status,
    message: expect.stringMatching(`\\b${limit}\\b`),
  });
});

test("a draw cannot be worth more than a win", async () => {
  expect(
    await getStatus(
      (await createAccount(server, "Olivia")).createChampionship({
        ...BASE_SETTINGS,
        pointsDraw: 4,
      }),
    ),
  ).toBe(422);
});

describe("with low rate limits", () => {
  const limitedServer = setUpLocalServer({ WRITES_PER_MINUTE: "2", CODES_PER_HOUR: "2" });

  test("a user's excess write gets 429 with Retry-After", async () => {
    const { token, updateMe } = await createAccount(limitedServer, "Ana");
    await updateMe({});
    const response = await fetchApi(limitedServer, "/me", { method: "PATCH", token });
    expect([response.status, response.headers.get("Retry-After")]).toEqual([
      429,
      expect.stringMatching(/^\d+$/),
    ]);
  });

  test("a network address's excess code request gets 429", async () => {
    await expect(
      repeatAction(3, () =>
        createClient(limitedServer.api).requestCode({
          email: `${crypto.randomUUID()}@copaviva.test`,
        }),
      ),
    ).rejects.toThrow("2 codes an hour");
  });
});
