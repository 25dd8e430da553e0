import type { Api } from "@copaviva/core/contract";
import { Platform } from "react-native";
import { sendRequest, type PushGateway, type PushNotification } from "@/api";

const POLL_INTERVAL_MS = 5000;

/** Raises new inbox entries inside the app, in place of a push service. */
export function createLocalPushGateway(api: Api): PushGateway {
  const handlers = new Set<(notification: PushNotification) => void>();
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let latestId = Infinity;

  async function raiseNewEntries(): Promise<void> {
    const page = await sendRequest(api, "listNotifications", {}).catch(() => null);
    if (!page) return;
    for (const item of page.items.filter(({ id, isRead }) => id > latestId && !isRead).reverse()) {
      handlers.forEach((handler) => handler({ ...item, wasOpened: false }));
    }
    latestId = page.items[0]?.id ?? 0;
  }

  return {
    async register(userId) {
      pollTimer = setInterval(() => void raiseNewEntries(), POLL_INTERVAL_MS);
      await raiseNewEntries();
      return {
        token: `local-${userId}`,
        platform: Platform.select({ ios: "ios", android: "android", default: "web" }),
      };
    },
    onNotification(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async unregister() {
      clearInterval(pollTimer);
      latestId = Infinity;
    },
  };
}
