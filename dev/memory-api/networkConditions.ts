import { ConnectionError, type Api } from "@copaviva/core/contract";
import { REQUEST_TIMEOUT_MS } from "@/api/httpRequests";

/** `failureRate` runs from 0 to 1. */
type NetworkConditions = { delayMs: number; failureRate: number };

/** Half of the failures lose the answer after the request took effect, as a bad connection does. */
export function applyNetworkConditions(api: Api, { delayMs, failureRate }: NetworkConditions): Api {
  return {
    ...api,
    checkHealth: async () => failureRate < 1,
    async request(name, input, options) {
      await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, REQUEST_TIMEOUT_MS)));
      if (delayMs >= REQUEST_TIMEOUT_MS) throw new ConnectionError("timeout");
      const sample = Math.random();
      if (sample < failureRate / 2) throw new ConnectionError("unreachable");
      const output = await api.request(name, input, options);
      if (sample < failureRate) throw new ConnectionError("unreachable");
      return output;
    },
  };
}
