import type { ChampionshipCard, OrganizerView } from "@copaviva/core/contract";
import { CHAMPIONSHIP_STATUS_NAMES, MODALITY_NAMES } from "@copaviva/core/messages";
import type { ChampionshipStatus } from "@copaviva/core/model";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, Badge, Card, Crest, Icon } from "@/components/ui";
import { useI18n } from "@/i18n";
import { getAdminHref, getChampionshipHref } from "../routes";
import { usePagePrefetch } from "../synchronization";

function ChampionshipStatusBadge({ status }: { status: ChampionshipStatus }): ReactElement {
  const { language } = useI18n();
  return (
    <Badge
      tint={status === "registration" || status === "in_progress" ? "positive" : "neutral"}
      label={CHAMPIONSHIP_STATUS_NAMES[status][language]}
    />
  );
}

export function VerifiedMark({ organizer }: { organizer: OrganizerView }): ReactElement | null {
  const { t } = useI18n();
  if (!organizer.verified) return null;
  return (
    <View role="img" aria-label={t("following.verified")}>
      <Icon name="shield-checkmark" size={16} color="action" />
    </View>
  );
}

type Props = { championship: ChampionshipCard; tags?: string[]; detail?: string };

export function ChampionshipListCard({ championship, tags = [], detail }: Props): ReactElement {
  const { t, language } = useI18n();
  const { id, name, modality, city, status, teamCount, organizer } = championship;
  const prefetchPage = usePagePrefetch();

  function openChampionship(): void {
    prefetchPage(championship);
    router.push(status === "draft" ? getAdminHref(id) : getChampionshipHref(id));
  }

  return (
    <Card onPress={openChampionship}>
      <View className="flex-row items-center gap-3">
        <Crest subject={championship} size={48} />
        <View className="flex-1">
          <AppText variant="button">{name}</AppText>
          <AppText variant="caption" color="muted">
            {[
              MODALITY_NAMES[modality][language],
              city,
              t("common.teamCount", { count: teamCount }),
            ].join(" · ")}
          </AppText>
        </View>
        <VerifiedMark organizer={organizer} />
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <ChampionshipStatusBadge status={status} />
        {tags.map((tag) => (
          <Badge key={tag} label={tag} />
        ))}
      </View>
      {detail ? (
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      ) : null}
    </Card>
  );
}
