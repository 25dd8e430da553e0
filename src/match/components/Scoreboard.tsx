import { formatMatchSchedule, formatScore, formatScoreNote, TERMS } from "@copaviva/core/messages";
import type { Side } from "@copaviva/core/model";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { MatchStatusBadge, useChampionship, useChampionshipNavigation } from "@/championship";
import { AppText, Card, Crest } from "@/components/ui";
import { useI18n } from "@/i18n";
import { findDisplayedReport, formatSets, type LoadedMatch } from "../hooks";

function TeamColumn({ match, side }: { match: LoadedMatch; side: Side }): ReactElement {
  const { language } = useI18n();
  const { openTeam } = useChampionshipNavigation();
  const team = match.teams[side];
  return (
    <Pressable
      role="button"
      disabled={!team}
      onPress={() => team && openTeam(team.id)}
      className="flex-1 items-center gap-2 active:opacity-70"
    >
      <Crest subject={team} size={60} />
      <AppText variant="strong" className="max-w-full text-center">
        {team?.name ?? TERMS[match.status === "validated" ? "vacant" : "undecided"][language]}
      </AppText>
    </Pressable>
  );
}

export function Scoreboard({ match }: { match: LoadedMatch }): ReactElement {
  const { language } = useI18n();
  const { modality, timeZone } = useChampionship();
  const report = findDisplayedReport(match);
  const score = formatScore(report ?? match);
  const notes = [
    formatScoreNote(report ?? match, modality, language),
    report && formatSets(report),
  ].filter(Boolean);
  return (
    <Card testID="scoreboard" className="items-center">
      <MatchStatusBadge status={match.status} />
      <View className="flex-row items-start gap-2 self-stretch">
        <TeamColumn match={match} side="home" />
        <View className="min-h-[60px] justify-center">
          <AppText
            variant={score.length > 4 ? "figure" : "score"}
            color={match.status === "validated" ? "action" : "muted"}
            maxFontSizeMultiplier={1.1}
          >
            {score}
          </AppText>
        </View>
        <TeamColumn match={match} side="away" />
      </View>
      {notes.map((note) => (
        <AppText key={note} variant="strong" color="action" className="text-center">
          {note}
        </AppText>
      ))}
      <AppText color="muted" className="text-center">
        {formatMatchSchedule(match, timeZone, language)}
      </AppText>
    </Card>
  );
}
