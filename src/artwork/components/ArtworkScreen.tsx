import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useChampionshipQuery, type ArtworkParams } from "@/championship";
import { QueryView, Screen } from "@/components/ui";
import { useI18n } from "@/i18n";
import { ArtworkEditor } from "./ArtworkEditor";

export function ArtworkScreen(params: ArtworkParams): ReactElement {
  const { t } = useI18n();
  const matches = useChampionshipQuery("listMatches");
  const standings = useChampionshipQuery("getStandings");
  const stats = useChampionshipQuery("getStats");
  const bracket = useChampionshipQuery("getBracket");
  if (matches.data && standings.data && stats.data && bracket.data) {
    return (
      <ArtworkEditor
        params={params}
        data={{
          matches: matches.data.items,
          groups: standings.data.groups,
          topScorers: stats.data.topScorers,
          bracket: bracket.data,
        }}
      />
    );
  }
  const unfinishedQuery: UseQueryResult =
    [matches, standings, stats].find((query) => !query.data) ?? bracket;
  return (
    <Screen title={t("artwork.title")}>
      <QueryView query={unfinishedQuery}>{() => null}</QueryView>
    </Screen>
  );
}
