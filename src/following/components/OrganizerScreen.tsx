import type { ReactElement } from "react";
import { useApiQuery, useCurrentUser } from "@/api";
import { ChampionshipListCard } from "@/championship";
import {
  AppText,
  Badge,
  Card,
  Crest,
  EmptyMessage,
  ListBody,
  QueryView,
  Screen,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { FollowButton } from "./FollowButton";

export function OrganizerScreen({ organizerId }: { organizerId: string }): ReactElement {
  const { t } = useI18n();
  const isSelf = useCurrentUser()?.id === organizerId;
  return (
    <Screen title={t("home.owner")}>
      <QueryView query={useApiQuery("getOrganizer", { organizerId })}>
        {({ displayName, verified, championships }) => (
          <ListBody
            data={championships}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => <ChampionshipListCard championship={item} />}
            header={
              <Card className="items-center">
                <Crest subject={{ name: displayName }} size={72} />
                <AppText variant="title" className="text-center">
                  {displayName}
                </AppText>
                {verified && <Badge tint="action" label={t("following.verified")} />}
                {!isSelf && <FollowButton targetType="organizer" targetId={organizerId} />}
              </Card>
            }
            ListEmptyComponent={
              <EmptyMessage
                icon="trophy-outline"
                title={t("following.noOpenTitle")}
                message={t("following.noOpenMessage")}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
