import { z } from "zod";

export type RouteDefinition = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  /** Callable without a session. */
  isPublic?: true;
  /** Sent as the query string for GET, and otherwise as the body. */
  input?: z.ZodObject;
  /** Omitted when the answer is 204. */
  output?: z.ZodType;
  /** The body is multipart, with an image in `file`. */
  upload?: "photo" | "logo";
  /** Set when the answer is not JSON. */
  contentType?: "text/csv" | "text/calendar" | "text/event-stream";
};

export type RouteTable = Record<string, RouteDefinition>;

export const API_PREFIX = "/api/v1";

export function createListSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

export function listPathParams(route: RouteDefinition): string[] {
  return route.path
    .split("/")
    .filter((segment) => segment.startsWith(":"))
    .map((segment) => segment.slice(1));
}
