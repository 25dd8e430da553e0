import { getRoute, ROUTE_NAMES, splitInput, type RouteName } from "@copaviva/core/contract";
import { runOperatorCommand } from "@copaviva/server";
import { createJpeg, toUpload } from "../../dev/harness/images";
import { submitResult } from "../../dev/scenarios/championships";
import { fetchApi, getStatus, RULING, setUpLocalServer } from "../support/api";
import {
  createRouteFixture,
  SECRETS,
  type Actor,
  type RouteFixture,
} from "../support/routeFixture";

const server = setUpLocalServer();

const OWNER: Actor[] = ["owner"];
const STAFF: Actor[] = [...OWNER, "moderator"];
const ADMIN_READERS: Actor[] = [...STAFF, "lapsedModerator"];
const CAPTAINS: Actor[] = ["homeCaptain", "awayCaptain"];
const HOME_MANAGERS: Actor[] = [...STAFF, "homeCaptain"];
const SIGNED_IN: Actor[] = [...ADMIN_READERS, ...CAPTAINS, "stranger"];
const EVERYONE: Actor[] = [...SIGNED_IN, "visitor"];

/** Who may call each route. Teams and players in the requests are the home team's. */
const PERMISSIONS: [Actor[], RouteName[]][] = [
  [
    EVERYONE,
    [
      "requestCode",
      "verifyCode",
      "listNearby",
      "searchChampionships",
      "getOrganizer",
      "getChampionship",
      "streamEvents",
      "getInvite",
      "getLink",
      "listTeams",
      "getTeam",
      "listPlayers",
      "getPlayer",
      "listMatches",
      "getMatch",
      "getStandings",
      "getBracket",
      "getStats",
      "getSuspensions",
      "listAnnouncements",
      "listPhotos",
      "exportStandings",
      "exportMatches",
      "exportScorers",
      "getChampionshipCalendar",
      "getTeamCalendar",
    ],
  ],
  [
    SIGNED_IN,
    [
      "signOut",
      "getMe",
      "updateMe",
      "deleteMe",
      "listMyChampionships",
      "listNotifications",
      "markNotificationsRead",
      "savePushToken",
      "submitPurchase",
      "listFollows",
      "addFollow",
      "removeFollow",
      "createChampionship",
      "redeemLink",
      "registerTeam",
      "reportAbuse",
    ],
  ],
  [CAPTAINS, ["submitReport"]],
  [
    HOME_MANAGERS,
    [
      "renameTeam",
      "setTeamLogo",
      "removeTeamLogo",
      "createCaptainLink",
      "addPlayer",
      "importPlayers",
      "updatePlayer",
      "removePlayer",
      "createPlayerLink",
      "unlinkPlayer",
    ],
  ],
  [ADMIN_READERS, ["listModerators", "exportRegistrations"]],
  [
    STAFF,
    [
      "updateChampionship",
      "publishChampionship",
      "copyChampionship",
      "setChampionshipLogo",
      "removeChampionshipLogo",
      "replaceInviteCode",
      "addTeam",
      "importTeams",
      "removeTeam",
      "approveTeam",
      "rejectTeam",
      "previewWithdrawal",
      "withdrawTeam",
      "generateFixtures",
      "updateMatch",
      "proposeSchedule",
      "applySchedule",
      "postponeRound",
      "addAdjustment",
      "removeAdjustment",
      "postAnnouncement",
      "updateAnnouncement",
      "deleteAnnouncement",
      "uploadPhoto",
      "deletePhoto",
      "addSponsor",
      "setSponsorLogo",
      "removeSponsor",
    ],
  ],
  [OWNER, ["deleteChampionship", "createModeratorLink", "removeModerator", "requestVerification"]],
];

/** Who may find each private value in an answer. */
function listSecrets(fixture: RouteFixture): [string, Actor[]][] {
  return [
    [fixture.inviteCode, ADMIN_READERS],
    [SECRETS.pendingTeamName, ADMIN_READERS],
    [SECRETS.homeFormAnswer, [...ADMIN_READERS, "homeCaptain"]],
    [SECRETS.reportNote, [...ADMIN_READERS, ...CAPTAINS]],
    [String(SECRETS.ownerLatitude), OWNER],
    ...SIGNED_IN.map((actor): [string, Actor[]] => [
      fixture.accounts[actor]!.user.email,
      actor.endsWith("oderator") ? ["moderator", "lapsedModerator"] : [actor],
    ]),
  ];
}

async function callRoute(fixture: RouteFixture, name: RouteName, actor: Actor) {
  const token = fixture.accounts[actor]?.token;
  const input = await fixture.createInput(name);
  if (name === "streamEvents") {
    const response = await fetchApi(server, splitInput(name, input).path, { token });
    await response.body?.cancel();
    return { status: response.status, text: "" };
  }
  const request = server.api.request(
    name,
    { ...input, ...(getRoute(name).upload && { file: toUpload(await createJpeg()) }) } as never,
    { token: token ?? null, language: "en" },
  );
  return {
    status: await getStatus(request),
    text: JSON.stringify(await request.catch((error) => error.body)),
  };
}

test("every route of the contract has a row", () => {
  expect(PERMISSIONS.flatMap(([, names]) => names).sort()).toEqual([...ROUTE_NAMES].sort());
});

