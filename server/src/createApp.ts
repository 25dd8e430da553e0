import type { PurchaseVerifier } from "@copaviva/core/accounts";
import { API_PREFIX } from "@copaviva/core/contract";
import cors from "cors";
import { sql } from "drizzle-orm";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import { createAccountHandlers } from "./accounts";
import { createAuthenticator, createAuthHandlers } from "./auth";
import { createCalendarHandlers } from "./calendar";
import {
  createChampionshipHandlers,
  createOperationHandlers,
  type ChampionshipStore,
} from "./championships";
import type { Database } from "./database";
import { createDiscoveryHandlers, createFollowHandlers } from "./discovery";
import { createApiRouter, createErrorHandler, rejectUnknownPath, type RouteHandlers } from "./http";
import { createLiveHandlers, type LiveUpdates } from "./live";
import type { Logger } from "./logger";
import type { Mailer } from "./mail";
import type { MediaStore } from "./media";
import { createNotificationHandlers } from "./notifications";
import type { ServerSettings } from "./settings";
import { createWebRouter } from "./web";

type AppDependencies = {
  settings: ServerSettings;
  logger: Logger;
  database: Database;
  store: ChampionshipStore;
  media: MediaStore;
  liveUpdates: LiveUpdates;
  mailer: Mailer;
  purchaseVerifier?: PurchaseVerifier;
  pageHandler?: RequestHandler;
};

export function createApp(dependencies: AppDependencies): Express {
  const { settings, logger, database } = dependencies;
  const handlers: RouteHandlers = {
    ...createAuthHandlers(dependencies),
    ...createAccountHandlers(dependencies),
    ...createNotificationHandlers(dependencies),
    ...createDiscoveryHandlers(dependencies),
    ...createFollowHandlers(dependencies),
    ...createChampionshipHandlers(dependencies),
    ...createOperationHandlers(dependencies),
    ...createCalendarHandlers(dependencies),
    ...createLiveHandlers(dependencies),
  };

  const app = express();
  app.set("trust proxy", settings.TRUST_PROXY);
  app.disable("x-powered-by");
  // Sessions are bearer tokens and never cookies, so any origin may call the API.
  app.use(cors({ maxAge: 86_400, exposedHeaders: "Retry-After" }));
  app.use(
    API_PREFIX,
    createApiRouter({ ...dependencies, handlers, authenticate: createAuthenticator(database) }),
  );

  const imageSources = ["'self'", "data:", "blob:", settings.PUBLIC_URL];
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          imgSrc: imageSources,
          connectSrc: imageSources,
          upgradeInsecureRequests: null,
        },
      },
      crossOriginResourcePolicy: { policy: "cross-origin" },
    }),
  );
  app.get("/healthz", async (_request, response) => {
    await database.execute(sql`select 1`);
    response.set("Cache-Control", "no-store").json({ status: "ok" });
  });
  app.use(
    "/media",
    express.static(settings.MEDIA_DIR, {
      immutable: true,
      maxAge: "30d",
      index: false,
      redirect: false,
    }),
    rejectUnknownPath,
  );
  app.use(dependencies.pageHandler ?? createWebRouter(dependencies));
  app.use(rejectUnknownPath);
  app.use(createErrorHandler(logger));
  return app;
}
