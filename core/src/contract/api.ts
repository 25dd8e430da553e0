import type { z } from "zod";
import { DomainError, ValidationError, type ErrorBody } from "../messages";
import type { Language, StoredImage } from "../model";
import { codeField, idField } from "./fields";
import { listPathParams } from "./route";
import { getRoute, ROUTE_NAMES, type RouteName, type Routes } from "./routes";

type PathParams<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Record<Name, string> & PathParams<Rest>
  : Path extends `${string}:${infer Name}`
    ? Record<Name, string>
    : object;

/** A Blob in browsers and Node; a file reference in React Native's FormData. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

type FileInput<Name extends RouteName, File> = Routes[Name] extends { upload: string }
  ? { file: File }
  : object;

/** Path parameters and fields in one flat object. */
export type RouteInput<Name extends RouteName> = PathParams<Routes[Name]["path"]> &
  (Routes[Name] extends { input: infer Schema } ? z.input<Schema> : object) &
  FileInput<Name, UploadFile>;

export type ParsedInput<Name extends RouteName> = PathParams<Routes[Name]["path"]> &
  (Routes[Name] extends { input: infer Schema } ? z.output<Schema> : object);

/** `id` identifies what the command creates: the caller's id if given, else a generated one. */
export type CommandInput<Name extends RouteName> = ParsedInput<Name> &
  FileInput<Name, StoredImage> & { id: string };

export type RouteOutput<Name extends RouteName> = Routes[Name] extends { output: infer Schema }
  ? z.output<Schema>
  : void;

export type RequestOptions = {
  token: string | null;
  language: Language;
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
};

export interface Api {
  /** The origin of shared links and calendar feeds. */
  readonly baseUrl: string;
  /** Rejects with an ApiError for a refusal and a ConnectionError when no answer arrives. */
  request<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    options: RequestOptions,
  ): Promise<RouteOutput<Name>>;
  /** Reports the championship's version on every connection and change. Returns an unsubscribe function. */
  subscribe(
    championshipId: string,
    options: RequestOptions,
    onVersion: (version: number) => void,
  ): () => void;
  checkHealth(): Promise<boolean>;
}

export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

export class ConnectionError extends Error {
  readonly reason: "unreachable" | "timeout";

  constructor(reason: "unreachable" | "timeout") {
    super(`Request failed: ${reason}`);
    this.reason = reason;
  }
}

export type ApiClient = {
  [Name in RouteName]: (input: RouteInput<Name>) => Promise<RouteOutput<Name>>;
};

/** Exposes `send` as one method per route. */
export function createApiClient(
  send: <Name extends RouteName>(name: Name, input: RouteInput<Name>) => Promise<RouteOutput<Name>>,
): ApiClient {
  const methods = ROUTE_NAMES.map((name) => [
    name,
    (input: RouteInput<typeof name>) => send(name, input),
  ]);
  return Object.fromEntries(methods) as ApiClient;
}

/** Splits a flat input into the request path and the remaining fields. */
export function splitInput(
  name: RouteName,
  input: object,
): { path: string; fields: Record<string, unknown> } {
  const fields: Record<string, unknown> = { ...input };
  const path = getRoute(name).path.replace(/:(\w+)/g, (_, param: string) => {
    const value = String(fields[param]);
    delete fields[param];
    return encodeURIComponent(value);
  });
  return { path, fields };
}

/** A malformed path parameter cannot name anything, so it is a 404 and not a 422. */
export function parseInput<Name extends RouteName>(
  name: Name,
  params: Record<string, unknown>,
  fields: unknown,
): ParsedInput<Name> {
  const route = getRoute(name);
  const parsedParams = listPathParams(route).map((param) => {
    const result = (param === "inviteCode" ? codeField : idField).safeParse(params[param]);
    if (!result.success) throw new DomainError("not_found");
    return [param, result.data] as const;
  });
  const result = route.input?.safeParse(fields, { reportInput: true });
  const issue = result?.error?.issues[0];
  if (issue) throw new ValidationError(issue);
  return { ...result?.data, ...Object.fromEntries(parsedParams) } as ParsedInput<Name>;
}
