import type { ApiClient } from "@copaviva/core/contract";
import { listTeamIds } from "@copaviva/core/model";
import { createJpeg, toUpload } from "../../dev/harness/images";
import { createAccount, createClient, type Account } from "../../dev/scenarios/accounts";
import { BASE_SETTINGS, submitResult } from "../../dev/scenarios/championships";
import {
  CONFIRMATION,
  createCaptainedChampionship,
  createNames,
  getStatus,
  REPORT,
  RULING,
} from "../support/api";
import { setUpCluster } from "../support/cluster";

const cluster = setUpCluster();

/** The same account, calling the other process. */
const viaSecond = (account: Account) => createClient(cluster.second.api, account.token);
const raceRequests = (...requests: Promise<unknown>[]) => Promise.all(requests.map(getStatus));

describe.each([1, 2, 3, 4, 5])("attempt %i", () => {
  test("of two simultaneous reports, one is accepted", async () => {
    const { match, owner, firstCaptain, secondCaptain } = await createCaptainedChampionship(
      cluster.first,
    );
    const statuses = await raceRequests(
      submitResult(firstCaptain, match, REPORT),
      submitResult(viaSecond(secondCaptain), match, REPORT),
    );
    expect(statuses.sort()).toEqual([200, 409]);
    expect((await owner.getMatch({ matchId: match.id })).reports).toHaveLength(1);
  });

  test("a replaced report is never confirmed unseen", async () => {
    const { match, owner, firstCaptain, secondCaptain } = await createCaptainedChampionship(
      cluster.first,
    );
    const reported = await submitResult(firstCaptain, match, REPORT);
    const statuses = await raceRequests(
      submitResult(firstCaptain, reported, { ...REPORT, homeScore: 9 }),
      submitResult(viaSecond(secondCaptain), reported, CONFIRMATION),
    );
    const { status, homeScore } = await owner.getMatch({ matchId: match.id });
    expect([
      [200, 409, "reported", null],
      [409, 200, "validated", 2],
    ]).toContainEqual([...statuses, status, homeScore]);
  });

  test("regeneration never discards a confirmed result", async () => {
    const { championshipId, match, owner, firstCaptain, secondCaptain } =
      await createCaptainedChampionship(cluster.first);
    const reported = await submitResult(firstCaptain, match, REPORT);
    const statuses = await raceRequests(
      owner.generateFixtures({ championshipId }),
      submitResult(viaSecond(secondCaptain), reported, CONFIRMATION),
    );
    const [{ status }] = (await owner.listMatches({ championshipId })).items;
    expect([
      [200, 404, "scheduled"],
      [409, 200, "validated"],
    ]).toContainEqual([...statuses, status]);
  });

  test("a reversed semi-final never leaves its loser as champion", async () => {
    const {
      championshipId,
      matches: [semiFinal, final],
      teams,
      owner,
      firstCaptain,
      secondCaptain,
    } = await createCaptainedChampionship(cluster.first, {
      format: "knockout",
      teams: createNames(3),
    });
    const ruledSemiFinal = await submitResult(owner, semiFinal, RULING);
    const reportedFinal = await submitResult(
      firstCaptain,
      await owner.getMatch({ matchId: final.id }),
      REPORT,
    );
    const statuses = await raceRequests(
      submitResult(owner, ruledSemiFinal, { homeScore: 0, awayScore: 1, resetLater: true }),
      submitResult(viaSecond(secondCaptain), reportedFinal, CONFIRMATION),
    );
    expect(statuses[0]).toBe(200);
    expect(await owner.getMatch({ matchId: final.id })).toMatchObject({
      status: "scheduled",
      awayTeamId: teams[2].id,
      homeScore: null,
    });
    expect((await owner.getChampionship({ championshipId })).championTeamId).toBeNull();
  });

  test("the last two group results together fill the bracket", async () => {
    const {
      matches: [first, second, final],
      owner,
    } = await createCaptainedChampionship(cluster.first, {
      format: "groups_knockout",
      groupCount: 2,
      advancePerGroup: 1,
      teams: createNames(4),
    });
    await Promise.all([
      submitResult(owner, first, RULING),
      submitResult(viaSecond(owner), second, RULING),
    ]);
    expect(listTeamIds(await owner.getMatch({ matchId: final.id })).sort()).toEqual(
      [first.homeTeamId, second.homeTeamId].sort(),
    );
  });

  test("one user cannot register two teams at once", async () => {
    const { championshipId, inviteCode, owner } = await createCaptainedChampionship(cluster.first);
    const statuses = await raceRequests(
      owner.registerTeam({ championshipId, inviteCode, name: "One" }),
      viaSecond(owner).registerTeam({ championshipId, inviteCode, name: "Two" }),
    );
    expect(statuses.sort()).toEqual([200, 409]);
  });

  test("an account can be deleted while a result notifies it", async () => {
    const { match, owner, firstCaptain } = await createCaptainedChampionship(cluster.first);
    expect(
      await raceRequests(submitResult(owner, match, RULING), viaSecond(firstCaptain).deleteMe({})),
    ).toEqual([200, 200]);
  });

  test("a rename during a user's first registration leaves no stale name", async () => {
    const { championshipId, inviteCode } = await createCaptainedChampionship(cluster.first);
    const captain = await createAccount(cluster.first, "Old");
    const [team] = await Promise.all([
      captain.registerTeam({ championshipId, inviteCode, name: "Bears" }),
      viaSecond(captain).updateMe({ displayName: "New" }),
    ]);
    expect((await captain.getTeam({ teamId: team.id })).captainName).toBe("New");
  });

  test("one code verified twice gives one session", async () => {
    const email = `${crypto.randomUUID()}@copaviva.test`;
    const clients = [cluster.first, cluster.second].map(({ api }) => createClient(api));
    await clients[0].requestCode({ email });
    const statuses = await raceRequests(
      ...clients.map((client) => client.verifyCode({ email, code: cluster.first.readCode(email) })),
    );
    expect(statuses.sort()).toEqual([200, 422]);
  });
});

