import { randomUUID } from "node:crypto";
import { DomainError } from "@copaviva/core/messages";
import type { CommandContext, OwnerBenefits, ViewContext } from "@copaviva/core/model";
import { eq } from "drizzle-orm";
import { users, type Transaction } from "../database";
import type { RequestContext, Session } from "../http";
import { generateSecureRandom } from "../secureRandom";

export function toViewContext(
  { session, language, mediaBaseUrl }: RequestContext,
  benefits: OwnerBenefits,
): ViewContext {
  return { userId: session?.user.id ?? null, language, mediaBaseUrl, benefits };
}

/** A rename does not yet know of the championship that a user's first write joins, so it must wait. */
export async function lockUserName(transaction: Transaction, userId: string): Promise<string> {
  const [user] = await transaction
    .select({ displayName: users.displayName })
    .from(users)
    .where(eq(users.id, userId))
    .for("share");
  if (!user) throw new DomainError("unauthenticated");
  return user.displayName;
}

export function toCommandContext(
  context: RequestContext<Session>,
  benefits: OwnerBenefits,
): CommandContext {
  const { id: userId, displayName: userName } = context.session.user;
  // The time is taken here, under the lock, so that history entries are in time order.
  return {
    ...toViewContext(context, benefits),
    userId,
    userName,
    now: new Date().toISOString(),
    createId: randomUUID,
    random: generateSecureRandom,
  };
}
