import type { StatsView, TableRow } from "@copaviva/core/contract";
import { formatSigned, getScoreTerm, TERMS } from "@copaviva/core/messages";
import type { ReactElement } from "react";
import { View } from "react-native";
import { findTeam, useChampionship } from "@/championship";
import { Crest } from "@/components/ui";
import { useI18n } from "@/i18n";
import { colors } from "@/theme";
import type { Canvas } from "../layout";
import { FittedText } from "./FittedText";
import { RowStack, type RowMetrics } from "./RowStack";

const RANK_WIDTH = 38;
const COLUMN_WIDTH = 40;
const FIGURE_WIDTH = 58;
const NAME_MARGINS = 24;
const HEADING_HEIGHT = 20;

function RankCell({
  rank,
  isHighlighted,
  canvas,
  metrics,
}: {
  rank: number;
  isHighlighted: boolean;
  canvas: Canvas;
  metrics: RowMetrics;
}): ReactElement {
  return (
    <View style={isHighlighted && { backgroundColor: canvas.theme.accent }}>
      <FittedText
        text={rank}
        width={RANK_WIDTH}
        height={metrics.height}
        maxSize={metrics.fontSize}
        align="center"
        color={isHighlighted ? colors.night[950] : colors.white}
      />
    </View>
  );
}

export function StandingsTemplate({
  canvas,
  rows,
}: {
  canvas: Canvas;
  rows: TableRow[];
}): ReactElement {
  const { language } = useI18n();
  const championship = useChampionship();
  const headings = [
    TERMS.playedShort[language],
    TERMS.wonShort[language],
    getScoreTerm("differenceShort", championship.modality, language),
  ];
  return (
    <View>
      <View className="flex-row justify-end">
        {headings.map((heading) => (
          <FittedText
            key={heading}
            isDimmed
            text={heading}
            width={COLUMN_WIDTH}
            height={HEADING_HEIGHT}
            maxSize={12}
            align="center"
          />
        ))}
        <FittedText
          text={TERMS.pointsShort[language].toUpperCase()}
          width={FIGURE_WIDTH}
          height={HEADING_HEIGHT}
          maxSize={12}
          align="center"
          color={canvas.theme.accent}
        />
      </View>
      <RowStack
        canvas={{ ...canvas, height: canvas.height - HEADING_HEIGHT }}
        items={rows}
        renderRow={(row, metrics) => (
          <>
            <RankCell
              rank={row.position}
              isHighlighted={row.qualifies || row.position === 1}
              canvas={canvas}
              metrics={metrics}
            />
            <Crest subject={findTeam(championship, row.teamId)} size={metrics.crestSize} />
            <FittedText
              text={row.teamName}
              width={
                canvas.width -
                RANK_WIDTH -
                metrics.crestSize -
                NAME_MARGINS -
                headings.length * COLUMN_WIDTH -
                FIGURE_WIDTH
              }
              height={metrics.height}
              maxSize={metrics.fontSize}
              isDimmed={row.isWithdrawn}
            />
            <View className="flex-row">
              {[row.played, row.won, formatSigned(row.goalDifference)].map((figure, index) => (
                <FittedText
                  key={index}
                  isDimmed
                  text={figure}
                  width={COLUMN_WIDTH}
                  height={metrics.height}
                  maxSize={Math.min(18, metrics.fontSize)}
                  align="center"
                />
              ))}
              <FittedText
                text={row.points}
                width={FIGURE_WIDTH}
                height={metrics.height}
                maxSize={metrics.fontSize * 1.2}
                align="center"
                color={canvas.theme.accent}
              />
            </View>
          </>
        )}
      />
    </View>
  );
}

export function ScorersTemplate({
  canvas,
  scorers,
}: {
  canvas: Canvas;
  scorers: StatsView["topScorers"];
}): ReactElement {
  const championship = useChampionship();
  return (
    <RowStack
      canvas={canvas}
      items={scorers}
      renderRow={({ rank, name, teamId, goals }, metrics) => {
        const team = findTeam(championship, teamId);
        const figureWidth = FIGURE_WIDTH * 1.4;
        const nameWidth =
          canvas.width - RANK_WIDTH - metrics.crestSize - NAME_MARGINS - figureWidth - 8;
        return (
          <>
            <RankCell rank={rank} isHighlighted={rank === 1} canvas={canvas} metrics={metrics} />
            <Crest subject={team} size={metrics.crestSize} />
            <View>
              <FittedText
                text={name}
                width={nameWidth}
                height={metrics.fontSize * 1.4}
                maxSize={metrics.fontSize}
              />
              <FittedText
                isDimmed
                text={team?.name ?? ""}
                width={nameWidth}
                height={metrics.fontSize * 0.9}
                maxSize={metrics.fontSize * 0.68}
              />
            </View>
            <FittedText
              text={goals}
              width={figureWidth}
              height={metrics.height}
              maxSize={metrics.fontSize * 1.6}
              align="center"
              color={canvas.theme.accent}
            />
          </>
        );
      }}
    />
  );
}
