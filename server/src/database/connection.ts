import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool, type PoolClient } from "pg";
import type { Logger } from "../logger";

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = NodePgDatabase & { $client: PoolClient };
export type Executor = Database | Transaction;

export function createDatabase(connectionString: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString,
    max: 16,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    options: "-c TimeZone=UTC",
  });
  // Without these listeners a dropped connection would be an uncaught exception.
  const logConnectionError = (error: Error): void =>
    logger.warn({ error }, "Database connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return drizzle(pool);
}

/** Unlike Drizzle's own transaction, exposes the connection, which prepared statements need. */
export async function runTransaction<Result>(
  database: Database,
  run: (transaction: Transaction) => Promise<Result>,
  isolation: "read committed" | "repeatable read" = "read committed",
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    await client.query(`begin isolation level ${isolation}`);
    const result = await run(drizzle(client));
    await client.query("commit");
    client.release();
    return result;
  } catch (error) {
    // A connection that cannot roll back is discarded.
    await client.query("rollback").then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}
