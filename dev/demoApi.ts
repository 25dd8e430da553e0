import type { Api } from "@copaviva/core/contract";
import { copyText } from "@/lib/shareText";
import { showToast } from "@/lib/toast";
import { createMemoryApi } from "./memory-api";
import { applyNetworkConditions } from "./memory-api/networkConditions";
import { seedDemoData } from "./scenarios/demoData";
import { localPurchaseVerifier } from "./stand-ins/purchases";

/** The in-memory API with the demo data. There is no mail, so sign-in codes appear in a toast. */
export function createDemoApi(): Api {
  let latestCode = "";
  const api = createMemoryApi({
    purchaseVerifier: localPurchaseVerifier,
    sendCode: (_email, code) => (latestCode = code),
  });
  const seeding = seedDemoData({ api, readCode: () => latestCode });

  const seededApi: Api = {
    ...api,
    async request(name, input, options) {
      await seeding;
      const output = await api.request(name, input, options);
      if (name === "requestCode")
        showToast(`Demo code: ${latestCode}`, {
          action: { label: "Copy", onPress: () => void copyText(latestCode) },
        });
      return output;
    },
  };
  return applyNetworkConditions(seededApi, {
    delayMs: Number(process.env.EXPO_PUBLIC_DEMO_DELAY_MS ?? 150),
    failureRate: Number(process.env.EXPO_PUBLIC_DEMO_FAILURE_RATE ?? 0),
  });
}
