import type { RouteName, Routes } from "../contract";
import type { CommandName } from "./commands";
import type { PersonalViewName, SharedViewName } from "./views";

/** Routes that reach beyond one championship's state, so each host implements them on its own storage. */
export type HostRouteName = Exclude<RouteName, CommandName | PersonalViewName | SharedViewName>;

/** `Session` is guaranteed unless the route is public. */
export type RouteSession<Name extends RouteName, Session> = Routes[Name] extends { isPublic: true }
  ? Session | null
  : Session;
