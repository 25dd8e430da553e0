import { LIMITS, type Championship } from "../model";
import { computeDistanceKm, type Coordinates } from "./distance";

/** Whether search, Discover, an organizer's page and search engines may list it. */
export function isListed({ registration, status }: Championship): boolean {
  return registration === "open" && status !== "draft";
}

export function selectNearby<Item extends Coordinates & Pick<Championship, "status">>(
  listedItems: readonly Item[],
  search: Coordinates & { radiusKm: number },
): { item: Item; distanceKm: number }[] {
  return listedItems
    .map((item) => ({ item, distanceKm: computeDistanceKm(search, item) }))
    .filter(({ item, distanceKm }) => item.status !== "finished" && distanceKm <= search.radiusKm)
    .sort((left, right) => left.distanceKm - right.distanceKm)
    .slice(0, LIMITS.searchResults);
}
