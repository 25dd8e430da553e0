import Papa from "papaparse";
import { toLocalDateTime } from "../lib";
import {
  formatRound,
  formatScoreNote,
  getScoreTerm,
  MATCH_STATUS_NAMES,
  TEAM_STATUS_NAMES,
  TERMS,
} from "../messages";
import type { ChampionshipState, Language, ViewContext } from "../model";
import { computeStandings } from "../standings";
import { computeStats } from "../stats";

type Cell = string | number | null | undefined;

function formatCsv(language: Language, header: string[], rows: Cell[][]): string {
  // Excel needs the byte order mark to read UTF-8, and expects semicolons where the comma is decimal.
  const options = { delimiter: language === "pt-BR" ? ";" : ",", escapeFormulae: /^[=+\-@\t\r]/ };
  return Papa.BYTE_ORDER_MARK + Papa.unparse([header, ...rows], options);
}

function listTerms(language: Language, names: (keyof typeof TERMS)[]): string[] {
  return names.map((name) => TERMS[name][language]);
}

function indexTeamNames(state: ChampionshipState): Map<string | null, string> {
  return new Map(state.teams.map((team) => [team.id, team.name]));
}

export function exportStandings(state: ChampionshipState, { language }: ViewContext): string {
  const scoreHeader = (["scored", "conceded", "difference"] as const).map((term) =>
    getScoreTerm(term, state.championship.modality, language),
  );
  const rows = computeStandings(state).groups.flatMap((group) =>
    group.rows.map((row) => [
      group.label,
      row.position,
      row.teamName,
      row.points,
      row.played,
      row.won,
      row.drawn,
      row.lost,
      row.goalsFor,
      row.goalsAgainst,
      row.goalDifference,
    ]),
  );
  return formatCsv(
    language,
    [
      ...listTerms(language, [
        "group",
        "position",
        "team",
        "points",
        "played",
        "won",
        "drawn",
        "lost",
      ]),
      ...scoreHeader,
    ],
    rows,
  );
}

export function exportMatches(state: ChampionshipState, { language }: ViewContext): string {
  const { timeZone, modality } = state.championship;
  const teamNames = indexTeamNames(state);
  const rows = state.matches.map((match) => {
    const local = match.scheduledAt ? toLocalDateTime(match.scheduledAt, timeZone) : null;
    return [
      formatRound(match, language),
      match.groupLabel,
      local?.date,
      local?.time,
      match.venue,
      teamNames.get(match.homeTeamId),
      match.homeScore,
      match.awayScore,
      teamNames.get(match.awayTeamId),
      MATCH_STATUS_NAMES[match.status][language],
      formatScoreNote(match, modality, language),
    ];
  });
  return formatCsv(
    language,
    listTerms(language, [
      "round",
      "group",
      "date",
      "time",
      "venue",
      "home",
      "homeScore",
      "awayScore",
      "away",
      "status",
      "notes",
    ]),
    rows,
  );
}

export function exportScorers(state: ChampionshipState, { language }: ViewContext): string {
  const teamNames = indexTeamNames(state);
  const header = [
    ...listTerms(language, ["position", "player", "team"]),
    getScoreTerm("unit", state.championship.modality, language),
  ];
  return formatCsv(
    language,
    header,
    computeStats(state).topScorers.map(({ rank, name, teamId, goals }) => [
      rank,
      name,
      teamNames.get(teamId),
      goals,
    ]),
  );
}

export function exportRegistrations(state: ChampionshipState, { language }: ViewContext): string {
  const { formFields, timeZone } = state.championship;
  const rows = state.teams.map((team) => [
    team.name,
    team.captainId && state.participantNames[team.captainId],
    TEAM_STATUS_NAMES[team.status][language],
    toLocalDateTime(team.createdAt, timeZone).date,
    ...formFields.map((field) => team.formAnswers[field.id]),
  ]);
  return formatCsv(
    language,
    [
      ...listTerms(language, ["team", "captain", "status", "date"]),
      ...formFields.map((field) => field.label),
    ],
    rows,
  );
}
