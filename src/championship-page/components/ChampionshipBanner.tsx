import type { SponsorView } from "@copaviva/core/contract";
import { TERMS } from "@copaviva/core/messages";
import { openURL } from "expo-linking";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { findTeam, useChampionship, useChampionshipNavigation, VerifiedMark } from "@/championship";
import { AppText, Button, Card, Crest, Notice, TrophyMark } from "@/components/ui";
import { FollowButton } from "@/following";
import { useI18n } from "@/i18n";
import { RequestStatus } from "@/registration";

function ChampionCard(): ReactElement | null {
  const { language } = useI18n();
  const championship = useChampionship();
  const { openTeam } = useChampionshipNavigation();
  const champion = findTeam(championship, championship.championTeamId);
  if (!champion) return null;
  return (
    <Pressable
      testID="champion"
      role="button"
      onPress={() => openTeam(champion.id)}
      className="flex-row items-center gap-4 rounded-card border border-action bg-tint p-4 active:opacity-70"
    >
      <TrophyMark size={44} />
      <View className="flex-1">
        <AppText variant="label" color="action">
          {TERMS.champion[language]}
        </AppText>
        <AppText variant="header">{champion.name}</AppText>
      </View>
      <Crest subject={champion} size={44} />
    </Pressable>
  );
}

function SponsorLink({ sponsor }: { sponsor: SponsorView }): ReactElement {
  const { name, url } = sponsor;
  return (
    <Pressable
      role={url ? "link" : undefined}
      disabled={!url}
      onPress={() => url && void openURL(url)}
      className="min-h-11 max-w-full flex-row items-center gap-2 active:opacity-70"
    >
      <Crest subject={sponsor} size={36} />
      <AppText variant="tag" className="shrink">
        {name}
      </AppText>
    </Pressable>
  );
}

/** Heads the page's first tab. */
export function ChampionshipBanner(): ReactElement {
  const { t } = useI18n();
  const { id, organizer, viewer, sponsors, status } = useChampionship();
  const { openAdmin, openTeam, openPlayer } = useChampionshipNavigation();
  const { team, playerId } = viewer;
  return (
    <View className="gap-3">
      <ChampionCard />
      {status === "draft" && <Notice icon="eye-off" message={t("championship.draftNotice")} />}
      <Card>
        <View className="flex-row items-center gap-3">
          <Pressable
            role="link"
            disabled={status === "draft"}
            onPress={() => router.push(`/organizer/${organizer.id}`)}
            className="min-h-11 flex-1 justify-center active:opacity-70"
          >
            <AppText variant="caption" color="muted">
              {t("championship.organizedBy")}
            </AppText>
            <View className="flex-row items-center gap-1">
              <AppText variant="strong" className="shrink">
                {organizer.displayName}
              </AppText>
              <VerifiedMark organizer={organizer} />
            </View>
          </Pressable>
          {viewer.canReadAdmin ? (
            <Button
              isCompact
              icon="settings-outline"
              label={t("admin.manage")}
              onPress={() => openAdmin()}
            />
          ) : (
            <FollowButton targetType="championship" targetId={id} />
          )}
        </View>
        {viewer.canRegister && (
          <Button
            needsConnection
            icon="person-add-outline"
            label={t("registration.register")}
            onPress={() => router.push(`/championship/${id}/register`)}
          />
        )}
        {team?.status === "approved" && (
          <Button
            isCompact
            variant="secondary"
            icon="shirt-outline"
            label={t("championship.myTeam")}
            onPress={() => openTeam(team.id)}
          />
        )}
        {playerId !== null && (
          <Button
            isCompact
            variant="secondary"
            icon="stats-chart-outline"
            label={t("championship.myStats")}
            onPress={() => openPlayer(playerId)}
          />
        )}
        {sponsors.length > 0 && (
          <View className="border-t border-line pt-3">
            <AppText variant="caption" color="muted">
              {t("admin.sponsors")}
            </AppText>
            <View className="flex-row flex-wrap gap-x-4">
              {sponsors.map((sponsor) => (
                <SponsorLink key={sponsor.id} sponsor={sponsor} />
              ))}
            </View>
          </View>
        )}
      </Card>
      {team && team.status !== "approved" && <RequestStatus team={team} />}
    </View>
  );
}
