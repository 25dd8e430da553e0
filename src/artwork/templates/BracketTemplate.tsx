import type { Bracket, BracketNode } from "@copaviva/core/contract";
import { STAGE_NAMES, TERMS } from "@copaviva/core/messages";
import { SIDES } from "@copaviva/core/model";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BracketTree, describeSlot } from "@/bracket";
import { findTeam, useChampionship } from "@/championship";
import { Crest, TrophyMark } from "@/components/ui";
import { useI18n } from "@/i18n";
import { colors } from "@/theme";
import type { Canvas } from "../layout";
import { FittedText } from "./FittedText";
import { MatchTemplate } from "./MatchTemplate";

const CONNECTOR_WIDTH = 14;
const HEADING_HEIGHT = 22;
const CHAMPION_HEIGHT = 56;
const LINE_PADDING = 18;
const THIRD_PLACE_LINE_HEIGHT = 40;

type NodeProps = { node: BracketNode; canvas: Canvas; width: number; lineHeight: number };

function NodeCard({ node, canvas, width, lineHeight }: NodeProps): ReactElement {
  const translation = useI18n();
  const championship = useChampionship();
  const crestSize = Math.min(lineHeight * 0.7, width * 0.15);
  const fontSize = Math.min(lineHeight * 0.55, 9 + width * 0.032);
  return (
    <View className="gap-px overflow-hidden rounded-lg">
      {SIDES.map((side) => {
        const { team, name, score, isDimmed } = describeSlot(championship, node, side, translation);
        const scoreWidth = score.length * fontSize * 0.55 + 4;
        return (
          <View
            key={side}
            className="flex-row items-center justify-between px-1.5"
            style={{ backgroundColor: canvas.theme.panel }}
          >
            <Crest subject={team} size={crestSize} />
            <FittedText
              text={name}
              isDimmed={isDimmed}
              width={width - crestSize - scoreWidth - LINE_PADDING - 4}
              height={lineHeight}
              maxSize={fontSize}
            />
            <FittedText
              text={score}
              width={scoreWidth}
              height={fontSize * 1.4}
              maxSize={fontSize}
              align="right"
              color={canvas.theme.accent}
              isDimmed={isDimmed}
            />
          </View>
        );
      })}
    </View>
  );
}

export function BracketTemplate({
  canvas,
  rounds,
  thirdPlace,
  championTeamId,
}: { canvas: Canvas } & Bracket): ReactElement {
  const { language } = useI18n();
  const finalMatch = rounds.find(({ stage }) => stage === "final")?.nodes[0]?.match;
  const champion = findTeam(useChampionship(), finalMatch && championTeamId);
  if (finalMatch && rounds.length === 1)
    return <MatchTemplate canvas={canvas} match={finalMatch} />;
  const columnWidth = (canvas.width - (rounds.length - 1) * CONNECTOR_WIDTH) / rounds.length;
  const height = canvas.height - HEADING_HEIGHT - (champion ? CHAMPION_HEIGHT : 0);
  const lineHeight = Math.min(
    columnWidth * 0.3,
    (height / (rounds[0]?.nodes.length ?? 1) - 10) / 2,
  );
  return (
    <View>
      <View className="flex-row justify-between">
        {rounds.map(({ stage }) => (
          <FittedText
            key={stage}
            isDimmed
            text={STAGE_NAMES[stage][language].toUpperCase()}
            width={columnWidth}
            height={HEADING_HEIGHT}
            maxSize={12}
            align="center"
          />
        ))}
      </View>
      <BracketTree
        rounds={rounds}
        height={height}
        columnWidth={columnWidth}
        connectorWidth={CONNECTOR_WIDTH}
        lineColor={canvas.theme.accent}
        renderNode={(node) => (
          <NodeCard node={node} canvas={canvas} width={columnWidth} lineHeight={lineHeight} />
        )}
      />
      {finalMatch && thirdPlace && (
        <View className="absolute right-0" style={{ bottom: (champion ? CHAMPION_HEIGHT : 0) + 8 }}>
          <FittedText
            isDimmed
            text={STAGE_NAMES.third[language].toUpperCase()}
            width={columnWidth}
            height={HEADING_HEIGHT}
            maxSize={12}
            align="center"
          />
          <NodeCard
            node={thirdPlace}
            canvas={canvas}
            width={columnWidth}
            lineHeight={THIRD_PLACE_LINE_HEIGHT}
          />
        </View>
      )}
      {champion && (
        <View
          className="flex-row items-center gap-3 rounded-2xl px-4"
          style={{ backgroundColor: canvas.theme.accent }}
        >
          <TrophyMark size={36} color={colors.night[950]} />
          <FittedText
            text={`${TERMS.champion[language]}: ${champion.name}`.toUpperCase()}
            width={canvas.width - 80}
            height={CHAMPION_HEIGHT}
            maxSize={19}
            color={colors.night[950]}
          />
        </View>
      )}
    </View>
  );
}