test("of two uploads for the 200th place, one is accepted", async () => {
  const { championshipId, owner } = await createCaptainedChampionship(cluster.first);
  const input = { championshipId, file: toUpload(await createJpeg()) };
  for (let count = 0; count < 199; count += 1) await owner.uploadPhoto(input);
  expect(
    (await raceRequests(owner.uploadPhoto(input), viaSecond(owner).uploadPhoto(input))).sort(),
  ).toEqual([200, 422]);
});

test("a read on one process is never stale after a write on the other", async () => {
  const { championshipId, match, owner } = await createCaptainedChampionship(cluster.first);
  for (let goals = 1; goals <= 30; goals += 1) {
    const [writer, reader] = goals % 2 ? [owner, viaSecond(owner)] : [viaSecond(owner), owner];
    await submitResult(
      writer,
      { id: match.id, revision: goals - 1 },
      { homeScore: goals, awayScore: 0 },
    );
    expect((await reader.getStandings({ championshipId })).groups[0].rows[0].goalsFor).toBe(goals);
  }
});

test.each([3, 40])(
  "a process that missed %i writes of several kinds catches up exactly",
  async (writeCount) => {
    const { championshipId, teams, owner } = await createCaptainedChampionship(cluster.first, {
      teams: createNames(4),
    });
    const readViews = (client: ApiClient) =>
      Promise.all(
        (["getChampionship", "listTeams", "listMatches", "listPlayers"] as const).map((name) =>
          client[name]({ championshipId }),
        ),
      );
    await readViews(viaSecond(owner));
    await owner.removeTeam({ teamId: teams[1].id });
    await owner.renameTeam({ teamId: teams[0].id, name: "Renamed" });
    for (const name of createNames(writeCount - 2))
      await owner.addPlayer({ teamId: teams[2].id, name });
    expect(await readViews(viaSecond(owner))).toEqual(await readViews(owner));
  },
);

test("a deleted championship's id does not bring its cached data back", async () => {
  const { championshipId, owner } = await createCaptainedChampionship(cluster.first);
  await viaSecond(owner).getChampionship({ championshipId });
  await owner.deleteChampionship({ championshipId });
  const newOwner = await createAccount(cluster.first, "Nina");
  await newOwner.createChampionship({ ...BASE_SETTINGS, id: championshipId });
  expect((await viaSecond(newOwner).getChampionship({ championshipId })).teams).toEqual([]);
});
