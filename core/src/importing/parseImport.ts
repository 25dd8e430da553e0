import { nameField, playerInput, type PlayerInput } from "../contract";
import { removeInvisibleCharacters, toNameKey } from "../lib";
import { isSamePlayer } from "../teams";
import { parseList } from "./parseList";
import { parseTable } from "./parseTable";
import type { ImportMode, ImportProblem, ImportRecord } from "./types";

export type ImportedTeam = { name: string; players: PlayerInput[] };

/** In "roster" mode there is at most one team, and its name is empty. */
export type ImportResult = { teams: ImportedTeam[]; problems: ImportProblem[] };

const UNDECODABLE_CHARACTERS = /\ufffd|[^\P{Cc}\s]/u;
/** Code fences and rules such as "-----" or "|---|---|". */
const DECORATION_LINE = /^(```\w*|[-=_*|:+ ]{3,})[ \t]*$/gm;
const TOTAL_LABEL = /^total( *[:=,;|\t]| de | of |$)/i;

export function parseImport(rawText: string, mode: ImportMode): ImportResult {
  const text = removeInvisibleCharacters(rawText)
    .replace(/\r\n?/g, "\n")
    .replace(DECORATION_LINE, "")
    .normalize();
  const teams = new Map<string, ImportedTeam>();
  const problems: ImportProblem[] = [];
  for (const line of parseTable(text, mode) ?? parseList(text, mode)) {
    const cause = "cause" in line ? line.cause : addRecord(teams, line, mode);
    if (cause) problems.push({ lineNumber: line.lineNumber, text: line.text, cause });
  }
  return { teams: [...teams.values()], problems };
}

/** Adds `record` to `teams`, or returns why it cannot be used. */
function addRecord(
  teams: Map<string, ImportedTeam>,
  record: ImportRecord,
  mode: ImportMode,
): ImportProblem["cause"] | null {
  const teamName = mode === "teams" ? (record.teamName ?? "") : "";
  const { playerName = "", number: numberText, isGoalkeeper = false } = record;
  if (UNDECODABLE_CHARACTERS.test(record.text)) return "encoding";
  if ([record.text, teamName, playerName].some((text) => TOTAL_LABEL.test(text))) return "total";
  if (mode === "teams" && !teamName) return playerName ? "missing_team" : "missing_name";
  if (!playerName && (mode === "roster" || numberText)) return "missing_name";
  if (playerName && !/\p{L}/u.test(playerName)) return "missing_name";
  if ([teamName, playerName].some((name) => name && !nameField.safeParse(name).success))
    return "invalid_name";

  const number = parseShirtNumber(numberText);
  if (!playerInput.shape.number.safeParse(number).success) return "invalid_number";

  const existingTeam = teams.get(toNameKey(teamName));
  const player = { name: playerName, number, isGoalkeeper };
  if (
    existingTeam &&
    (!playerName || existingTeam.players.some((other) => isSamePlayer(other, player)))
  )
    return "duplicate";
  const team = existingTeam ?? { name: teamName, players: [] };
  teams.set(toNameKey(teamName), team);
  if (playerName) team.players.push(player);
  return null;
}

/** Spreadsheets write whole numbers as "10.0" or "10,00", and blanks as a dash. NaN if invalid. */
function parseShirtNumber(text: string = ""): number | null {
  if (/^([-–—]?|n\/?a|s\/n)$/i.test(text)) return null;
  return Number(/^#?(\d+)([.,]00?)?$/.exec(text)?.[1]);
}
