import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";
import { Client, escapeIdentifier, type QueryResultRow } from "pg";

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/copaviva_dev`;

const UNKNOWN_DATABASE = "3D000";

export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

function getSiblingUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function rejectUnreachable(error: Error & { code?: string }): never {
  throw new Error(
    `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/copaviva_dev for a user who may create databases.`,
  );
}

async function createDatabase(name: string): Promise<void> {
  await runQuery(
    getSiblingUrl("postgres"),
    `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  ).catch(rejectUnreachable);
}

export async function ensureDevDatabase(): Promise<void> {
  await runQuery(DEV_DATABASE_URL, "select 1").catch((error: Error & { code?: string }) =>
    error.code === UNKNOWN_DATABASE
      ? createDatabase(decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1)))
      : rejectUnreachable(error),
  );
}

/** An empty database on the same PostgreSQL server as the dev database. */
export async function createTemporaryDatabase(): Promise<{
  url: string;
  drop: () => Promise<unknown>;
}> {
  const name = `copaviva_tmp_${randomBytes(6).toString("hex")}`;
  await createDatabase(name);
  return {
    url: getSiblingUrl(name),
    drop: () => runQuery(getSiblingUrl("postgres"), `drop database ${name} with (force)`),
  };
}
