import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { canViewChampionship } from "@copaviva/core/access";
import { idField } from "@copaviva/core/contract";
import { isListed } from "@copaviva/core/discovery";
import type { ChampionshipState } from "@copaviva/core/model";
import { Router, static as serveStatic } from "express";
import serveCompressed from "express-static-gzip";
import { createStateCache, type ChampionshipStore } from "../championships";
import { getLanguage, rejectUnknownPath, ResponseBody } from "../http";
import type { Logger } from "../logger";
import { WEB_BUILD_DIRECTORY } from "../paths";
import type { ServerSettings } from "../settings";
import { renderPreviewImage } from "./previewImage";
import { renderPreviewPage } from "./previewPage";

/** Files in these directories have a content hash in their name. */
const HASHED_DIRECTORIES = ["_expo", "assets"];

export function createWebRouter({
  settings,
  store,
  logger,
}: {
  settings: ServerSettings;
  store: ChampionshipStore;
  logger: Logger;
}): Router {
  const router = Router();
  const appHtmlPath = path.join(WEB_BUILD_DIRECTORY, "index.html");
  if (!existsSync(appHtmlPath)) {
    logger.warn("No web build in dist/, so only the API is served. Run `npm run build`.");
    return router;
  }
  const appHtml = readFileSync(appHtmlPath, "utf8");
  const appPage = new ResponseBody(appHtml, { contentType: "text/html" });
  const getImage = createStateCache<Promise<Buffer>>();
  const pageCaches = {
    en: createStateCache<ResponseBody>(),
    "pt-BR": createStateCache<ResponseBody>(),
  };

  /** Page requests carry no session, so they get only what a visitor may see. */
  async function findPublicState(rawId: string): Promise<ChampionshipState | undefined> {
    const id = idField.safeParse(rawId).data;
    const snapshot = id ? await store.find(id) : undefined;
    return snapshot && canViewChampionship(snapshot.state, null) ? snapshot.state : undefined;
  }

  for (const directory of HASHED_DIRECTORIES) {
    const options = {
      enableBrotli: true,
      orderPreference: ["br"],
      index: false as const,
      serveStatic: { immutable: true, maxAge: "1y" },
    };
    router.use(
      `/${directory}`,
      serveCompressed(path.join(WEB_BUILD_DIRECTORY, directory), options),
      rejectUnknownPath,
    );
  }
  // Dotfiles are allowed for .well-known, where the app-link association files go.
  router.use(
    serveStatic(WEB_BUILD_DIRECTORY, { index: false, redirect: false, dotfiles: "allow" }),
  );

  router.get("/championship/:id/preview.png", async (request, response) => {
    const state = (await findPublicState(request.params.id)) ?? rejectUnknownPath();
    response
      .type("png")
      .set("Cache-Control", "no-cache")
      .send(await getImage(state, () => renderPreviewImage(state.championship)));
  });

  router.get("/championship/:id{/*page}", async (request, response, next) => {
    const state = await findPublicState(request.params.id);
    if (!state) return next();
    if (!isListed(state.championship)) response.set("X-Robots-Tag", "noindex");
    const language = getLanguage(request);
    pageCaches[language](
      state,
      () =>
        new ResponseBody(renderPreviewPage(appHtml, state, language, settings.PUBLIC_URL), {
          contentType: "text/html",
        }),
    ).send(request, response);
  });

  router.get("/{*page}", (request, response) => {
    if (request.path !== "/") response.set("X-Robots-Tag", "noindex");
    appPage.send(request, response);
  });
  return router;
}
