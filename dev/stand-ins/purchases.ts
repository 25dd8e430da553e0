import type { PurchaseVerifier, VerifiedPurchase } from "@copaviva/core/accounts";

export function createLocalProof({ purchaseId, expiresAt }: VerifiedPurchase): string {
  return `local ${purchaseId} ${expiresAt}`;
}

/** Believes any proof made by `createLocalProof`. */
export const localPurchaseVerifier: PurchaseVerifier = {
  async verify(proof) {
    const [prefix, purchaseId, expiresAt = ""] = proof.split(" ");
    return prefix === "local" && purchaseId && Date.parse(expiresAt)
      ? { purchaseId, expiresAt }
      : null;
  },
};
