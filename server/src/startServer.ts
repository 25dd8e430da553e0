import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { PurchaseVerifier } from "@copaviva/core/accounts";
import type { RequestHandler } from "express";
import { ChampionshipStore } from "./championships";
import { createApp } from "./createApp";
import { createDatabase, migrateDatabase } from "./database";
import { startWorker } from "./jobs";
import { LiveUpdates } from "./live";
import { createLogger } from "./logger";
import type { Mailer } from "./mail";
import { MediaStore } from "./media";
import { createNotificationTasks, type PushSender } from "./notifications";
import type { ServerSettings } from "./settings";

export type ServerServices = {
  mailer: Mailer;
  /** Without one, notifications reach the inbox and mail only. */
  pushSender?: PushSender;
  /** Without one, every purchase is refused. */
  purchaseVerifier?: PurchaseVerifier;
  /** Serves the app's pages in place of the web build. */
  pageHandler?: RequestHandler;
};

type RunningServer = { port: number; stop: () => Promise<void> };

const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_SWEEP_INTERVAL_MS = 100;

export async function startServer(
  settings: ServerSettings,
  services: ServerServices,
): Promise<RunningServer> {
  const logger = createLogger(settings.LOG_LEVEL);
  const database = createDatabase(settings.DATABASE_URL, logger);
  await migrateDatabase(database);

  const liveUpdates = new LiveUpdates(settings.DATABASE_URL, database, logger);
  const media = new MediaStore(settings.MEDIA_DIR, logger);
  const dependencies = {
    ...services,
    settings,
    logger,
    database,
    liveUpdates,
    media,
    store: new ChampionshipStore(database),
  };
  await liveUpdates.connect();
  const worker = await startWorker(database, logger, {
    ...createNotificationTasks(dependencies),
    deleteMedia: ({ paths }) => media.deletePaths(paths),
  });

  const server = createServer(createApp(dependencies));
  // Longer than the usual 60 s idle timeout of a proxy, so the proxy never reuses a closed socket.
  server.keepAliveTimeout = 65_000;
  await once(
    server.listen({ port: settings.PORT, host: settings.HOST, backlog: 4096 }),
    "listening",
  );
  const { port } = server.address() as AddressInfo;
  logger.info({ port }, "Server listening");

  async function stop(): Promise<void> {
    const closed = once(server.close(), "close");
    const idleSweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await liveUpdates.close();
    await closed;
    clearInterval(idleSweep);
    clearTimeout(deadline);
    await worker.stop();
    await database.$client.end();
  }
  return { port, stop };
}

/** Finishes the requests in flight, then exits. */
export function stopOnSignals(server: RunningServer): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ["SIGTERM", "SIGINT"]) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => process.exit(0));
    });
  }
}