describe("an invite-only championship", () => {
  let activeFixture: RouteFixture;
  let lapsedFixture: RouteFixture;

  async function createLapsedFixture() {
    const fixture = await createRouteFixture(server);
    await runOperatorCommand(server.variables.DATABASE_URL, [
      "end-plan",
      fixture.accounts.owner!.user.email,
    ]);
    return fixture;
  }

  beforeAll(async () => {
    [activeFixture, lapsedFixture] = await Promise.all([
      createRouteFixture(server),
      createLapsedFixture(),
    ]);
  });

  /** A write that will succeed gets a championship of its own. Everything else shares one. */
  function selectFixture(name: RouteName, actor: Actor, isAllowed: boolean) {
    const isLapsed = actor === "lapsedModerator";
    if (isAllowed && getRoute(name).method !== "GET" && !getRoute(name).isPublic)
      return isLapsed ? createLapsedFixture() : createRouteFixture(server);
    return isLapsed ? lapsedFixture : activeFixture;
  }

  function getExpectedStatus(name: RouteName, actor: Actor, isAllowed: boolean) {
    if (!isAllowed) return actor === "visitor" ? 401 : 403;
    return name === "registerTeam" && CAPTAINS.includes(actor) ? 409 : 200;
  }

  test.each(
    PERMISSIONS.flatMap(([allowed, names]) => names.map((name) => [name, allowed] as const)),
  )("%s", async (name, allowed) => {
    await Promise.all(
      EVERYONE.map(async (actor) => {
        const isAllowed = allowed.includes(actor);
        const fixture = await selectFixture(name, actor, isAllowed);
        const { status, text } = await callRoute(fixture, name, actor);
        const leaks = listSecrets(fixture).filter(
          ([secret, readers]) => text.includes(secret) && !readers.includes(actor),
        );
        expect({ actor, status, leaks }).toEqual({
          actor,
          status: getExpectedStatus(name, actor, isAllowed),
          leaks: [],
        });
      }),
    );
  });

  test("each private value does reach those who may see it", async () => {
    for (const [secret, readers] of listSecrets(activeFixture)) {
      for (const actor of readers) {
        const answers = await Promise.all(
          (["getMe", "getChampionship", "listTeams", "getMatch"] as const).map((name) =>
            callRoute(activeFixture, name, actor),
          ),
        );
        expect(answers.map(({ text }) => text).join()).toContain(secret);
      }
    }
  });

  test("only staff can rule", async () => {
    const submitRuling = ({ accounts, match }: RouteFixture, actor: Actor) =>
      getStatus(submitResult(accounts[actor]!, match, RULING));
    expect([
      await submitRuling(activeFixture, "homeCaptain"),
      await submitRuling(lapsedFixture, "lapsedModerator"),
      await submitRuling(await createRouteFixture(server), "moderator"),
    ]).toEqual([403, 403, 200]);
  });

  test("registering needs the invite code", async () => {
    expect(
      await getStatus(
        activeFixture.accounts.stranger!.registerTeam({
          championshipId: activeFixture.championshipId,
          name: "Gatecrashers",
        }),
      ),
    ).toBe(403);
  });
});

describe("hidden championships", () => {
  const SCOPED_ROUTES = ROUTE_NAMES.filter(
    (name) =>
      /:(championship|team|player|match|adjustment|announcement|photo|sponsor|moderator)Id/.test(
        getRoute(name).path,
      ) && name !== "registerTeam",
  );

  test("a members-only championship answers 404 to a stranger on every route", async () => {
    const fixture = await createRouteFixture(server, { membersOnly: true });
    for (const name of SCOPED_ROUTES)
      expect([name, (await callRoute(fixture, name, "stranger")).status]).toEqual([name, 404]);
  });

  test("a members-only championship has no calendar feed, even for its captains", async () => {
    const fixture = await createRouteFixture(server, { membersOnly: true });
    const answers = await Promise.all(
      (["getStandings", "getChampionshipCalendar", "getTeamCalendar"] as const).map((name) =>
        callRoute(fixture, name, "homeCaptain"),
      ),
    );
    expect(answers.map(({ status }) => status)).toEqual([200, 404, 404]);
  });

  test("a draft answers 404 to anyone but staff, also for its teams, players, matches and invite", async () => {
    const {
      accounts: { owner, stranger },
      championshipId: sourceId,
    } = await createRouteFixture(server);
    const {
      id: championshipId,
      teams,
      inviteCode,
    } = await owner!.copyChampionship({ championshipId: sourceId, name: "Draft" });
    const [match] = (await owner!.generateFixtures({ championshipId })).items;
    const [player] = (await owner!.listPlayers({ championshipId })).items;
    const requests = [
      stranger!.getChampionship({ championshipId }),
      stranger!.getStandings({ championshipId }),
      stranger!.getTeam({ teamId: teams[0].id }),
      stranger!.getPlayer({ playerId: player.id }),
      stranger!.getMatch({ matchId: match.id }),
      stranger!.getInvite({ inviteCode: inviteCode! }),
    ];
    expect(await Promise.all(requests.map(getStatus))).toEqual(Array(6).fill(404));
  });
});
