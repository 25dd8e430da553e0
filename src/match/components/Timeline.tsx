import { getCreditedSide, type MatchEvent } from "@copaviva/core/model";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useChampionshipNavigation } from "@/championship";
import { AppText, Section } from "@/components/ui";
import { useI18n } from "@/i18n";
import { sortByMinute, useEventDescriber } from "../hooks";
import { EventIcon } from "./EventIcon";

export function Timeline({ events }: { events: MatchEvent[] }): ReactElement | null {
  const { t } = useI18n();
  const { openPlayer } = useChampionshipNavigation();
  const describeEvent = useEventDescriber();
  if (events.length === 0) return null;
  return (
    <Section title={t("match.timeline")}>
      <View testID="timeline" className="rounded-card bg-card p-3">
        <View className="absolute inset-y-4 left-1/2 w-px bg-line" />
        {sortByMinute(events).map((event, index) => {
          const { playerId, minute, type } = event;
          const { title, detail } = describeEvent(event);
          const isHome = getCreditedSide(event) === "home";
          const [nameAlignment, minuteAlignment] = isHome
            ? ["text-right", "text-left"]
            : ["text-left", "text-right"];
          return (
            <Pressable
              key={index}
              role="button"
              disabled={!playerId}
              onPress={() => playerId && openPlayer(playerId)}
              className={clsx(
                "min-h-12 items-center gap-2 active:opacity-70",
                isHome ? "flex-row" : "flex-row-reverse",
              )}
            >
              <View className="flex-1 py-1">
                <AppText variant="strong" className={nameAlignment}>
                  {title}
                </AppText>
                {detail ? (
                  <AppText variant="caption" color="muted" className={nameAlignment}>
                    {detail}
                  </AppText>
                ) : null}
              </View>
              <View className="h-8 w-8 items-center justify-center rounded-full bg-field">
                <EventIcon type={type} />
              </View>
              <AppText variant="tag" color="muted" className={clsx("flex-1", minuteAlignment)}>
                {minute !== null && `${minute}′`}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </Section>
  );
}
