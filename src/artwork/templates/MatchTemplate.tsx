import type { MatchSummary, PlayerView } from "@copaviva/core/contract";
import { formatDate, groupBy, sumBy, toLocalDateTime } from "@copaviva/core/lib";
import { formatScore, formatScoreNote, TERMS } from "@copaviva/core/messages";
import {
  getCreditedSide,
  getTeamId,
  isCard,
  SIDES,
  type MatchEvent,
  type Side,
} from "@copaviva/core/model";
import type { ReactElement } from "react";
import { View } from "react-native";
import { findTeam, useChampionship, usePlayers } from "@/championship";
import { Crest } from "@/components/ui";
import { useI18n } from "@/i18n";
import { findLatestReport, formatSets, sortByMinute, useMatch } from "@/match";
import type { Canvas } from "../layout";
import { FittedText } from "./FittedText";

const CREST_SIZE = 132;
const TEAM_WIDTH = 168;
const PANEL_PADDING = 16;

type Props = { canvas: Canvas; match: MatchSummary };

/** One line per scorer, with their minutes if all are known and otherwise their total. */
function listScorerLines(
  events: MatchEvent[],
  side: Side,
  players: PlayerView[],
  ownGoalLabel: string,
): string[] {
  const goals = sortByMinute(events).filter(
    (event) => !isCard(event) && event.playerId !== null && getCreditedSide(event) === side,
  );
  return [...groupBy(goals, (goal) => goal.playerId)].map(([playerId, playerGoals]) => {
    const total = sumBy(playerGoals, (goal) => goal.count);
    const hasMinutes =
      total === playerGoals.length && playerGoals.every((goal) => goal.minute !== null);
    const tally = hasMinutes
      ? playerGoals.map((goal) => `${goal.minute}′`).join(" ")
      : total > 1 && `(${total})`;
    return [
      players.find(({ id }) => id === playerId)?.name,
      playerGoals[0]?.type === "own_goal" && `(${ownGoalLabel})`,
      tally,
    ]
      .filter(Boolean)
      .join(" ");
  });
}

function ResultPanel({ canvas, match }: Props): ReactElement {
  const { t, language } = useI18n();
  const { modality } = useChampionship();
  const players = usePlayers();
  const loadedMatch = useMatch(match.id).match;
  const report = loadedMatch && findLatestReport(loadedMatch);
  const note = formatScoreNote(match, modality, language) ?? (report && formatSets(report));
  const columns = SIDES.map((side) =>
    listScorerLines(report?.events ?? [], side, players, t("report.ownGoalShort")),
  );
  const lineCount = Math.max(...columns.map((lines) => lines.length));
  const lineHeight = Math.min(28, (canvas.height - 310) / lineCount);
  const innerWidth = canvas.width - 2 * PANEL_PADDING;
  return (
    <>
      <FittedText
        text={(note || t("artwork.fullTime")).toUpperCase()}
        width={innerWidth}
        height={30}
        maxSize={20}
        align="center"
        color={canvas.theme.accent}
      />
      <View className="flex-row justify-between">
        {columns.map((lines, index) => (
          <View key={index}>
            {lines.map((line) => (
              <FittedText
                key={line}
                isDimmed
                text={line}
                width={innerWidth / 2 - 6}
                height={lineHeight}
                maxSize={16}
                align={index === 0 ? "left" : "right"}
              />
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

function FixturePanel({ canvas, match }: Props): ReactElement {
  const { language } = useI18n();
  const { timeZone } = useChampionship();
  const local = match.scheduledAt === null ? null : toLocalDateTime(match.scheduledAt, timeZone);
  const width = canvas.width - 2 * PANEL_PADDING;
  return (
    <>
      <FittedText
        text={(local ? formatDate(local.date, language) : TERMS.noDate[language]).toUpperCase()}
        width={width}
        height={34}
        maxSize={24}
        align="center"
      />
      {local && (
        <FittedText
          text={local.time}
          width={width}
          height={72}
          maxSize={56}
          align="center"
          color={canvas.theme.accent}
        />
      )}
      {match.venue !== null && (
        <FittedText
          isDimmed
          text={match.venue}
          width={width}
          height={40}
          maxSize={20}
          align="center"
        />
      )}
    </>
  );
}

export function MatchTemplate({ canvas, match }: Props): ReactElement {
  const { language } = useI18n();
  const championship = useChampionship();

  function renderTeam(side: Side): ReactElement {
    const team = findTeam(championship, getTeamId(match, side));
    return (
      <View className="items-center gap-2">
        <Crest subject={team} size={CREST_SIZE} />
        <FittedText
          text={team?.name ?? TERMS.undecided[language]}
          width={TEAM_WIDTH}
          height={80}
          maxSize={23}
          align="center"
        />
      </View>
    );
  }

  return (
    <View className="flex-1 justify-evenly">
      <View className="flex-row">
        {renderTeam("home")}
        <FittedText
          text={formatScore(match)}
          width={canvas.width - 2 * TEAM_WIDTH}
          height={CREST_SIZE}
          maxSize={72}
          align="center"
          color={canvas.theme.accent}
        />
        {renderTeam("away")}
      </View>
      <View
        className="rounded-card"
        style={{ padding: PANEL_PADDING, backgroundColor: canvas.theme.panel }}
      >
        {match.status === "validated" ? (
          <ResultPanel canvas={canvas} match={match} />
        ) : (
          <FixturePanel canvas={canvas} match={match} />
        )}
      </View>
    </View>
  );
}
