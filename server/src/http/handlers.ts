import type { ParsedInput, RouteName, RouteOutput } from "@copaviva/core/contract";
import { selectLanguage } from "@copaviva/core/messages";
import type { Language, User } from "@copaviva/core/model";
import type { RouteSession } from "@copaviva/core/operations";
import type { Request, Response } from "express";
import type { ResponseBody } from "./ResponseBody";

export type Session = { user: User; tokenHash: string };

export type RequestContext<CallerSession = Session | null> = {
  session: CallerSession;
  language: Language;
  now: string;
  mediaBaseUrl: string;
  request: Request;
  response: Response;
};

export type RouteHandler<Name extends RouteName> = (
  input: ParsedInput<Name>,
  context: RequestContext<RouteSession<Name, Session>>,
) => Promise<RouteOutput<Name> | ResponseBody>;

export type RouteHandlers<Names extends RouteName = RouteName> = {
  [Name in Names]: RouteHandler<Name>;
};

export function getLanguage(request: Request): Language {
  return selectLanguage(request.acceptsLanguages());
}
