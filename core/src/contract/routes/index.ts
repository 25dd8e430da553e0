import type { RouteDefinition } from "../route";
import { accountRoutes } from "./accountRoutes";
import { championshipRoutes } from "./championshipRoutes";
import { competitionRoutes } from "./competitionRoutes";
import { contentRoutes } from "./contentRoutes";
import { discoveryRoutes } from "./discoveryRoutes";
import { teamRoutes } from "./teamRoutes";

export const routes = {
  ...accountRoutes,
  ...discoveryRoutes,
  ...championshipRoutes,
  ...teamRoutes,
  ...competitionRoutes,
  ...contentRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

export const ROUTE_NAMES = Object.keys(routes) as RouteName[];

export function getRoute(name: RouteName): RouteDefinition {
  return routes[name];
}
