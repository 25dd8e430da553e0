import type { CollectionName, CollectionRows } from "@copaviva/core/model";
import {
  adjustments,
  announcements,
  links,
  matches,
  moderators,
  photos,
  players,
  reports,
  sponsors,
  teams,
} from "../database";

/** Parents precede their children. `satisfies` fails if a table lacks a field of its row type. */
export const COLLECTION_TABLES = {
  teams,
  players,
  matches,
  reports,
  adjustments,
  announcements,
  photos,
  sponsors,
  moderators,
  links,
} satisfies {
  [Name in CollectionName]: { $inferSelect: CollectionRows[Name] };
};

export const COLLECTION_NAMES = Object.keys(COLLECTION_TABLES) as CollectionName[];
