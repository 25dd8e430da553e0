import type { ReportView } from "@copaviva/core/contract";
import { formatInstant } from "@copaviva/core/lib";
import { formatScore, formatScoreNote } from "@copaviva/core/messages";
import { getTeamId, type ReportKind } from "@copaviva/core/model";
import type { ReactElement } from "react";
import { View } from "react-native";
import { findTeam, formatMatchName, useChampionship } from "@/championship";
import { AppText, Badge, Card, Icon, Section, type IconName } from "@/components/ui";
import { useI18n } from "@/i18n";

const KIND_ICONS: Record<ReportKind, IconName> = {
  report: "create",
  confirm: "checkmark-circle",
  dispute: "flag",
  ruling: "hammer",
};

function HistoryEntry({ report }: { report: ReportView }): ReactElement {
  const { t, language } = useI18n();
  const championship = useChampionship();
  const { kind, side, byName, note, isVoid, isAutomatic } = report;
  const party =
    side === "arbiter" ? t("home.owner") : findTeam(championship, getTeamId(report, side))?.name;
  const tags = [
    formatScoreNote(report, championship.modality, language),
    report.isOwnTeamRuling && t("match.ownTeamRuling"),
    isVoid && t("match.voided", { match: formatMatchName(championship, report, language) }),
  ];
  return (
    <Card testID="history-entry" className="flex-row">
      <Icon name={KIND_ICONS[kind]} color={kind === "dispute" ? "negative" : "muted"} />
      <View className="flex-1 items-start gap-1">
        <AppText variant="strong">
          {isAutomatic ? t("match.automaticEntry") : t(`match.${kind}Entry`, { name: byName })}
        </AppText>
        <AppText variant="caption" color="muted">
          {party} · {formatInstant(report.createdAt, championship.timeZone, language)}
        </AppText>
        {note !== null && <AppText>“{note}”</AppText>}
        {tags.map((tag) => (tag ? <Badge key={tag} label={tag} /> : null))}
      </View>
      <AppText
        variant="header"
        color={isVoid ? "muted" : "action"}
        className={isVoid ? "line-through" : undefined}
      >
        {formatScore(report)}
      </AppText>
    </Card>
  );
}

export function ReportHistory({ reports }: { reports: ReportView[] }): ReactElement {
  const { t } = useI18n();
  return (
    <Section title={t("match.history")}>
      {reports.length === 0 && <AppText color="muted">{t("match.noReports")}</AppText>}
      {reports.map((report) => (
        <HistoryEntry key={report.id} report={report} />
      ))}
    </Section>
  );
}
