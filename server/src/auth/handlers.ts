import { createHmac, randomUUID } from "node:crypto";
import { buildUser, createSignInCode, isCodeUsable, toUserView } from "@copaviva/core/accounts";
import { DAY_MS, HOUR_MS, requireDefined } from "@copaviva/core/lib";
import { DomainError } from "@copaviva/core/messages";
import { LIMITS } from "@copaviva/core/model";
import { and, eq, lt, sql } from "drizzle-orm";
import { sessions, signInCodes, users, type Database } from "../database";
import { createRateLimit, type RouteHandlers } from "../http";
import type { Logger } from "../logger";
import { buildCodeMail, type Mailer } from "../mail";
import { generateSecureRandom } from "../secureRandom";
import type { ServerSettings } from "../settings";
import { createSession } from "./sessions";

type Dependencies = {
  settings: ServerSettings;
  database: Database;
  mailer: Mailer;
  logger: Logger;
};

export function createAuthHandlers({
  settings,
  database,
  mailer,
  logger,
}: Dependencies): RouteHandlers<"requestCode" | "verifyCode" | "signOut"> {
  const addressLimit = createRateLimit(database, {
    name: "codes_by_address",
    limit: settings.CODES_PER_HOUR,
    windowMs: HOUR_MS,
    errorCode: "hourly_code_limit",
  });
  const emailLimits = [
    createRateLimit(database, {
      name: "codes_by_hour",
      limit: LIMITS.codesPerEmailPerHour,
      windowMs: HOUR_MS,
      errorCode: "hourly_code_limit",
    }),
    createRateLimit(database, {
      name: "codes_by_day",
      limit: LIMITS.codesPerEmailPerDay,
      windowMs: DAY_MS,
      errorCode: "daily_code_limit",
    }),
  ];
  const hashCode = (email: string, code: string): string =>
    createHmac("sha256", settings.CODE_SECRET).update(`${email} ${code}`).digest("hex");

  async function consumeCode(email: string, code: string, now: string): Promise<boolean> {
    const [attempt] = await database
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(eq(signInCodes.email, email))
      .returning();
    if (!attempt || !isCodeUsable(attempt, now)) return false;
    // Of two concurrent requests with the right code, only one deletes the row.
    const { rowCount } = await database
      .delete(signInCodes)
      .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, hashCode(email, code))));
    return rowCount === 1;
  }

  return {
    async requestCode({ email }, { request, language, now }) {
      await addressLimit.consume(request.ip ?? "");
      for (const limit of emailLimits) await limit.consume(email);
      const code = createSignInCode(generateSecureRandom);
      const row = { email, codeHash: hashCode(email, code), attemptCount: 0, createdAt: now };
      await database
        .delete(signInCodes)
        .where(lt(signInCodes.createdAt, sql`now() - interval '1 day'`));
      await database
        .insert(signInCodes)
        .values(row)
        .onConflictDoUpdate({ target: signInCodes.email, set: row });
      try {
        await mailer.send(buildCodeMail(email, code, language));
      } catch (error) {
        logger.error({ error }, "Failed to send a sign-in code");
        // An outage of the mail server must not lock the address out afterwards.
        for (const limit of emailLimits) await limit.refund(email);
        throw new DomainError("mail_unavailable");
      }
    },

    async verifyCode({ email, code }, { language, now }) {
      if (!(await consumeCode(email, code, now))) throw new DomainError("invalid_code");
      const [row] = await database
        .insert(users)
        .values(buildUser(randomUUID(), email, language))
        .onConflictDoUpdate({ target: users.email, set: { language } })
        .returning();
      const user = requireDefined(row, "the upserted user");
      return { token: await createSession(database, user.id, now), user: toUserView(user, now) };
    },

    async signOut(_input, { session }) {
      await database.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
    },
  };
}
