import type { OrganizerView } from "@copaviva/core/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { ACCOUNT_SCOPE, useApiQuery } from "@/api";
import { ChampionshipListCard, VerifiedMark } from "@/championship";
import {
  Crest,
  EmptyMessage,
  ListBody,
  ListRow,
  QueryView,
  RowGroup,
  Section,
  SectionLabel,
  TabScreen,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { InboxButton } from "@/notifications";

function OrganizerSection({ organizers }: { organizers: OrganizerView[] }): ReactElement {
  const { t } = useI18n();
  return (
    <Section title={t("following.organizers")}>
      <RowGroup>
        {organizers.map((organizer) => (
          <ListRow
            key={organizer.id}
            title={organizer.displayName}
            leading={<Crest subject={{ name: organizer.displayName }} size={36} />}
            trailing={organizer.verified ? <VerifiedMark organizer={organizer} /> : undefined}
            onPress={() => router.push(`/organizer/${organizer.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function FollowingScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <TabScreen title={t("following.title")} action={<InboxButton />}>
      <QueryView query={useApiQuery("listFollows", {}, { scope: ACCOUNT_SCOPE })}>
        {({ organizers, championships }) =>
          organizers.length + championships.length === 0 ? (
            <EmptyMessage
              icon="star-outline"
              title={t("following.emptyTitle")}
              message={t("following.emptyMessage")}
              action={{
                label: t("following.discover"),
                onPress: () => router.navigate("/discover"),
              }}
            />
          ) : (
            <ListBody
              data={championships}
              keyExtractor={(item) => item.id}
              renderItem={({ item }) => <ChampionshipListCard championship={item} />}
              header={
                championships.length > 0 && <SectionLabel title={t("following.championships")} />
              }
              footer={organizers.length > 0 && <OrganizerSection organizers={organizers} />}
            />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
