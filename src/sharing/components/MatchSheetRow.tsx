import type { MatchSummary } from "@copaviva/core/contract";
import type { ReactElement } from "react";
import { reportError } from "@/api";
import { useChampionship, useChampionshipQuery, usePlayers } from "@/championship";
import { ListRow } from "@/components/ui";
import { useI18n } from "@/i18n";
import { printHtml } from "@/lib/files";
import { renderMatchSheet } from "../matchSheet";

export function MatchSheetRow({ match }: { match: MatchSummary }): ReactElement {
  const { t, language } = useI18n();
  const championship = useChampionship();
  const players = usePlayers();
  const suspensions = useChampionshipQuery("getSuspensions").data?.suspensions ?? [];
  const suspendedIds = suspensions
    .filter(({ matchId }) => matchId === match.id)
    .map(({ playerId }) => playerId);
  return (
    <ListRow
      icon="print-outline"
      title={t("sharing.printSheet")}
      onPress={() =>
        void printHtml(
          renderMatchSheet({ championship, match, players, suspendedIds, language }),
        ).catch(reportError)
      }
    />
  );
}
