import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import {
  API_PREFIX,
  getRoute,
  listPathParams,
  ROUTE_NAMES,
  type RouteDefinition,
} from "@copaviva/core/contract";
import { z } from "zod";

const errorSchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.string().optional() }),
});

function describeRequest(route: RouteDefinition): RouteConfig["request"] {
  const params = z.object(
    Object.fromEntries(listPathParams(route).map((name) => [name, z.string()])),
  );
  if (route.upload) {
    const schema = z.object({ ...route.input?.shape, file: z.string().meta({ format: "binary" }) });
    return { params, body: { content: { "multipart/form-data": { schema } } } };
  }
  if (route.method === "GET" || !route.input) return { params, query: route.input };
  return { params, body: { content: { "application/json": { schema: route.input } } } };
}

export function createOpenApiDocument(
  publicUrl: string,
): ReturnType<OpenApiGeneratorV31["generateDocument"]> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "session", { type: "http", scheme: "bearer" });
  for (const name of ROUTE_NAMES) {
    const route = getRoute(name);
    registry.registerPath({
      operationId: name,
      summary: route.summary,
      method: route.method.toLowerCase() as RouteConfig["method"],
      path: route.path.replace(/:(\w+)/g, "{$1}"),
      security: route.isPublic ? [{}, { session: [] }] : [{ session: [] }],
      request: describeRequest(route),
      responses: {
        ...(route.output
          ? {
              200: {
                description: "Success",
                content: { [route.contentType ?? "application/json"]: { schema: route.output } },
              },
            }
          : { 204: { description: "Success" } }),
        default: {
          description: "Refusal or failure",
          content: { "application/json": { schema: errorSchema } },
        },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Copaviva", version: "1" },
    servers: [{ url: publicUrl + API_PREFIX }],
  });
}
