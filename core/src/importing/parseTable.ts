import Papa from "papaparse";
import { collapseWhitespace } from "../lib";
import { findColumn, isGoalkeeperCell, isGoalkeeperWord, type Column } from "./columns";
import type { ImportMode, ParsedLine, SourceRow } from "./types";

const DELIMITERS = ["\t", ";", ",", "|"];
const MAX_TITLE_ROWS = 10;

function splitRows(text: string, delimiter: string): SourceRow[] {
  let nextLineNumber = 1;
  const rows = Papa.parse<string[]>(text, { delimiter, newline: "\n" }).data.map((cells) => {
    const rowText = cells.join(delimiter);
    const lineNumber = nextLineNumber;
    nextLineNumber += rowText.split("\n").length;
    return { lineNumber, text: rowText.trim(), cells: cells.map(collapseWhitespace) };
  });
  return rows.filter((row) => row.cells.some(Boolean));
}

function countHeaderCells(row: SourceRow): number {
  return row.cells.filter(findColumn).length;
}

/** The row near the top that names the most columns, provided that one of them holds names. */
function findHeader(rows: SourceRow[]): SourceRow | undefined {
  return rows
    .slice(0, MAX_TITLE_ROWS)
    .filter((row) =>
      row.cells
        .map(findColumn)
        .some((column) => column === "team" || column === "player" || column === "name"),
    )
    .sort((left, right) => countHeaderCells(right) - countHeaderCells(left))[0];
}

/** Returns null when the text is a plain list and not a table. */
export function parseTable(text: string, mode: ImportMode): ParsedLine[] | null {
  const countSplitRows = (rows: SourceRow[]): number =>
    rows.filter((row) => row.cells.length > 1).length;
  const [rows = []] = DELIMITERS.map((delimiter) => splitRows(text, delimiter)).sort(
    (left, right) => countSplitRows(right) - countSplitRows(left),
  );
  const header = findHeader(rows);
  if (header && header.cells.length > 1) return parseWithHeader(rows, header, mode);
  if (header || countSplitRows(rows) <= rows.length / 2) return null;

  const [firstRow] = rows;
  if (
    firstRow &&
    rows.length === 1 &&
    !firstRow.cells.some((cell) => /^\d+$/.test(cell) || isGoalkeeperWord(cell))
  ) {
    // One line of names: "Ana, Bia, Carla".
    return firstRow.cells
      .filter(Boolean)
      .map((name) => ({ ...firstRow, [mode === "teams" ? "teamName" : "playerName"]: name }));
  }
  const countFilledCells = (row: SourceRow): number => row.cells.filter(Boolean).length;
  const hasTitle =
    firstRow &&
    countFilledCells(firstRow) === 1 &&
    rows.slice(1).every((row) => countFilledCells(row) > 1);
  return rows.map((row) =>
    hasTitle && row === firstRow ? { ...row, cause: "title" } : parseUnlabelledRow(row, mode),
  );
}

function parseWithHeader(rows: SourceRow[], header: SourceRow, mode: ImportMode): ParsedLine[] {
  const columns = header.cells.map(findColumn);
  // A bare "Name" column holds team names only where nothing else does.
  const teamColumn = mode === "teams" && !columns.includes("team") ? "name" : "team";
  const playerColumn = columns.includes("player") || teamColumn === "name" ? "player" : "name";
  let teamName = "";
  return rows.flatMap((row): ParsedLine[] => {
    if (row.lineNumber < header.lineNumber) return [{ ...row, cause: "title" }];
    if (row.text === header.text) return [];
    const getCell = (column: Column): string => row.cells[columns.indexOf(column)] ?? "";
    const playerName = getCell(playerColumn);
    // Merged cells export a team's name on its first row only.
    teamName = getCell(teamColumn) || (playerName && teamName);
    const number = columns.includes(playerColumn) ? getCell("number") : "";
    return [
      {
        ...row,
        teamName,
        playerName,
        number,
        isGoalkeeper: isGoalkeeperCell(getCell("goalkeeper")),
      },
    ];
  });
}

function parseUnlabelledRow(row: SourceRow, mode: ImportMode): ParsedLine {
  const cells = row.cells.filter(Boolean);
  const numbers = cells.filter((cell) => /^\d+$/.test(cell));
  const names = cells.filter((cell) => !numbers.includes(cell) && !isGoalkeeperWord(cell));
  const [teamName, playerName, ...extraNames] = mode === "teams" ? names : [undefined, ...names];
  if (extraNames.length > 0 || numbers.length > 1) return { ...row, cause: "unknown_columns" };
  return {
    ...row,
    teamName,
    playerName,
    number: playerName && numbers[0],
    isGoalkeeper: cells.some(isGoalkeeperWord),
  };
}
