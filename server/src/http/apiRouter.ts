import { getRoute, parseInput, ROUTE_NAMES, type RouteName } from "@copaviva/core/contract";
import { MINUTE_MS } from "@copaviva/core/lib";
import { DomainError } from "@copaviva/core/messages";
import { isSharedView, type RouteSession } from "@copaviva/core/operations";
import { Router, type Request, type Response } from "express";
import type { Database } from "../database";
import type { Logger } from "../logger";
import type { ServerSettings } from "../settings";
import { rejectUnknownPath } from "./errors";
import { getLanguage, type RouteHandlers, type Session } from "./handlers";
import { createOpenApiDocument } from "./openApi";
import { createRateLimit } from "./rateLimit";
import { readFields } from "./requestBody";
import { ResponseBody } from "./ResponseBody";

type Dependencies = {
  settings: ServerSettings;
  logger: Logger;
  database: Database;
  handlers: RouteHandlers;
  authenticate: (authorization: string) => Promise<Session>;
};

export function createApiRouter({
  settings,
  logger,
  database,
  handlers,
  authenticate,
}: Dependencies): Router {
  const mediaBaseUrl = `${settings.PUBLIC_URL}/media/`;
  const writeLimit = createRateLimit(database, {
    name: "writes",
    limit: settings.WRITES_PER_MINUTE,
    windowMs: MINUTE_MS,
    errorCode: "write_rate_limit",
  });

  // Only the route's name is logged: paths carry invite codes and single-use links.
  function logWhenFinished(name: RouteName, response: Response): void {
    const level = getRoute(name).method === "GET" ? "debug" : "info";
    if (!logger.isLevelEnabled(level)) return;
    const startedAt = Date.now();
    response.once("finish", () =>
      logger[level](
        { route: name, status: response.statusCode, durationMs: Date.now() - startedAt },
        "Request",
      ),
    );
  }

  async function handleRequest<Name extends RouteName>(
    name: Name,
    request: Request,
    response: Response,
  ): Promise<void> {
    const route = getRoute(name);
    logWhenFinished(name, response);
    const { authorization } = request.headers;
    if (!authorization && !route.isPublic) throw new DomainError("unauthenticated");
    const session = authorization ? await authenticate(authorization) : null;
    if (session && route.method !== "GET") await writeLimit.consume(session.user.id);

    const input = parseInput(name, request.params, await readFields(route, request, response));
    const output: unknown = await handlers[name](input, {
      session: session as RouteSession<Name, Session>,
      language: getLanguage(request),
      now: new Date().toISOString(),
      mediaBaseUrl,
      request,
      response,
    });

    if (response.headersSent) return;
    if (!route.output) response.status(204).end();
    else if (output instanceof ResponseBody) output.send(request, response);
    else
      new ResponseBody(typeof output === "string" ? output : JSON.stringify(output), {
        contentType: route.contentType,
      }).send(request, response);
  }

  const router = Router();
  // Express tries routes in order, so the most requested ones go first.
  for (const name of new Set([...ROUTE_NAMES.filter(isSharedView), ...ROUTE_NAMES])) {
    const { method, path } = getRoute(name);
    router[method.toLowerCase() as Lowercase<typeof method>](path, (request, response) =>
      handleRequest(name, request, response),
    );
  }
  let openApiBody: ResponseBody | undefined;
  router.get("/openapi.json", (request, response) => {
    openApiBody ??= new ResponseBody(JSON.stringify(createOpenApiDocument(settings.PUBLIC_URL)));
    openApiBody.send(request, response);
  });
  return router.use(rejectUnknownPath);
}
