import { getScoreTerm } from "@copaviva/core/messages";
import { MODALITY_RULES } from "@copaviva/core/model";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { reportError, sendRequest, useServices } from "@/api";
import { useChampionship } from "@/championship";
import { ListRow, RowGroup, Screen, ScrollBody, Section } from "@/components/ui";
import { useI18n } from "@/i18n";
import { shareTextFile, toFileName } from "@/lib/files";
import { CalendarRows } from "./CalendarRows";

function CsvRow({
  route,
  title,
}: {
  route: "exportStandings" | "exportMatches" | "exportScorers" | "exportRegistrations";
  title: string;
}): ReactElement {
  const { t } = useI18n();
  const { api } = useServices();
  const { id: championshipId, name } = useChampionship();
  const { mutate: exportFile, isPending } = useMutation({
    mutationFn: () => sendRequest(api, route, { championshipId }),
    onSuccess(csv) {
      // Decoding the answer drops the byte order mark, which Excel needs.
      shareTextFile(
        csv.replace(/^\uFEFF?/, "\uFEFF"),
        toFileName(`${name} ${title}`, "csv"),
        "text/csv",
      ).catch(reportError);
    },
    onError: (error) => reportError(error),
  });
  return (
    <ListRow
      needsConnection
      icon="document-text-outline"
      title={title}
      subtitle={isPending ? t("common.loading") : null}
      onPress={exportFile}
    />
  );
}

export function ExportScreen(): ReactElement {
  const { t, language } = useI18n();
  const { format, modality, viewer } = useChampionship();
  return (
    <Screen title={t("sharing.title")}>
      <ScrollBody>
        <CalendarRows />
        <Section title={t("sharing.spreadsheets")}>
          <RowGroup>
            {format !== "knockout" && (
              <CsvRow route="exportStandings" title={t("championship.table")} />
            )}
            <CsvRow route="exportMatches" title={t("team.matches")} />
            {MODALITY_RULES[modality].hasScorers && (
              <CsvRow
                route="exportScorers"
                title={getScoreTerm("topScorers", modality, language)}
              />
            )}
            {viewer.canReadAdmin && (
              <CsvRow route="exportRegistrations" title={t("sharing.registrations")} />
            )}
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
