import type { Api } from "@copaviva/core/contract";
import { copyText } from "@/lib/shareText";
import { showToast } from "@/lib/toast";
import { createMemoryBackend } from "./memory-api";
import { applyNetworkConditions } from "./memory-api/networkConditions";
import { seedDemoData } from "./scenarios/demoData";

function showCode(code: string): void {
  showToast(`Demo code: ${code}`, {
    action: { label: "Copy", onPress: () => void copyText(code) },
  });
}

/** The in-memory API with the demo data. There is no mail, so sign-in codes appear in a toast. */
export function createDemoApi(): Api {
  const backend = createMemoryBackend();
  const seeding = seedDemoData(backend);

  const seededApi: Api = {
    ...backend.api,
    async request(name, input, options) {
      await seeding;
      const output = await backend.api.request(name, input, options);
      if (name === "requestCode" && "email" in input)
        showCode(backend.readCode(String(input.email)));
      return output;
    },
  };
  return applyNetworkConditions(seededApi, {
    delayMs: Number(process.env.EXPO_PUBLIC_DEMO_DELAY_MS ?? 150),
    failureRate: Number(process.env.EXPO_PUBLIC_DEMO_FAILURE_RATE ?? 0),
  });
}
