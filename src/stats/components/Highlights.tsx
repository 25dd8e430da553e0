import type { StatsView } from "@copaviva/core/contract";
import type { ReactElement } from "react";
import {
  findTeam,
  formatMatchName,
  useChampionship,
  useChampionshipNavigation,
} from "@/championship";
import { ListRow, RowGroup, Section } from "@/components/ui";
import { useI18n } from "@/i18n";

export function Highlights({
  highlights: { biggestWin, highestScoring, longestUnbeatenRun: run },
}: Pick<StatsView, "highlights">): ReactElement {
  const { t, language } = useI18n();
  const championship = useChampionship();
  const { openMatch, openTeam } = useChampionshipNavigation();
  return (
    <Section title={t("stats.highlights")}>
      <RowGroup>
        {biggestWin && (
          <ListRow
            icon="flash"
            title={formatMatchName(championship, biggestWin, language)}
            subtitle={t("stats.biggestWin")}
            onPress={() => openMatch(biggestWin.id)}
          />
        )}
        {highestScoring && (
          <ListRow
            icon="flame"
            title={formatMatchName(championship, highestScoring, language)}
            subtitle={t("stats.highestScoring")}
            onPress={() => openMatch(highestScoring.id)}
          />
        )}
        {run && (
          <ListRow
            icon="shield"
            title={`${findTeam(championship, run.teamId)?.name} · ${t("common.matchCount", { count: run.length })}`}
            subtitle={t("stats.unbeatenRun")}
            onPress={() => openTeam(run.teamId)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
