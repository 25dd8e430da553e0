import { requireViewer } from "@copaviva/core/access";
import { createSession } from "better-sse";
import { toChampionshipScope, toViewContext, type ChampionshipStore } from "../championships";
import type { RouteHandlers } from "../http";
import type { LiveUpdates } from "./LiveUpdates";

const KEEP_ALIVE_MS = 25_000;

export function createLiveHandlers({
  store,
  liveUpdates,
}: {
  store: ChampionshipStore;
  liveUpdates: LiveUpdates;
}): RouteHandlers<"streamEvents"> {
  return {
    async streamEvents({ championshipId }, context) {
      const { request, response } = context;
      const { state, benefits } = await store.read(toChampionshipScope(championshipId));
      requireViewer(state, toViewContext(context, benefits));
      if (response.destroyed) return "";

      const stream = await createSession(request, response, { keepAlive: KEEP_ALIVE_MS });
      let sentVersion = 0;
      function sendVersion(version: number): void {
        if (version <= sentVersion || !stream.isConnected) return;
        sentVersion = version;
        stream.push({ version }, "message", String(version));
      }
      response.once(
        "close",
        liveUpdates.subscribe(championshipId, { sendVersion, close: () => response.destroy() }),
      );
      // Read again after subscribing, so that no write falls between the two.
      sendVersion((await store.find(championshipId))?.state.championship.version ?? 0);
      return "";
    },
  };
}
