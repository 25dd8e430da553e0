import { colors } from "@copaviva/core/brand";
import {
  FORMAT_NAMES,
  formatGroup,
  formatMatchSchedule,
  formatRound,
  formatSigned,
  getScoreTerm,
  MODALITY_NAMES,
  TERMS,
} from "@copaviva/core/messages";
import type { ChampionshipState, Language } from "@copaviva/core/model";
import { describeMatch } from "@copaviva/core/notifications";
import { findCurrentRound, groupIntoRounds } from "@copaviva/core/schedule";
import { computeStandings } from "@copaviva/core/standings";
import { Eta } from "eta";
import { TEMPLATES_DIRECTORY } from "../paths";

const MAX_MATCHES = 16;

const templates = new Eta({ views: TEMPLATES_DIRECTORY, cache: true });

/** Adds link-preview tags and a static table to the web build's HTML. The app removes the table. */
export function renderPreviewPage(
  appHtml: string,
  state: ChampionshipState,
  language: Language,
  publicUrl: string,
): string {
  const { id, name, modality, format, city, timeZone, championTeamId } = state.championship;
  const champion = state.teams.find((team) => team.id === championTeamId);
  const round = findCurrentRound(groupIntoRounds(state.matches));
  const url = `${publicUrl}/championship/${id}`;
  const data = {
    colors,
    language,
    url,
    imageUrl: `${url}/preview.png`,
    title: name,
    summary: [
      MODALITY_NAMES[modality][language],
      city,
      champion ? `${TERMS.champion[language]}: ${champion.name}` : FORMAT_NAMES[format][language],
    ].join(" · "),
    tableHeader: [
      "#",
      TERMS.team[language],
      TERMS.playedShort[language],
      getScoreTerm("differenceShort", modality, language),
      TERMS.pointsShort[language],
    ],
    tables: computeStandings(state).groups.map(({ label, rows }) => ({
      heading: formatGroup(label, language),
      rows: rows.map((row) => [
        row.position,
        row.teamName,
        row.played,
        formatSigned(row.goalDifference),
        row.points,
      ]),
    })),
    round: round && {
      heading: formatRound(round, language),
      matches: round.matches.slice(0, MAX_MATCHES).map((match) => ({
        name: describeMatch(state, match),
        schedule: formatMatchSchedule(match, timeZone, language),
      })),
    },
  };
  // Replacer functions keep "$&" in a team's name from being expanded.
  return appHtml
    .replace(/<title>.*?<\/title>/, () => templates.render("previewHead", data))
    .replace("<body>", () => `<body>${templates.render("previewBody", data)}`);
}
