import type { MatchSummary, TeamSummary } from "@copaviva/core/contract";
import {
  formatMatchSchedule,
  formatScoreNote,
  MATCH_STATUS_NAMES,
  TERMS,
} from "@copaviva/core/messages";
import {
  findWinningSide,
  SIDES,
  type MatchStatus,
  type Modality,
  type Side,
} from "@copaviva/core/model";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, Badge, Card, Crest, type Tint } from "@/components/ui";
import { useI18n } from "@/i18n";
import { findTeam, useChampionship } from "../context";
import { useChampionshipNavigation } from "../routes";

const STATUS_TINTS: Record<MatchStatus, Tint> = {
  scheduled: "neutral",
  reported: "action",
  disputed: "negative",
  validated: "positive",
};

export function MatchStatusBadge({ status }: { status: MatchStatus }): ReactElement {
  const { language } = useI18n();
  return <Badge tint={STATUS_TINTS[status]} label={MATCH_STATUS_NAMES[status][language]} />;
}

type BaseProps = {
  match: MatchSummary;
  teams: Record<Side, TeamSummary | null | undefined>;
  championship: { timeZone: string; modality: Modality };
  caption?: string | null;
  onPress?: () => void;
};

/** For lists outside a ChampionshipScope, which supply the teams themselves. */
export function BaseMatchCard({
  match,
  teams,
  championship,
  caption,
  onPress,
}: BaseProps): ReactElement {
  const { language } = useI18n();
  const winningSide = match.status === "validated" ? findWinningSide(match) : null;
  const scoreNote = formatScoreNote(match, championship.modality, language);
  const missingTeamName = TERMS[match.status === "validated" ? "vacant" : "undecided"][language];
  return (
    <Card testID="match-card" onPress={onPress}>
      {caption ? (
        <AppText variant="tag" color="muted">
          {caption}
        </AppText>
      ) : null}
      {SIDES.map((side) => {
        const hasLost = winningSide !== null && winningSide !== side;
        return (
          <View key={side} className="flex-row items-center gap-3">
            <Crest subject={teams[side]} />
            <AppText
              variant="strong"
              color={hasLost || !teams[side] ? "muted" : "ink"}
              className="flex-1"
            >
              {teams[side]?.name ?? missingTeamName}
            </AppText>
            <AppText variant="header" color="action">
              {match[`${side}Score`]}
            </AppText>
          </View>
        );
      })}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="caption" color="muted" className="shrink">
          {formatMatchSchedule(match, championship.timeZone, language)}
        </AppText>
        {scoreNote ? (
          <Badge label={scoreNote} />
        ) : (
          match.status !== "scheduled" && <MatchStatusBadge status={match.status} />
        )}
      </View>
    </Card>
  );
}

export function MatchCard({ match, caption }: Pick<BaseProps, "match" | "caption">): ReactElement {
  const championship = useChampionship();
  const { openMatch } = useChampionshipNavigation();
  const teams = {
    home: findTeam(championship, match.homeTeamId),
    away: findTeam(championship, match.awayTeamId),
  };
  return (
    <BaseMatchCard
      match={match}
      teams={teams}
      championship={championship}
      caption={caption}
      onPress={() => openMatch(match.id)}
    />
  );
}
