import type { MatchSummary } from "@copaviva/core/contract";
import { formatMatchSchedule, formatScore, formatScoreNote, TERMS } from "@copaviva/core/messages";
import { getTeamId, type Side } from "@copaviva/core/model";
import type { ReactElement } from "react";
import { View } from "react-native";
import { findTeam, useChampionship } from "@/championship";
import { Crest } from "@/components/ui";
import { useI18n } from "@/i18n";
import type { Canvas } from "../layout";
import { FittedText } from "./FittedText";
import { MatchTemplate } from "./MatchTemplate";
import { RowStack, type RowMetrics } from "./RowStack";

const SCORE_WIDTH = 76;
const ROW_PADDING = 10;
const CREST_GAP = 8;

function MatchLine({
  match,
  canvas,
  metrics,
}: {
  match: MatchSummary;
  canvas: Canvas;
  metrics: RowMetrics;
}): ReactElement {
  const { language } = useI18n();
  const championship = useChampionship();
  const isUpcoming =
    match.status !== "validated" && (match.scheduledAt !== null || match.venue !== null);
  const caption = isUpcoming
    ? formatMatchSchedule(match, championship.timeZone, language)
    : formatScoreNote(match, championship.modality, language);
  const captionHeight = caption ? Math.min(22, metrics.height * 0.32) : 0;
  const height = Math.min(76, metrics.height - Math.max(captionHeight, 6));
  const crestSize = Math.min(48, metrics.height * 0.56);
  const nameWidth = (canvas.width - SCORE_WIDTH) / 2 - ROW_PADDING - CREST_GAP - crestSize;

  function renderTeam(side: Side): ReactElement {
    const team = findTeam(championship, getTeamId(match, side));
    return (
      <View
        style={{
          flexDirection: side === "home" ? "row" : "row-reverse",
          alignItems: "center",
          gap: CREST_GAP,
        }}
      >
        <FittedText
          text={team?.name ?? TERMS.undecided[language]}
          isDimmed={!team}
          width={nameWidth}
          height={height}
          maxSize={Math.min(19, metrics.fontSize * 0.85)}
          align={side === "home" ? "right" : "left"}
        />
        <Crest subject={team} size={crestSize} />
      </View>
    );
  }

  return (
    <View className="flex-1 items-center">
      <View className="flex-row">
        {renderTeam("home")}
        <FittedText
          text={formatScore(match)}
          width={SCORE_WIDTH}
          height={height}
          maxSize={metrics.fontSize * 1.15}
          align="center"
          color={canvas.theme.accent}
        />
        {renderTeam("away")}
      </View>
      {caption ? (
        <FittedText
          isDimmed
          text={caption}
          width={canvas.width - 2 * ROW_PADDING}
          height={captionHeight}
          maxSize={13}
          align="center"
        />
      ) : null}
    </View>
  );
}

export function RoundTemplate({
  canvas,
  matches,
}: {
  canvas: Canvas;
  matches: MatchSummary[];
}): ReactElement {
  const [firstMatch, secondMatch] = matches;
  if (firstMatch && !secondMatch) return <MatchTemplate canvas={canvas} match={firstMatch} />;
  return (
    <RowStack
      canvas={canvas}
      items={matches}
      renderRow={(match, metrics) => <MatchLine match={match} canvas={canvas} metrics={metrics} />}
    />
  );
}
