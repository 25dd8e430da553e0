import type {
  Bracket,
  ChampionshipView,
  GroupTable,
  MatchSummary,
  StatsView,
} from "@copaviva/core/contract";
import { partitionByRank, sumBy } from "@copaviva/core/lib";
import { formatGroup, formatRound, getScoreTerm } from "@copaviva/core/messages";
import { listTeamIds, type Language } from "@copaviva/core/model";
import type { Round } from "@copaviva/core/schedule";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { formatMatchName, type ArtworkTemplate } from "@/championship";
import { splitBracket, splitEvenly, type ArtworkSize, type Canvas } from "./layout";
import type { ArtworkPage } from "./templates/ArtworkFrame";
import { BracketTemplate } from "./templates/BracketTemplate";
import { MatchTemplate } from "./templates/MatchTemplate";
import { ScorersTemplate, StandingsTemplate } from "./templates/RankingTemplates";
import { RoundTemplate } from "./templates/RoundTemplate";

const MAX_SCORERS = 10;

export type ArtworkData = {
  matches: MatchSummary[];
  groups: GroupTable[];
  topScorers: StatsView["topScorers"];
  bracket: Bracket;
};

/** `label` names the page in the picker. The page with the highest `priority` is preselected. */
export type SelectablePage = ArtworkPage & { key: string; label: string; priority?: number };

type PageSource = ArtworkData & {
  championship: ChampionshipView;
  round: Round | undefined;
  size: ArtworkSize;
  t: TFunction;
  language: Language;
};

function numberPages<Content>(
  title: string,
  contents: Content[],
  render: (canvas: Canvas, content: Content) => ReactNode,
): SelectablePage[] {
  return contents.map((content, index) => {
    const label = contents.length > 1 ? `${title} · ${index + 1}/${contents.length}` : title;
    return { key: label, label, title: label, render: (canvas) => render(canvas, content) };
  });
}

/** The likeliest match of the round is the one between the best-placed teams. */
function listMatchPages({ championship, round, groups, language }: PageSource): SelectablePage[] {
  const pointsByTeam = new Map(
    groups.flatMap(({ rows }) => rows.map(({ teamId, points }) => [teamId, points] as const)),
  );
  return (round?.matches ?? []).map((match) => ({
    key: match.id,
    label: formatMatchName(championship, match, language),
    title: formatRound(match, language),
    priority: sumBy(listTeamIds(match), (teamId) => 1 + (pointsByTeam.get(teamId) ?? 0)),
    render: (canvas) => <MatchTemplate canvas={canvas} match={match} />,
  }));
}

/** Empty when the template has nothing to show yet. */
export function listPages(template: ArtworkTemplate, source: PageSource): SelectablePage[] {
  const { championship, round, size, groups, topScorers, bracket, t, language } = source;
  switch (template) {
    case "match":
      return listMatchPages(source);
    case "standings":
      return groups.flatMap((group) =>
        numberPages(
          formatGroup(group.label, language),
          splitEvenly(group.rows, size.maxTableRows),
          (canvas, rows) => <StandingsTemplate canvas={canvas} rows={rows} />,
        ),
      );
    case "scorers":
      return numberPages(
        getScoreTerm("topScorers", championship.modality, language),
        splitEvenly(topScorers.slice(0, MAX_SCORERS), MAX_SCORERS),
        (canvas, scorers) => <ScorersTemplate canvas={canvas} scorers={scorers} />,
      );
    case "round":
      return round
        ? numberPages(
            formatRound(round, language),
            splitEvenly(round.matches, size.maxMatchRows),
            (canvas, matches) => <RoundTemplate canvas={canvas} matches={matches} />,
          )
        : [];
    case "bracket":
      return numberPages(
        t("championship.bracket"),
        splitBracket(bracket.rounds),
        (canvas, rounds) => <BracketTemplate canvas={canvas} {...bracket} rounds={rounds} />,
      );
  }
}

export function findLikeliestPage(pages: SelectablePage[]): SelectablePage | undefined {
  return partitionByRank(pages, (page) => [page.priority ?? 0])[0]?.[0];
}
