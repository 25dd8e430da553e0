import { randomUUID } from "node:crypto";
import type { CommandContext, OwnerBenefits, ViewContext } from "@copaviva/core/model";
import type { RequestContext, Session } from "../http";
import { generateSecureRandom } from "../secureRandom";

export function toViewContext(
  { session, language, mediaBaseUrl }: RequestContext,
  benefits: OwnerBenefits,
): ViewContext {
  return { userId: session?.user.id ?? null, language, mediaBaseUrl, benefits };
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
