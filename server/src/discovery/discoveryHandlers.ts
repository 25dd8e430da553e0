import type { ParsedInput } from "@copaviva/core/contract";
import { listBoundingBoxes, listSearchWords, selectNearby } from "@copaviva/core/discovery";
import { indexById } from "@copaviva/core/lib";
import { LIMITS } from "@copaviva/core/model";
import { and, eq, inArray, or, sql } from "drizzle-orm";
import { championships, type Database } from "../database";
import type { RouteHandlers } from "../http";
import { IS_LISTED, listCards, requireOrganizer } from "./cards";

// In a dense city a small circle already fills the page, so the larger ones are never read.
const RADIUS_FRACTIONS = [1 / 9, 1 / 3, 1];

async function findNearest(
  database: Database,
  search: ParsedInput<"listNearby">,
): Promise<{ item: { id: string }; distanceKm: number }[]> {
  const { id, lat, lng, status, modality } = championships;
  let nearest: { item: { id: string }; distanceKm: number }[] = [];
  for (const radiusKm of RADIUS_FRACTIONS.map((fraction) => fraction * search.radiusKm)) {
    const boxConditions = listBoundingBoxes(search, radiusKm).map(
      (box) =>
        sql`point(${lng}, ${lat}) <@ box(point(${box.west}, ${box.south}), point(${box.east}, ${box.north}))`,
    );
    const candidates = await database
      .select({ id, lat, lng, status })
      .from(championships)
      .where(
        and(IS_LISTED, or(...boxConditions), search.modality && eq(modality, search.modality)),
      );
    nearest = selectNearby(candidates, { ...search, radiusKm });
    if (nearest.length === LIMITS.searchResults) break;
  }
  return nearest;
}

export function createDiscoveryHandlers({
  database,
}: {
  database: Database;
}): RouteHandlers<"listNearby" | "searchChampionships" | "getOrganizer"> {
  return {
    async listNearby(search, context) {
      const nearest = await findNearest(database, search);
      const cards = indexById(
        await listCards(
          database,
          context,
          inArray(
            championships.id,
            nearest.map(({ item }) => item.id),
          ),
        ),
      );
      return {
        items: nearest.flatMap(({ item, distanceKm }) => {
          const card = cards.get(item.id);
          return card ? [{ ...card, distanceKm }] : [];
        }),
      };
    },

    async searchChampionships({ query, modality }, context) {
      // Search words contain no punctuation, so they cannot break out of the quotes.
      const prefixQuery = listSearchWords(query)
        .map((word) => `'${word}':*`)
        .join(" & ");
      const matchesName = sql`array_to_tsvector(${championships.searchWords}) @@ ${prefixQuery}::tsquery`;
      return {
        items: await listCards(
          database,
          context,
          and(IS_LISTED, modality && eq(championships.modality, modality), matchesName),
          LIMITS.searchResults,
        ),
      };
    },

    async getOrganizer({ organizerId }, context) {
      const organizer = await requireOrganizer(database, organizerId, context.now);
      return {
        ...organizer,
        championships: await listCards(
          database,
          context,
          and(IS_LISTED, eq(championships.ownerId, organizerId)),
        ),
      };
    },
  };
}
