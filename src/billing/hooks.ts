import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import {
  sendRequest,
  updateSessionUser,
  useApiMutation,
  useServices,
  type MutationState,
  type Purchase,
} from "@/api";

/** The server alone decides the plan, so it is shown each renewal that the store reports. */
export function useEntitlementSync(): void {
  const { api, billing } = useServices();
  useEffect(() => {
    function syncEntitlement(): void {
      billing
        ?.entitlement()
        .then(
          (purchase) =>
            purchase && sendRequest(api, "submitPurchase", purchase).then(updateSessionUser),
        )
        // Silent: the purchase may be another account's, and Restore reports failures.
        .catch(() => {});
    }
    syncEntitlement();
    const subscription = AppState.addEventListener(
      "change",
      (status) => status === "active" && syncEntitlement(),
    );
    return () => subscription.remove();
  }, [api, billing]);
}

type PurchaseFlow = {
  start: (askStore: () => Promise<Purchase | null>, onNothing?: () => void) => void;
  isPending: boolean;
  hasStoreFailed: boolean;
  redemption: MutationState;
};

/** Asks the store, then redeems its proof with the server. A failed redemption retries without paying again. */
export function usePurchaseFlow(onRedeemed: () => void): PurchaseFlow {
  const storeRequest = useMutation({
    mutationFn: (askStore: () => Promise<Purchase | null>) => askStore(),
  });
  const redemption = useApiMutation("submitPurchase", {
    onSuccess(user) {
      updateSessionUser(user);
      onRedeemed();
    },
  });
  return {
    start: (askStore, onNothing) =>
      storeRequest.mutate(askStore, {
        onSuccess: (purchase) => (purchase ? redemption.submit(purchase) : onNothing?.()),
      }),
    isPending: storeRequest.isPending || redemption.isPending,
    hasStoreFailed: storeRequest.isError,
    redemption,
  };
}
