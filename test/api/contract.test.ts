import { getRoute, type Api } from "@copaviva/core/contract";
import { createJpeg, toUpload } from "../../dev/harness/images";
import { createMemoryBackend } from "../../dev/memory-api";
import { createAccount, createClient, signIn, type Backend } from "../../dev/scenarios/accounts";
import {
  BASE_SETTINGS,
  createPublishedChampionship,
  submitResult,
} from "../../dev/scenarios/championships";
import { seedDemoData } from "../../dev/scenarios/demoData";
import {
  CONFIRMATION,
  createCaptainedChampionship,
  createNames,
  createProof,
  getStatus,
  listNotificationTypes,
  REPORT,
  RULING,
  setUpLocalServer,
  waitUntil,
} from "../support/api";

/** Fails any answer that lacks a field of its schema or carries one more. */
function checkAnswers(source: Backend): Backend {
  const request: Api["request"] = async (name, input, options) => {
    const output = await source.api.request(name, input, options);
    const schema = getRoute(name).output;
    if (schema) expect(schema.parse(output)).toEqual(output);
    return output;
  };
  return { api: { request }, readCode: (email) => source.readCode(email) };
}

describe.each([
  ["the server", setUpLocalServer()],
  ["the in-memory API", createMemoryBackend()],
])("%s", (_, source) => {
  const backend = checkAnswers(source);
  const visitor = createClient(backend.api);

  async function requestCode() {
    const email = `${crypto.randomUUID()}@copaviva.test`;
    await visitor.requestCode({ email });
    return { email, code: backend.readCode(email) };
  }

  test("an email address ignores case and surrounding spaces", async () => {
    const { user } = await signIn(backend, "case@copaviva.test", "Ana");
    await visitor.requestCode({ email: " CASE@Copaviva.test " });
    expect(
      (
        await visitor.verifyCode({
          email: "Case@copaviva.test",
          code: backend.readCode(user.email),
        })
      ).user.id,
    ).toBe(user.id);
  });

  test("a code works once", async () => {
    const credentials = await requestCode();
    await visitor.verifyCode(credentials);
    expect(await getStatus(visitor.verifyCode(credentials))).toBe(422);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])("after %i wrong tries the right code gets %i", async (wrongCount, expectedStatus) => {
    const credentials = await requestCode();
    for (let attempt = 0; attempt < wrongCount; attempt += 1)
      await getStatus(visitor.verifyCode({ ...credentials, code: "wrong" }));
    expect(await getStatus(visitor.verifyCode(credentials))).toBe(expectedStatus);
  });

  test("signing out ends the token", async () => {
    const account = await createAccount(backend, "Ana");
    await account.signOut({});
    expect(await getStatus(account.getMe({}))).toBe(401);
  });

  test("a refusal is in the caller's language", async () => {
    await expect(createClient(backend.api, null, "pt-BR").getMe({})).rejects.toThrow(
      "Entre para continuar.",
    );
  });

  test("a confirmed result reaches the table and finishes the league", async () => {
    const { championshipId, match, firstCaptain, secondCaptain } =
      await createCaptainedChampionship(backend);
    await visitor.getStandings({ championshipId });
    await submitResult(
      secondCaptain,
      await submitResult(firstCaptain, match, REPORT),
      CONFIRMATION,
    );
    expect((await visitor.getStandings({ championshipId })).groups[0].rows[0]).toMatchObject({
      teamId: match.homeTeamId,
      points: 3,
      goalDifference: 1,
    });
    expect(await visitor.getChampionship({ championshipId })).toMatchObject({
      status: "finished",
      championTeamId: match.homeTeamId,
    });
  });

  test("every view of the demo data matches its schema", async () => {
    const organizer = await seedDemoData(backend);
    const { items } = await organizer.listMyChampionships({});
    for (const { id: championshipId } of items) {
      for (const name of [
        "getChampionship",
        "getStandings",
        "getBracket",
        "getStats",
        "getSuspensions",
        "listTeams",
        "listAnnouncements",
      ] as const)
        await organizer[name]({ championshipId });
    }
    expect(items).toMatchObject([
      { disputeCount: 1, unconfirmedCount: 1 },
      { status: "in_progress" },
      { status: "finished" },
    ]);
  });

  test("a creation repeated with the same id adds nothing", async () => {
    const owner = await createAccount(backend, "Olivia");
    const input = { ...BASE_SETTINGS, id: crypto.randomUUID() };
    await Promise.all([owner.createChampionship(input), owner.createChampionship(input)]);
    expect((await owner.listMyChampionships({})).items).toHaveLength(1);
  });

  test("another user's championship id cannot be reused", async () => {
    const { championshipId, firstCaptain } = await createCaptainedChampionship(backend);
    expect(
      await getStatus(firstCaptain.createChampionship({ ...BASE_SETTINGS, id: championshipId })),
    ).toBe(409);
  });

  test("a new display name shows in match history", async () => {
    const { match, firstCaptain } = await createCaptainedChampionship(backend);
    await submitResult(firstCaptain, match, REPORT);
    await firstCaptain.updateMe({ displayName: "Ana Maria" });
    expect((await visitor.getMatch({ matchId: match.id })).reports[0].byName).toBe("Ana Maria");
  });

  test("nearby lists open, unfinished championships by distance, across the antimeridian", async () => {
    const position = { lat: -16.8, registration: "open" } as const;
    const { owner, match } = await createCaptainedChampionship(backend, {
      ...position,
      name: "Finished",
      lng: 179.99,
    });
    await submitResult(owner, match, RULING);
    await owner.createChampionship({ ...BASE_SETTINGS, ...position, name: "Draft", lng: 179.99 });
    for (const plan of [
      { name: "West", lng: 179.8 },
      { name: "East", lng: -179.95 },
      { name: "Far", lng: 179.5 },
      { name: "Invite", lng: 179.99, registration: "invite" as const },
    ]) {
      await createPublishedChampionship(owner, { ...position, teams: [], ...plan });
    }
    expect(
      (await visitor.listNearby({ lat: -16.8, lng: 179.99, radiusKm: 25 })).items.map(
        ({ name }) => name,
      ),
    ).toEqual(["East", "West"]);
  });

  test("search matches the starts of words, ignoring accents and punctuation", async () => {
    const owner = await createAccount(backend, "Olivia");
    for (const name of ["Taça 100% Várzea", "Taça 100 Anos"])
      await createPublishedChampionship(owner, { name, registration: "open", teams: [] });
    expect(
      (await visitor.searchChampionships({ query: "varz' & TACA:*\\" })).items.map(
        ({ name }) => name,
      ),
    ).toEqual(["Taça 100% Várzea"]);
  });

  test("an organizer's followers hear of open championships only", async () => {
    const { owner } = await createCaptainedChampionship(backend);
    const follower = await createAccount(backend, "Fay");
    await follower.addFollow({ targetType: "organizer", targetId: owner.user.id });
    await createPublishedChampionship(owner, { name: "Private", teams: [] });
    await createPublishedChampionship(owner, { name: "Public", registration: "open", teams: [] });
    await waitUntil(async () =>
      expect((await follower.listNotifications({})).items).toMatchObject([{ title: "Public" }]),
    );
    expect(
      (await visitor.getOrganizer({ organizerId: owner.user.id })).championships,
    ).toMatchObject([{ name: "Public" }]);
  });

  test("an announcement notifies each person once, and never its author", async () => {
    const { championshipId, owner, firstCaptain } = await createCaptainedChampionship(backend);
    const follower = await createAccount(backend, "Fay");
    for (const account of [owner, firstCaptain, follower])
      await account.addFollow({ targetType: "championship", targetId: championshipId });
    await owner.postAnnouncement({ championshipId, title: "Rain", body: "Postponed" });
    const countAnnouncements = async (account: typeof owner) =>
      (await listNotificationTypes(account)).filter((type) => type === "announcement_posted")
        .length;
    await waitUntil(async () =>
      expect(await Promise.all([follower, firstCaptain, owner].map(countAnnouncements))).toEqual([
        1, 1, 0,
      ]),
    );
  });

  test("a followed championship that becomes members-only leaves the list", async () => {
    const { championshipId, owner } = await createCaptainedChampionship(backend);
    const follower = await createAccount(backend, "Fay");
    await follower.addFollow({ targetType: "championship", targetId: championshipId });
    await owner.updateChampionship({ championshipId, membersOnly: true });
    expect((await follower.listFollows({})).championships).toEqual([]);
  });

  test("the inbox has pages and an unread count", async () => {
    const { championshipId, owner, firstCaptain } = await createCaptainedChampionship(backend);
    for (const title of createNames(31))
      await owner.postAnnouncement({ championshipId, title, body: "Text" });
    const firstPage = await firstCaptain.listNotifications({});
    await firstCaptain.markNotificationsRead({ notificationId: firstPage.items[0].id });
    expect(await firstCaptain.listNotifications({ cursor: firstPage.nextCursor })).toMatchObject({
      items: [{ body: "New announcement: Name 0" }, { type: "fixtures_generated" }],
      unreadCount: 31,
      nextCursor: null,
    });
  });

  test("one purchase serves one account", async () => {
    const { owner, firstCaptain } = await createCaptainedChampionship(backend);
    const proof = createProof();
    expect((await owner.submitPurchase({ proof })).plan).toBe("pro");
    expect(await getStatus(firstCaptain.submitPurchase({ proof }))).toBe(409);
  });

  test.each(["forged", createProof("2020-01-01T00:00:00Z")])(
    "an unknown or expired proof is refused (%#)",
    async (proof) => {
      expect(await getStatus((await createAccount(backend, "Ana")).submitPurchase({ proof }))).toBe(
        422,
      );
    },
  );

  test("a deleted captain leaves their team and reports, but not their uploads", async () => {
    const { match, teams, firstCaptain } = await createCaptainedChampionship(backend);
    await firstCaptain.setTeamLogo({ teamId: teams[0].id, file: toUpload(await createJpeg()) });
    await submitResult(firstCaptain, match, REPORT);
    await firstCaptain.deleteMe({});
    expect(await visitor.getTeam({ teamId: teams[0].id })).toMatchObject({
      captainId: null,
      logoUrl: null,
    });
    expect((await visitor.getMatch({ matchId: match.id })).reports).toMatchObject([
      { byUserId: null, byName: "Deleted user" },
    ]);
  });

  test("a deleted account's form answers are erased", async () => {
    const { championshipId, inviteCode, owner } = await createCaptainedChampionship(backend, {
      formFields: [{ label: "Phone", type: "phone" }],
    });
    const applicant = await createAccount(backend, "Caio");
    const [field] = (await applicant.getInvite({ inviteCode })).formFields;
    const { id: teamId } = await applicant.registerTeam({
      championshipId,
      inviteCode,
      name: "Bears",
      formAnswers: { [field.id]: "11 98765-4321" },
    });
    await applicant.deleteMe({});
    expect((await owner.getTeam({ teamId })).formAnswers).toEqual({});
  });

  test("next season copies teams and rosters into a draft without results", async () => {
    const { championshipId, owner, match } = await createCaptainedChampionship(backend, {
      pointsWin: 2,
      teams: [{ name: "Lions", players: [{ name: "Leo" }] }, "Tigers"],
    });
    await submitResult(owner, match, RULING);
    const copy = await owner.copyChampionship({ championshipId, name: "Season 2" });
    expect(copy).toMatchObject({ status: "draft", pointsWin: 2, teamCount: 2, hasFixtures: false });
    expect((await owner.listPlayers({ championshipId: copy.id })).items).toMatchObject([
      { name: "Leo", matches: 0 },
    ]);
  });
});
