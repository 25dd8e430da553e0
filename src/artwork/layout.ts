import type { ARTWORK_THEMES } from "@copaviva/core/brand";
import type { Bracket } from "@copaviva/core/contract";
import { createRange } from "@copaviva/core/lib";

/** Artwork is laid out in units of EXPORT_SCALE pixels. */
export const EXPORT_SCALE = 2;

export const ARTWORK_SIZES = {
  feed: { width: 540, height: 675, verticalMargin: 24, maxTableRows: 20, maxMatchRows: 10 },
  // Stories keep clear of the bars that Instagram and WhatsApp draw over the top and bottom.
  story: { width: 540, height: 960, verticalMargin: 84, maxTableRows: 24, maxMatchRows: 12 },
};

export type ArtworkSize = (typeof ARTWORK_SIZES)["feed"];
export type ArtworkTheme = (typeof ARTWORK_THEMES)[keyof typeof ARTWORK_THEMES];

/** The space between the frame's header and footer. */
export type Canvas = { width: number; height: number; theme: ArtworkTheme };

/** Pages of nearly equal length, so that the last image is never almost empty. */
export function splitEvenly<Item>(items: readonly Item[], maxPerPage: number): Item[][] {
  const pageCount = Math.ceil(items.length / maxPerPage);
  const getStartIndex = (pageIndex: number): number =>
    Math.ceil((pageIndex * items.length) / pageCount);
  return createRange(pageCount).map((pageIndex) =>
    items.slice(getStartIndex(pageIndex), getStartIndex(pageIndex + 1)),
  );
}

const MAX_BRACKET_COLUMNS = 3;

/** Cuts the tree into subtrees of up to three rounds, counted back from the final. */
export function splitBracket(rounds: Bracket["rounds"]): Bracket["rounds"][] {
  const columns = rounds.slice(-MAX_BRACKET_COLUMNS);
  const [firstColumn] = columns;
  if (!firstColumn) return [];
  const maxNodesPerColumn = columns.length === MAX_BRACKET_COLUMNS ? 4 : 8;
  const pageCount = Math.ceil(firstColumn.nodes.length / maxNodesPerColumn);
  const pages = createRange(pageCount).map((pageIndex) =>
    columns.map(({ stage, nodes }) => ({
      stage,
      nodes: splitEvenly(nodes, nodes.length / pageCount)[pageIndex] ?? [],
    })),
  );
  return [...splitBracket(rounds.slice(0, -MAX_BRACKET_COLUMNS)), ...pages];
}
