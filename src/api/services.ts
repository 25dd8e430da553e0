import type { Api } from "@copaviva/core/contract";
import { requireDefined } from "@copaviva/core/lib";
import { createContext, use } from "react";

export type Offer = {
  id: string;
  period: "monthly" | "annual";
  /** Formatted by the store, in the buyer's currency. */
  price: string;
};

/** `proof` is whatever the server's PurchaseVerifier checks with the store. */
export type Purchase = { proof: string };

export interface Billing {
  getOffers(): Promise<Offer[]>;
  /** Resolves to null if the user cancels, and rejects if the purchase fails. */
  purchase(offerId: string): Promise<Purchase | null>;
  /** Asks the store for an earlier purchase, which may prompt the user. */
  restore(): Promise<Purchase | null>;
  /** The active purchase known to this device, without prompting. */
  entitlement(): Promise<Purchase | null>;
}

export type PushNotification = {
  title: string;
  body: string;
  path: string;
  /** True when the user tapped it outside the app. */
  wasOpened: boolean;
};

export interface PushGateway {
  /** Resolves to null if the user denies permission. */
  register(userId: string): Promise<{ token: string; platform: "ios" | "android" | "web" } | null>;
  /** Returns the function that removes the handler. */
  onNotification(handler: (notification: PushNotification) => void): () => void;
  unregister(): Promise<void>;
}

export type Services = { api: Api; billing?: Billing; pushGateway?: PushGateway };

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return requireDefined(use(ServicesContext), "ServicesContext");
}
