import type { StandingsView, TableRow } from "@copaviva/core/contract";
import { formatGroup, formatSigned, formatTieBreaker, TERMS } from "@copaviva/core/messages";
import { listCriteria } from "@copaviva/core/standings";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import {
  findTeam,
  NoFixturesMessage,
  ShareButtons,
  useChampionship,
  useChampionshipQuery,
} from "@/championship";
import { AppText, Card, ChipGroup, ListBody, QueryView } from "@/components/ui";
import { useI18n } from "@/i18n";
import { TABLE_LAYOUTS, TableHeader, TeamStanding, type TableLayout } from "./TableRows";

type Props = { header: ReactNode };

function TableNotes({ standings }: { standings: StandingsView }): ReactElement {
  const { t, language } = useI18n();
  const championship = useChampionship();
  const { pointsWin, pointsDraw, pointsLoss, modality, format, hasFixtures } = championship;
  return (
    <Card className="gap-2">
      {standings.adjustments.map(({ id, teamId, points, reason }) => (
        <AppText key={id}>
          {findTeam(championship, teamId)?.name}:{" "}
          <AppText variant="strong" color="action">
            {formatSigned(points)}
          </AppText>{" "}
          · {reason}
        </AppText>
      ))}
      {format === "groups_knockout" && hasFixtures && (
        <View className="flex-row items-center gap-2">
          <View className="h-3 w-3 rounded bg-brand-400" />
          <AppText variant="caption" color="muted">
            {t("table.qualifies")}
          </AppText>
        </View>
      )}
      <AppText variant="caption" color="muted">
        {t("table.pointsRule", { pointsWin, pointsDraw, pointsLoss })}
      </AppText>
      <AppText variant="caption" color="muted">
        {listCriteria(championship)
          .map((criterion) => formatTieBreaker(criterion, modality, language))
          .join(" › ")}
      </AppText>
    </Card>
  );
}

function Tables({ standings, header }: Props & { standings: StandingsView }): ReactElement {
  const { t, language } = useI18n();
  const { hasStarted } = useChampionship();
  const [layout, setLayout] = useState<TableLayout>("summary");
  const tables = [
    ...standings.groups.map(({ label, rows }) => ({ title: formatGroup(label, language), rows })),
    { title: t("table.nextPlaced"), rows: standings.nextPlaced },
  ].filter(({ rows }) => rows.length > 0);
  const items = tables.flatMap(({ title, rows }) =>
    rows.map((row) => ({ title, row, isLast: row === rows.at(-1) })),
  );
  const formatRow = (row: TableRow): string =>
    `${row.position}. ${row.teamName}: ${row.points} ${TERMS.pointsShort[language].toLowerCase()} (${t("common.matchCount", { count: row.played })}, ${formatSigned(row.goalDifference)})`;

  return (
    <>
      <ListBody
        data={items}
        hasGaps={false}
        keyExtractor={({ title, row }) => title + row.teamId}
        header={
          <>
            {header}
            {hasStarted && (
              <ChipGroup
                label={t("table.columns")}
                options={TABLE_LAYOUTS}
                getLabel={(option) => t(`table.${option}`)}
                value={layout}
                onChange={setLayout}
              />
            )}
          </>
        }
        renderItem={({ item: { title, row, isLast }, index }) => (
          <View className={row.position === 1 && index > 0 ? "pt-4" : undefined}>
            {row.position === 1 && <TableHeader title={title} layout={layout} />}
            <TeamStanding row={row} layout={layout} isLast={isLast} explainsTies={hasStarted} />
          </View>
        )}
        ListEmptyComponent={<NoFixturesMessage icon="podium-outline" />}
        footer={items.length > 0 && <TableNotes standings={standings} />}
      />
      {hasStarted && (
        <ShareButtons
          artwork={{ template: "standings" }}
          getTextLines={() =>
            tables.flatMap(({ title, rows }) => ["", `*${title}*`, ...rows.map(formatRow)])
          }
        />
      )}
    </>
  );
}

export function TableTab(props: Props): ReactElement {
  return (
    <QueryView query={useChampionshipQuery("getStandings")}>
      {(standings) => <Tables standings={standings} {...props} />}
    </QueryView>
  );
}
