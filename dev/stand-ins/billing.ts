import dayjs from "dayjs";
import type { Billing, Offer, Purchase } from "@/api";
import { createId } from "../createId";
import { createLocalProof } from "./purchases";

const OFFERS: Offer[] = [
  { id: "month", period: "monthly", price: "R$ 19,90" },
  { id: "year", period: "annual", price: "R$ 159,90" },
];

/** Completes every purchase at once, without a store. */
export function createLocalBilling(): Billing {
  let activePurchase: Purchase | null = null;
  return {
    getOffers: async () => OFFERS,
    async purchase(offerId) {
      const expiresAt = dayjs()
        .add(1, offerId === "year" ? "year" : "month")
        .toISOString();
      activePurchase = { proof: createLocalProof({ purchaseId: createId(), expiresAt }) };
      return activePurchase;
    },
    restore: async () => activePurchase,
    entitlement: async () => activePurchase,
  };
}
