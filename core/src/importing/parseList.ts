import { collapseWhitespace } from "../lib";
import { findColumn, isGoalkeeperWord } from "./columns";
import type { ImportMode, ImportRecord, ParsedLine, SourceLine } from "./types";

type ListItem = SourceLine & {
  name: string;
  nameWithNumber: string;
  number?: string;
  hasMarker: boolean;
  isOrdinal: boolean;
  isEmphasized: boolean;
};

const BULLET = /^([-–—•·▪●]\s*|\*\s+)/;
const EMPHASIS = /^[*_~](.+?)[*_~]:?$|^(.+):$/;
const NUMBER_WITH_SEPARATOR = /^#?(\d+)\s*(?:([.)])|[º°]?\s*[-–—:]|\uFE0F?\u20E3)\s*/;
const LEADING_NUMBER = /^#?(\d+)\s+/;
const TRAILING_NUMBER = /\s+(?:[-–—]\s*|n[º°.]\s*|[#(])?(\d+)\)?$/i;
const POSITION_SUFFIX = /\s*(?:\((.+)\)|\s[-–—]\s*(\S+))$/;
const GLOVES_EMOJI = "🧤";

function parseItem(line: SourceLine): ListItem {
  const unquoted = collapseWhitespace(line.text).replace(/^"(.*)"$/, "$1");
  const content = unquoted.replace(BULLET, "");
  const numbered = NUMBER_WITH_SEPARATOR.exec(content);
  const label = content.slice(numbered?.[0].length ?? 0);
  return {
    ...line,
    name: label
      .replace(EMPHASIS, "$1$2")
      .replace(/[:;,]$/, "")
      .trim(),
    nameWithNumber: content,
    number: numbered?.[1],
    hasMarker: numbered !== null || content !== unquoted,
    isOrdinal: numbered?.[2] !== undefined,
    isEmphasized: EMPHASIS.test(label),
  };
}

/** "1." "2." "3." count the list, whereas "10 - Pedro" gives a shirt number. */
function parsePlayers(items: ListItem[]): ImportRecord[] {
  const ordinals = items.filter((item) => item.isOrdinal);
  const isEnumeration = ordinals.every((item, index) => Number(item.number) === index + 1);
  return items.map((item) => {
    let playerName = item.name.replace(GLOVES_EMOJI, "").trim();
    const suffix = POSITION_SUFFIX.exec(playerName);
    const hasGoalkeeperSuffix = isGoalkeeperWord(suffix?.[1] ?? suffix?.[2] ?? "");
    if (hasGoalkeeperSuffix) playerName = playerName.replace(POSITION_SUFFIX, "");

    let number = item.isOrdinal && isEnumeration ? undefined : item.number;
    const numberPattern =
      number === undefined &&
      [NUMBER_WITH_SEPARATOR, LEADING_NUMBER, TRAILING_NUMBER].find((pattern) =>
        pattern.test(playerName),
      );
    if (numberPattern) {
      number = numberPattern.exec(playerName)?.[1];
      playerName = playerName.replace(numberPattern, "");
    }
    return {
      lineNumber: item.lineNumber,
      text: item.text,
      playerName,
      number,
      isGoalkeeper: hasGoalkeeperSuffix || item.name.includes(GLOVES_EMOJI),
    };
  });
}

/** "1 - Lions" counts the list, whereas "6º - A" is the name of a school class. */
function parseTeams(items: ListItem[]): ImportRecord[] {
  const numbers = items.flatMap((item) => (item.number ? [Number(item.number)] : []));
  const isEnumeration = numbers[0] === 1 && new Set(numbers).size === numbers.length;
  return items.map(({ lineNumber, text, name, nameWithNumber, number, isOrdinal }) => {
    const isNumberInName = number && name && !isOrdinal && (!isEnumeration || name.length === 1);
    return { lineNumber, text, teamName: isNumberInName ? nameWithNumber : name };
  });
}

/** Leading lines are titles if they end in a column header, or if only they are emphasized or unmarked. */
function countTitles(items: ListItem[]): number {
  const headerIndex = items.findIndex((item) => !item.hasMarker && findColumn(item.name));
  if (headerIndex >= 0 && headerIndex < items.length / 2) return headerIndex + 1;
  const markerIndex = items.findIndex((item) => item.hasMarker);
  if (
    markerIndex > 0 &&
    markerIndex < items.length / 2 &&
    items.slice(markerIndex).every((item) => item.hasMarker)
  )
    return markerIndex;
  return Math.max(
    0,
    items.findIndex((item) => item.hasMarker || !item.isEmphasized),
  );
}

/** Team names as headings, each followed by a marked list of players. */
function parseTeamBlocks(items: ListItem[], headingIndexes: number[]): ParsedLine[] {
  const titles = items
    .slice(0, headingIndexes[0])
    .map((item): ParsedLine => ({ ...item, cause: item.hasMarker ? "missing_team" : "title" }));
  const blocks: { heading: ListItem; players: ListItem[] }[] = [];
  for (const item of items.slice(headingIndexes[0])) {
    if (item.hasMarker) blocks.at(-1)?.players.push(item);
    else blocks.push({ heading: item, players: [] });
  }
  return [
    ...titles,
    ...blocks.flatMap(({ heading, players }) =>
      [heading, ...parsePlayers(players)].map((record) => ({ ...record, teamName: heading.name })),
    ),
  ];
}

/** Reads one name per line, as people type lists in a chat. */
export function parseList(text: string, mode: ImportMode): ParsedLine[] {
  const lines = text
    .split("\n")
    .map((line, index) => ({ lineNumber: index + 1, text: line.trim() }));
  const items = lines.filter((line) => /[^\s,;"]/.test(line.text)).map(parseItem);
  const headingIndexes = items.flatMap((item, index) =>
    !item.hasMarker && items[index + 1]?.hasMarker ? [index] : [],
  );
  if (mode === "teams" && headingIndexes.length > 1) return parseTeamBlocks(items, headingIndexes);

  const titleCount = countTitles(items);
  const titles = items
    .slice(0, titleCount)
    .filter((item) => !findColumn(item.name))
    .map((item): ParsedLine => ({ ...item, cause: "title" }));
  const entries = items.slice(titleCount);
  return [...titles, ...(mode === "roster" ? parsePlayers(entries) : parseTeams(entries))];
}
