import { sql } from "drizzle-orm";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Logger, runMigrations } from "graphile-worker";
import { MIGRATIONS_DIRECTORY } from "../paths";
import { runTransaction, type Database } from "./connection";

/** The lock lets any number of processes start at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('copaviva migrations'))`);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client, logger: new Logger(() => () => {}) });
  });
}
