import type { LinkView, ModeratorView } from "@copaviva/core/contract";
import { LIMITS } from "@copaviva/core/model";
import { useState, type ReactElement } from "react";
import { useApiAction } from "@/api";
import { PlanNotice } from "@/billing";
import { useChampionship, useChampionshipQuery } from "@/championship";
import {
  Button,
  Crest,
  EmptyMessage,
  IconButton,
  ListRow,
  QueryView,
  requestConfirmation,
  RowGroup,
  Screen,
  ScrollBody,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { SingleUseLinkSheet } from "@/registration";

export function ModeratorsScreen(): ReactElement {
  const { t } = useI18n();
  const { id: championshipId, isPro, viewer } = useChampionship();
  const isOwner = viewer.roles.includes("owner");
  const [link, setLink] = useState<LinkView | null>(null);
  const createLink = useApiAction("createModeratorLink", setLink);
  const removal = useApiAction("removeModerator");

  function renderModerator({ id: moderatorId, displayName: name }: ModeratorView): ReactElement {
    const label = t("common.removeItem", { name });
    const confirmRemoval = (): void =>
      requestConfirmation({
        title: label,
        message: t("admin.removeModeratorMessage"),
        confirmLabel: t("common.remove"),
        onConfirm: () => removal.submit({ moderatorId }),
      });
    return (
      <ListRow
        key={moderatorId}
        title={name}
        subtitle={isPro ? null : t("admin.readAccess")}
        leading={<Crest subject={{ name }} size={36} />}
        accessory={
          isOwner && (
            <IconButton
              icon="trash-outline"
              color="negative"
              label={label}
              onPress={confirmRemoval}
            />
          )
        }
      />
    );
  }

  return (
    <Screen title={t("admin.moderators")}>
      <QueryView query={useChampionshipQuery("listModerators")}>
        {({ items }) => (
          <ScrollBody>
            {items.length > 0 ? (
              <RowGroup>{items.map(renderModerator)}</RowGroup>
            ) : (
              <EmptyMessage
                icon="people-outline"
                title={t("admin.noModerators")}
                message={t("admin.moderatorsMessage", { limit: LIMITS.moderators })}
              />
            )}
            {!isPro && <PlanNotice isOwner={isOwner} message={t("admin.moderatorsLocked")} />}
            {isPro && isOwner && (
              <Button
                needsConnection
                icon="link"
                label={t("admin.inviteModerator", {
                  current: items.length,
                  limit: LIMITS.moderators,
                })}
                disabled={items.length >= LIMITS.moderators}
                isLoading={createLink.isPending}
                onPress={() => createLink.submit({ championshipId })}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
      <SingleUseLinkSheet link={link} onClose={() => setLink(null)} />
    </Screen>
  );
}
