import { API_PREFIX, splitInput } from "@copaviva/core/contract";
import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { reportError, useServices } from "@/api";
import { useChampionship } from "@/championship";
import { ListRow, RowGroup, Section } from "@/components/ui";
import { useI18n } from "@/i18n";
import { copyText } from "@/lib/shareText";

/** The feed of the championship, or of one team. Only public championships have feeds. */
export function CalendarRows({ teamId }: { teamId?: string }): ReactElement | null {
  const { t } = useI18n();
  const { api } = useServices();
  const { id: championshipId, membersOnly, status } = useChampionship();
  if (membersOnly || status === "draft") return null;
  const { path } = teamId
    ? splitInput("getTeamCalendar", { teamId })
    : splitInput("getChampionshipCalendar", { championshipId });
  const url = api.baseUrl + API_PREFIX + path;
  return (
    <Section title={t("sharing.calendar")}>
      <RowGroup>
        {/* Android's calendar does not handle webcal links. */}
        {Platform.OS !== "android" && (
          <ListRow
            icon="calendar-outline"
            title={t("sharing.subscribe")}
            subtitle={t("sharing.subscribeHint")}
            onPress={() => void openURL(url.replace(/^https?/, "webcal")).catch(reportError)}
          />
        )}
        <ListRow
          icon="copy-outline"
          title={t("sharing.copyFeed")}
          subtitle={t("sharing.copyFeedHint")}
          onPress={() => void copyText(url)}
        />
      </RowGroup>
    </Section>
  );
}
