import { normalizeText } from "../lib";
import { LIMITS, type Championship } from "../model";
import { computeDistanceKm, type Coordinates } from "./distance";

/** Whether search, Discover, an organizer's page and search engines may list it. */
export function isListed({ registration, status }: Championship): boolean {
  return registration === "open" && status !== "draft";
}

/** A name matches a search when each word of the query starts one of its words. */
export function listSearchWords(text: string): string[] {
  return normalizeText(text).match(/[0-9a-z\u00c0-\u1fff\u3040-\ud7ff]+/g) ?? [];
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
