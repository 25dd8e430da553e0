import { DomainError } from "../messages";
import type { OwnerBenefits, User } from "../model";

export type PlanState = Pick<User, "plan" | "planExpiresAt" | "verified">;

/** `purchaseId` stays the same across renewals of one subscription. */
export type VerifiedPurchase = { purchaseId: string; expiresAt: string };

export interface PurchaseVerifier {
  /** Checks `proof` with the store. Resolves to null if the store does not recognize it. */
  verify(proof: string): Promise<VerifiedPurchase | null>;
}

export function getBenefits(
  { plan, planExpiresAt, verified }: PlanState,
  now: string,
): OwnerBenefits {
  const isPro = plan === "pro" && (planExpiresAt === null || planExpiresAt > now);
  return { isPro, isVerified: isPro && verified };
}

export function requireActivePurchase(
  purchase: VerifiedPurchase | null,
  now: string,
): VerifiedPurchase {
  if (!purchase || Date.parse(purchase.expiresAt) <= Date.parse(now))
    throw new DomainError("invalid_purchase");
  return { ...purchase, expiresAt: new Date(purchase.expiresAt).toISOString() };
}

/** Restoring an older purchase never shortens a plan. */
export function extendPlan(
  user: PlanState,
  expiresAt: string,
): Pick<User, "plan" | "planExpiresAt"> {
  return {
    plan: "pro",
    planExpiresAt: getBenefits(user, expiresAt).isPro ? user.planExpiresAt : expiresAt,
  };
}
