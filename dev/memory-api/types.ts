import type { PurchaseVerifier } from "@copaviva/core/accounts";
import type { ParsedInput, RouteOutput } from "@copaviva/core/contract";
import type { HostRouteName, RouteSession } from "@copaviva/core/operations";
import type { MemoryRequest, MemorySession } from "./MemoryStorage";

export type MemoryHandlers<Names extends HostRouteName = HostRouteName> = {
  [Name in Names]: (
    input: ParsedInput<Name>,
    request: MemoryRequest<RouteSession<Name, MemorySession>>,
  ) => RouteOutput<Name> | Promise<RouteOutput<Name>>;
};

export type MemoryServices = {
  sendCode: (email: string, code: string) => void;
  purchaseVerifier: PurchaseVerifier;
};
