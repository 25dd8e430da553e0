import { runOperatorCommand } from "@copaviva/server";
import { runQuery } from "../../dev/harness/postgres";
import { createAccount, createClient } from "../../dev/scenarios/accounts";
import {
  createCaptainedChampionship,
  createProof,
  getStatus,
  setUpLocalServer,
} from "../support/api";

const server = setUpLocalServer();
const query = (text: string, ...values: unknown[]) =>
  runQuery(server.variables.DATABASE_URL, text, values);
const runOperator = (...args: string[]) => runOperatorCommand(server.variables.DATABASE_URL, args);

async function requestCode(email: string) {
  await createClient(server.api).requestCode({ email });
  return { email, code: server.readCode(email) };
}

test.each([
  ["9 minutes", 200],
  ["10 minutes", 422],
])("a code that is %s old gets %i", async (age, expectedStatus) => {
  const credentials = await requestCode(`${expectedStatus}@copaviva.test`);
  await query("update sign_in_codes set created_at = created_at - $1::interval", age);
  expect(await getStatus(createClient(server.api).verifyCode(credentials))).toBe(expectedStatus);
});

test("a new code replaces the previous one", async () => {
  const credentials = await requestCode("replaced@copaviva.test");
  await requestCode(credentials.email);
  expect(await getStatus(createClient(server.api).verifyCode(credentials))).toBe(422);
});

test.each([
  ["89 days", 200],
  ["91 days", 401],
])("a token unused for %s gets %i", async (idleTime, expectedStatus) => {
  const account = await createAccount(server, "Ana");
  await query(
    "update sessions set last_used_at = now() - $1::interval where user_id = $2",
    idleTime,
    account.user.id,
  );
  expect(await getStatus(account.getMe({}))).toBe(expectedStatus);
});

test("codes and tokens are stored hashed", async () => {
  const { token } = await createAccount(server, "Ana");
  const { code } = await requestCode("hashed@copaviva.test");
  const storedValues = [
    ...(await query("select * from sessions")),
    ...(await query("select * from sign_in_codes")),
  ].flatMap(Object.values);
  expect(storedValues.filter((value) => value === token || value === code)).toEqual([]);
});

test("a lapse hides sponsors and the badge at once, and renewing restores them", async () => {
  const { championshipId, owner, firstCaptain } = await createCaptainedChampionship(server);
  await owner.submitPurchase({ proof: createProof() });
  await owner.addSponsor({ championshipId, name: "Bakery" });
  await owner.requestVerification({});
  await runOperator("grant-badge", owner.user.email);

  await query(
    "update users set plan_expires_at = now() - interval '1 second' where id = $1",
    owner.user.id,
  );
  expect(await firstCaptain.getChampionship({ championshipId })).toMatchObject({
    isPro: false,
    sponsors: [],
    organizer: { verified: false },
  });

  await owner.submitPurchase({ proof: createProof() });
  expect(await firstCaptain.getChampionship({ championshipId })).toMatchObject({
    isPro: true,
    sponsors: [{ name: "Bakery" }],
    organizer: { verified: true },
  });
});

test("the operator cannot grant a badge that was not requested", async () => {
  await expect(
    runOperator("grant-badge", (await createAccount(server, "Ana")).user.email),
  ).rejects.toThrow("has not requested");
});

test("a sponsor's link must be a web address", async () => {
  const { championshipId, owner } = await createCaptainedChampionship(server);
  await owner.submitPurchase({ proof: createProof() });
  expect(
    await getStatus(
      owner.addSponsor({ championshipId, name: "Bakery", url: "javascript:alert(1)" }),
    ),
  ).toBe(422);
});
