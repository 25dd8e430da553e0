import { rm, writeFile } from "node:fs/promises";
import { Client } from "pg";
import { openEventStream } from "../../dev/harness/eventStream";
import { createJpeg, toUpload } from "../../dev/harness/images";
import { runQuery } from "../../dev/harness/postgres";
import { createAccount, createClient } from "../../dev/scenarios/accounts";
import { submitResult } from "../../dev/scenarios/championships";
import {
  advanceJobs,
  createCaptainedChampionship,
  createNames,
  createProof,
  getStatus,
  REPORT,
  RULING,
  waitUntil,
} from "../support/api";
import { setUpCluster } from "../support/cluster";

const cluster = setUpCluster();
const query = (text: string) => runQuery(cluster.variables.DATABASE_URL, text);

/** Holds the championship's lock, so that the next write stays in flight until `release`. */
async function blockWrites(championshipId: string) {
  const client = new Client(cluster.variables.DATABASE_URL).on("error", () => {});
  await client.connect();
  await client.query("begin");
  await client.query("select from championships where id = $1 for update", [championshipId]);
  return {
    waitForBlockedWrite: () =>
      waitUntil(async () =>
        expect(
          await query(
            "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock' and query like '%no key update%'",
          ),
        ).toHaveLength(1),
      ),
    release: () => client.end(),
  };
}

function dropConnections() {
  return query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()",
  );
}

test.each(["DATABASE_URL", "SMTP_URL", "MAIL_FROM", "PUBLIC_URL", "MEDIA_DIR", "CODE_SECRET"])(
  "a missing %s stops the start and is named",
  async (name) => {
    await expect(cluster.startInstance({ [name]: "" })).rejects.toThrow(`${name} is required`);
  },
);

test("a user cannot give themselves the plan or the badge", async () => {
  const account = await createAccount(cluster.first, "Ana");
  await account.updateMe({
    plan: "pro",
    planExpiresAt: "2099-01-01T00:00:00Z",
    verified: true,
  } as object);
  expect([
    await getStatus(account.submitPurchase({ proof: createProof() })),
    await getStatus(account.requestVerification({})),
  ]).toEqual([403, 403]);
  expect(await account.getMe({})).toMatchObject({ plan: "free", verified: false });
});

test("while mail is down, sign-in says so, results are saved, and reminders are sent afterwards", async () => {
  const { match, firstCaptain, secondCaptain } = await createCaptainedChampionship(cluster.first);
  await cluster.mailServer.stop();
  await expect(createAccount(cluster.first, "Ana")).rejects.toMatchObject({
    status: 503,
    body: { code: "mail_unavailable" },
  });
  await submitResult(firstCaptain, match, REPORT);
  await advanceJobs(cluster.variables.DATABASE_URL, "15 minutes");

  await cluster.mailServer.start();

  await waitUntil(() =>
    expect(cluster.mailServer.messages).toContainEqual(
      expect.objectContaining({
        to: secondCaptain.user.email,
        subject: expect.stringContaining("Result to confirm"),
      }),
    ),
  );
});

test("an unwritable media directory gives a clear error until it is repaired", async () => {
  const { championshipId, owner } = await createCaptainedChampionship(cluster.first);
  const input = { championshipId, file: toUpload(await createJpeg()) };
  // A file in the directory's place blocks root too, which permissions would not.
  const directory = `${cluster.variables.MEDIA_DIR}/${championshipId}`;
  await writeFile(directory, "");
  await expect(owner.uploadPhoto(input)).rejects.toMatchObject({
    status: 503,
    body: { code: "storage_unavailable" },
  });

  await rm(directory);

  expect(await getStatus(owner.uploadPhoto(input))).toBe(200);
});

test("a write whose connection drops gets a clear error and succeeds when repeated", async () => {
  const { championshipId, match, owner } = await createCaptainedChampionship(cluster.first);
  const { waitForBlockedWrite } = await blockWrites(championshipId);
  const failure = submitResult(owner, match, RULING).catch((error) => error);
  await waitForBlockedWrite();

  await dropConnections();

  expect(await failure).toMatchObject({ status: 503, body: { code: "database_unavailable" } });
  await waitUntil(async () =>
    expect(await getStatus(submitResult(owner, match, RULING))).toBe(200),
  );
});

test("live events and jobs resume after every database connection drops", async () => {
  const { championshipId, match, owner } = await createCaptainedChampionship(cluster.first);
  const follower = await createAccount(cluster.first, "Fay");
  await follower.addFollow({ targetType: "championship", targetId: championshipId });
  const versions: number[] = [];
  const closeStream = await openEventStream(cluster.second.baseUrl, championshipId, (version) =>
    versions.push(version),
  );

  await dropConnections();
  await waitUntil(() => submitResult(owner, match, RULING));

  await waitUntil(() => expect(versions).toEqual([versions[0], versions[0] + 1]));
  await waitUntil(async () =>
    expect((await follower.listNotifications({})).items).toContainEqual(
      expect.objectContaining({ type: "result_validated" }),
    ),
  );
  closeStream();
});

test("SIGTERM finishes the write in flight, with an event stream open", async () => {
  const instance = await cluster.startInstance();
  const { championshipId, match, owner } = await createCaptainedChampionship(instance);
  await openEventStream(instance.baseUrl, championshipId, () => {});
  const { waitForBlockedWrite, release } = await blockWrites(championshipId);
  const status = getStatus(submitResult(owner, match, RULING));
  await waitForBlockedWrite();

  const exitCode = instance.stop("SIGTERM");
  await waitUntil(async () => expect(await instance.api.checkHealth()).toBe(false));
  await release();

  expect([await status, await exitCode]).toEqual([200, 0]);
});

test("killing a process during writes loses no accepted result and leaves none half-written", async () => {
  const instance = await cluster.startInstance();
  const { matches, owner } = await createCaptainedChampionship(instance, {
    teams: createNames(12),
  });
  const acceptedIds: string[] = [];
  await Promise.allSettled(
    matches.map(async (match) => {
      await submitResult(owner, match, RULING);
      if (acceptedIds.push(match.id) === 20) await instance.stop("SIGKILL");
    }),
  );

  const storedMatches = await Promise.all(
    matches.map(({ id }) => createClient(cluster.second.api).getMatch({ matchId: id })),
  );
  expect(storedMatches.filter(({ status }) => status === "validated").map(({ id }) => id)).toEqual(
    expect.arrayContaining(acceptedIds),
  );
  expect(
    new Set(
      storedMatches.map(
        ({ status, reports, homeScore }) => `${status} ${reports.length} ${homeScore}`,
      ),
    ),
  ).toEqual(new Set(["validated 1 2", "scheduled 0 null"]));
});

test("logs hold no token, code or form answer, even when a query fails", async () => {
  const { championshipId, inviteCode, owner } = await createCaptainedChampionship(cluster.first, {
    formFields: [{ label: "Contact", type: "text" }],
  });
  const [field] = (await owner.getInvite({ inviteCode })).formFields;
  await query("alter table teams add constraint forced_failure check (name <> 'Failing')");
  expect(
    await getStatus(
      owner.registerTeam({
        championshipId,
        inviteCode,
        name: "Failing",
        formAnswers: { [field.id]: "secret-answer" },
      }),
    ),
  ).toBe(500);

  await waitUntil(() => expect(cluster.first.readOutput()).toContain("forced_failure"));
  expect(cluster.first.readOutput()).not.toMatch(
    new RegExp(
      [
        owner.token,
        `\\b${cluster.first.readCode(owner.user.email)}\\b`,
        inviteCode,
        "secret-answer",
      ].join("|"),
    ),
  );
});
