import { setTimeout as sleep } from "node:timers/promises";
import { API_PREFIX, ApiError, type ApiClient } from "@copaviva/core/contract";
import { startLocalServer, type LocalServer } from "../../dev/harness/localServer";
import { runQuery } from "../../dev/harness/postgres";
import { createAccount, type Backend } from "../../dev/scenarios/accounts";
import {
  createRunningChampionship,
  type ChampionshipPlan,
} from "../../dev/scenarios/championships";
import { createLocalProof } from "../../dev/stand-ins/purchases";

const WAIT_TIMEOUT_MS = 30_000;

/** The returned object is filled in before the file's tests run. */
export function setUpLocalServer(overrides?: Record<string, string>) {
  const server = {} as LocalServer;
  beforeAll(async () => Object.assign(server, await startLocalServer(overrides)));
  afterAll(() => server.stop());
  return server;
}

/** Retries `assertion` until it passes, for effects that a background job produces. */
export async function waitUntil(assertion: () => unknown) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}

/** 200 for any success. */
export function getStatus(request: Promise<unknown>) {
  return request.then(
    () => 200,
    (error) => (error instanceof ApiError ? error.status : Promise.reject(error)),
  );
}

export function fetchApi(
  { baseUrl }: { baseUrl: string },
  path: string,
  { token, headers, ...init }: RequestInit & { token?: string } = {},
) {
  return fetch(baseUrl + API_PREFIX + path, {
    ...init,
    headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
  });
}

export function createProof(expiresAt = "2099-01-01T00:00:00.000Z") {
  return createLocalProof({ purchaseId: crypto.randomUUID(), expiresAt });
}

export async function listNotificationTypes(account: ApiClient) {
  return (await account.listNotifications({})).items.map((notification) => notification.type);
}

/** Makes jobs due as if `interval` had passed, and waits until they have run. */
export async function advanceJobs(databaseUrl: string, interval: string) {
  await runQuery(
    databaseUrl,
    "select graphile_worker.reschedule_jobs(array[id], run_at => run_at - $1::interval) from graphile_worker.jobs",
    [interval],
  );
  await waitUntil(async () =>
    expect(
      await runQuery(
        databaseUrl,
        "select id from graphile_worker.jobs where run_at <= now() and last_error is null",
      ),
    ).toEqual([]),
  );
}

export function createNames(count: number) {
  return Array.from({ length: count }, (_, index) => `Name ${index}`);
}

/** A running championship in which the first two teams have captains. */
export async function createCaptainedChampionship(
  backend: Backend,
  plan: Partial<ChampionshipPlan> = {},
) {
  const [owner, firstCaptain, secondCaptain] = await Promise.all(
    ["Olivia", "Ana", "Bia"].map((name) => createAccount(backend, name)),
  );
  const championship = await createRunningChampionship(owner, {
    teams: ["Lions", "Tigers"],
    captains: [firstCaptain, secondCaptain],
    ...plan,
  });
  return { ...championship, owner, firstCaptain, secondCaptain, match: championship.matches[0] };
}

export const REPORT = { kind: "report", homeScore: 2, awayScore: 1 } as const;
export const CONFIRMATION = { ...REPORT, kind: "confirm" } as const;
export const RULING = { ...REPORT, kind: "ruling" } as const;
