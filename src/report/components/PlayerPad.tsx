import type { PlayerView } from "@copaviva/core/contract";
import { sumBy } from "@copaviva/core/lib";
import { MODALITY_RULES, type EventType, type MatchEvent } from "@copaviva/core/model";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useChampionship } from "@/championship";
import { AppText } from "@/components/ui";
import { useI18n } from "@/i18n";
import { EventIcon } from "@/match";

const BASKET_VALUES = [2, 3];

function PadButton({
  label,
  onPress,
  children,
}: {
  label: string;
  onPress: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 w-11 flex-row items-center justify-center rounded-button active:bg-line"
    >
      {children}
    </Pressable>
  );
}

type Props = {
  /** Null is the row for an unknown scorer. */
  player: PlayerView | null;
  /** The events of the player's side. */
  events: MatchEvent[];
  eventTypes: readonly EventType[];
  isSuspended?: boolean;
  onAdd: (type: EventType, count: number) => void;
};

/** One tap on the name adds a goal; the buttons beside it add the other events. */
export function PlayerPad({ player, events, eventTypes, isSuspended, onAdd }: Props): ReactElement {
  const { t } = useI18n();
  const isPointsGame = MODALITY_RULES[useChampionship().modality].scoreUnit === "points";
  const name = player?.name ?? t("match.unknownScorer");
  const canScore = eventTypes.includes("goal");
  const countEvents = (type: EventType): number =>
    sumBy(events, (event) =>
      event.type === type && event.playerId === (player?.id ?? null) ? event.count : 0,
    );
  const renderCount = (type: EventType): ReactNode =>
    countEvents(type) > 0 && <AppText variant="tag">{countEvents(type)}</AppText>;
  const scoreLabel = isPointsGame
    ? t("report.addPoints", { count: 1, name })
    : t("report.addGoal", { name });

  return (
    <View className="flex-row rounded-button bg-field">
      <Pressable
        role={canScore ? "button" : undefined}
        aria-label={canScore ? scoreLabel : undefined}
        disabled={!canScore}
        onPress={() => onAdd("goal", 1)}
        className="min-h-12 flex-1 flex-row items-center gap-2 rounded-button py-1 pl-3 active:bg-line"
      >
        {typeof player?.number === "number" && (
          <AppText variant="tag" color="muted" className="min-w-4">
            {player.number}
          </AppText>
        )}
        <View className="flex-1">
          <AppText variant="strong" numberOfLines={2} color={player ? "ink" : "muted"}>
            {name}
          </AppText>
          {isSuspended && (
            <AppText variant="caption" color="negative">
              {t("report.suspended")}
            </AppText>
          )}
        </View>
        {countEvents("goal") > 0 && (
          <View className="flex-row items-center gap-0.5">
            <EventIcon type="goal" />
            {renderCount("goal")}
          </View>
        )}
      </Pressable>
      {isPointsGame &&
        BASKET_VALUES.map((count) => (
          <PadButton
            key={count}
            label={t("report.addPoints", { count, name })}
            onPress={() => onAdd("goal", count)}
          >
            <AppText variant="button" color="action">
              +{count}
            </AppText>
          </PadButton>
        ))}
      {eventTypes
        .filter((type) => type !== "goal")
        .filter((type) => player !== null || type === "own_goal")
        .map((type) => (
          <PadButton
            key={type}
            label={`${t(`match.${type}`)}: ${name}`}
            onPress={() => onAdd(type, 1)}
          >
            {type === "own_goal" ? (
              <AppText variant="tag" color="muted">
                {t("report.ownGoalShort")}{" "}
              </AppText>
            ) : (
              <EventIcon type={type} />
            )}
            {renderCount(type)}
          </PadButton>
        ))}
    </View>
  );
}
