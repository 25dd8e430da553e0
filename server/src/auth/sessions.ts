import { hash, randomBytes } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@copaviva/core/lib";
import { DomainError } from "@copaviva/core/messages";
import { LIMITS } from "@copaviva/core/model";
import { and, eq, lt, sql } from "drizzle-orm";
import { createBatchLookup, sessions, users, type Database } from "../database";
import type { Session } from "../http";

const TOKEN_BYTES = 32;
const MAX_IDLE_MS = LIMITS.sessionIdleDays * DAY_MS;

export async function createSession(
  database: Database,
  userId: string,
  now: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  const expiryThreshold = new Date(Date.parse(now) - MAX_IDLE_MS).toISOString();
  await database
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), lt(sessions.lastUsedAt, expiryThreshold)));
  await database
    .insert(sessions)
    .values({ tokenHash: hash("sha256", token), userId, lastUsedAt: now });
  return token;
}

export function createAuthenticator(
  database: Database,
): (authorization: string) => Promise<Session> {
  const query = database
    .select({ tokenHash: sessions.tokenHash, lastUsedAt: sessions.lastUsedAt, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder("keys")})`)
    .prepare("find_sessions");
  const findSession = createBatchLookup(
    (keys) => query.execute({ keys }),
    (row) => row.tokenHash,
  );

  return async (authorization) => {
    const session = await findSession(
      hash("sha256", /^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? ""),
    );
    const idleMs = session ? Date.now() - Date.parse(session.lastUsedAt) : Infinity;
    if (!session || idleMs > MAX_IDLE_MS) throw new DomainError("unauthenticated");
    // Recorded at most hourly, so that reads stay reads.
    if (idleMs > HOUR_MS)
      await database
        .update(sessions)
        .set({ lastUsedAt: new Date().toISOString() })
        .where(eq(sessions.tokenHash, session.tokenHash));
    return session;
  };
}
