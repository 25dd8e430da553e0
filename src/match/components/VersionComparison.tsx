import type { ReportView } from "@copaviva/core/contract";
import { isDefined } from "@copaviva/core/lib";
import { formatScore, formatScoreNote } from "@copaviva/core/messages";
import { SIDES, type ResultVersion } from "@copaviva/core/model";
import { areSameSets, isSameScore, subtractEvents } from "@copaviva/core/results";
import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useChampionship, usePlayers } from "@/championship";
import { AppText, Button, Section } from "@/components/ui";
import { useI18n } from "@/i18n";
import {
  findLatestReport,
  formatSets,
  sortByMinute,
  useEventDescriber,
  type LoadedMatch,
} from "../hooks";
import { EventIcon } from "./EventIcon";

function Detail({ differs, children }: { differs: boolean; children: ReactNode }): ReactElement {
  const { t } = useI18n();
  return (
    <View
      accessible
      testID={differs ? "difference" : undefined}
      accessibilityHint={differs ? t("match.differs") : undefined}
      className={clsx(
        "flex-row items-center gap-1.5 rounded-lg px-1.5 py-1",
        differs && "border-l-2 border-negative bg-negativeTint",
      )}
    >
      {children}
    </View>
  );
}

function VersionDetails({
  report,
  other,
}: {
  report: ReportView;
  other: ReportView;
}): ReactElement {
  const { t, language } = useI18n();
  const { modality } = useChampionship();
  const players = usePlayers();
  const describeEvent = useEventDescriber();
  const differingEvents = subtractEvents(report.events, other.events);
  const textDetails = [
    { text: formatScoreNote(report, modality, language), differs: !isSameScore(report, other) },
    { text: formatSets(report), differs: !areSameSets(report.sets, other.sets) },
    ...SIDES.map((side) => {
      const goalkeeper = players.find(({ id }) => id === report[`${side}GoalkeeperId`]);
      return {
        text: goalkeeper && `${t("team.goalkeeper")}: ${goalkeeper.name}`,
        differs: goalkeeper?.id !== other[`${side}GoalkeeperId`],
      };
    }),
  ];
  return (
    <View className="flex-1 gap-0.5">
      <Detail differs={!isSameScore(report, other)}>
        <AppText variant="figure" color="action">
          {formatScore(report)}
        </AppText>
      </Detail>
      {sortByMinute(report.events).map((event, index) => {
        const { title, detail } = describeEvent(event);
        return (
          <Detail key={index} differs={differingEvents.includes(event)}>
            <EventIcon type={event.type} />
            <AppText variant="caption" className="flex-1">
              {event.minute !== null && `${event.minute}′ `}
              {title}
              {event.assistPlayerId !== null && (
                <AppText variant="caption" color="muted">{`\n${detail}`}</AppText>
              )}
            </AppText>
          </Detail>
        );
      })}
      {textDetails.map(({ text, differs }) =>
        text ? (
          <Detail key={text} differs={differs}>
            <AppText variant="caption" className="flex-1">
              {text}
            </AppText>
          </Detail>
        ) : null,
      )}
      {report.note !== null && (
        <AppText variant="caption" color="muted" className="px-1.5">
          “{report.note}”
        </AppText>
      )}
    </View>
  );
}

function isSameVersion(left: ResultVersion, right: ResultVersion): boolean {
  return (
    isSameScore(left, right) &&
    areSameSets(left.sets, right.sets) &&
    left.events.length === right.events.length &&
    subtractEvents(left.events, right.events).length === 0
  );
}

/** Each side's latest version, with the points where they disagree marked. */
export function VersionComparison({
  match,
  draftVersion,
  onPick,
}: {
  match: LoadedMatch;
  draftVersion?: ResultVersion;
  onPick?: (report: ReportView) => void;
}): ReactElement | null {
  const { t } = useI18n();
  const versions = SIDES.map((side) => {
    const report = findLatestReport(match, side);
    return report && { report, teamName: match.teams[side]?.name };
  }).filter(isDefined);
  if (versions.length === 0) return null;
  const isPicked = (report: ReportView): boolean =>
    draftVersion !== undefined && isSameVersion(report, draftVersion);
  return (
    <Section title={t("match.versions")}>
      <View className="flex-row gap-2">
        {versions.map(({ report, teamName }, index) => (
          <View
            key={report.id}
            testID="version"
            className="flex-1 gap-2 rounded-card bg-card p-2.5"
          >
            <AppText variant="tag" color="muted" numberOfLines={1} className="px-1.5">
              {teamName}
            </AppText>
            {onPick && (
              <Button
                isCompact
                variant={isPicked(report) ? "primary" : "secondary"}
                icon={isPicked(report) ? "checkmark" : undefined}
                label={t(isPicked(report) ? "match.versionInUse" : "match.useVersion")}
                accessibilityLabel={`${t("match.useVersion")}: ${teamName}`}
                onPress={() => onPick(report)}
              />
            )}
            <VersionDetails report={report} other={versions[1 - index]?.report ?? report} />
          </View>
        ))}
      </View>
    </Section>
  );
}
