import type { TableRow } from "@copaviva/core/contract";
import { formatSigned, formatTieBreaker, getScoreTerm, TERMS } from "@copaviva/core/messages";
import type { Language, Modality } from "@copaviva/core/model";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { findTeam, FormDots, useChampionship, useChampionshipNavigation } from "@/championship";
import { AppText, Crest } from "@/components/ui";
import { useI18n } from "@/i18n";

export const TABLE_LAYOUTS = ["summary", "full", "form"] as const;

export type TableLayout = (typeof TABLE_LAYOUTS)[number];

type Column = { heading: string; className: string; getValue: (row: TableRow) => string | number };

/** Each layout shows few enough columns to leave the name room on a 360 px screen. */
function listColumns(layout: TableLayout, modality: Modality, language: Language): Column[] {
  const createCountColumn = (name: "played" | "won" | "drawn" | "lost"): Column => ({
    heading: TERMS[`${name}Short`][language],
    className: "w-6",
    getValue: (row) => row[name],
  });
  switch (layout) {
    case "form":
      return [];
    case "summary":
      return [
        createCountColumn("played"),
        {
          heading: getScoreTerm("differenceShort", modality, language),
          className: "w-10",
          getValue: (row) => formatSigned(row.goalDifference),
        },
      ];
    case "full": {
      const heading = `${getScoreTerm("scoredShort", modality, language)}:${getScoreTerm("concededShort", modality, language)}`;
      return [
        ...(["played", "won", "drawn", "lost"] as const).map(createCountColumn),
        { heading, className: "w-14", getValue: (row) => `${row.goalsFor}:${row.goalsAgainst}` },
      ];
    }
  }
}

/** Fixed-width figures cannot grow much with the system's text size. */
const FIGURE_FONT_SCALE = 1.15;

export function TableHeader({
  title,
  layout,
}: {
  title: string;
  layout: TableLayout;
}): ReactElement {
  const { language } = useI18n();
  const { modality } = useChampionship();
  const columns = [
    ...listColumns(layout, modality, language),
    { heading: TERMS.pointsShort[language], className: "w-9" },
  ];
  return (
    <View className="flex-row items-center rounded-t-card bg-card py-3 pl-4 pr-2">
      <AppText role="heading" aria-level={2} variant="label" color="muted" className="flex-1">
        {title}
      </AppText>
      {columns.map(({ heading, className }) => (
        <AppText
          key={heading}
          variant="tag"
          color="muted"
          maxFontSizeMultiplier={FIGURE_FONT_SCALE}
          className={clsx("text-center", className)}
        >
          {heading}
        </AppText>
      ))}
    </View>
  );
}

type RowProps = { row: TableRow; layout: TableLayout; isLast: boolean; explainsTies?: boolean };

export function TeamStanding({ row, layout, isLast, explainsTies = true }: RowProps): ReactElement {
  const { t, language } = useI18n();
  const championship = useChampionship();
  const { openTeam } = useChampionshipNavigation();
  const criterion =
    explainsTies &&
    row.decidedBy &&
    formatTieBreaker(row.decidedBy, championship.modality, language).toLowerCase();
  return (
    <Pressable
      testID="table-row"
      role="button"
      onPress={() => openTeam(row.teamId)}
      accessibilityHint={row.qualifies ? t("table.qualifies") : undefined}
      className={clsx(
        "min-h-12 justify-center border-t border-field bg-card px-2 py-1.5 active:opacity-70",
        isLast && "rounded-b-card",
      )}
    >
      <View className="flex-row items-center">
        <AppText
          variant="tag"
          color={row.qualifies ? "ink" : "muted"}
          maxFontSizeMultiplier={FIGURE_FONT_SCALE}
          className={clsx(
            "mr-2 w-6 overflow-hidden rounded-lg py-1 text-center",
            row.qualifies && "bg-brand-400",
          )}
        >
          {row.position}
        </AppText>
        {layout === "summary" && <Crest subject={findTeam(championship, row.teamId)} />}
        <View className={clsx("flex-1", layout === "summary" && "ml-2")}>
          <AppText
            testID="team-name"
            numberOfLines={layout === "full" ? 2 : undefined}
            variant="strong"
            color={row.isWithdrawn ? "muted" : "ink"}
          >
            {row.teamName}
          </AppText>
          {row.isWithdrawn && (
            <AppText variant="caption" color="muted">
              {t("team.withdrawn")}
            </AppText>
          )}
        </View>
        {layout === "form" && <FormDots form={row.form} />}
        {listColumns(layout, championship.modality, language).map(
          ({ heading, className, getValue }) => (
            <AppText
              key={heading}
              color="muted"
              maxFontSizeMultiplier={FIGURE_FONT_SCALE}
              className={clsx("text-center", className)}
            >
              {getValue(row)}
            </AppText>
          ),
        )}
        <AppText
          testID="points"
          variant="button"
          color="action"
          maxFontSizeMultiplier={FIGURE_FONT_SCALE}
          className="w-9 text-center"
        >
          {row.points}
        </AppText>
      </View>
      {criterion ? (
        <AppText variant="caption" color="muted" className="pl-8">
          {t("table.behindOn", { criterion })}
        </AppText>
      ) : null}
    </Pressable>
  );
}
