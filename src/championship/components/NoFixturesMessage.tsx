import type { ReactElement } from "react";
import { EmptyMessage, type IconName } from "@/components/ui";
import { useI18n } from "@/i18n";
import { useChampionship } from "../context";
import { useChampionshipNavigation } from "../routes";

export function NoFixturesMessage({ icon }: { icon: IconName }): ReactElement {
  const { t } = useI18n();
  const { viewer, teams } = useChampionship();
  const { openAdmin } = useChampionshipNavigation();
  return (
    <EmptyMessage
      icon={icon}
      title={t(teams.length === 0 ? "championship.noTeams" : "championship.noFixtures")}
      message={t("championship.noFixturesMessage")}
      action={
        viewer.canManage && { label: t("championship.continueSetup"), onPress: () => openAdmin() }
      }
    />
  );
}
