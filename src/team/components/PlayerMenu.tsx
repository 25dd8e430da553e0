import type { LinkView, PlayerView } from "@copaviva/core/contract";
import { useState, type ReactElement } from "react";
import { useApiAction, useApiMutation } from "@/api";
import { canManageTeam, useChampionship } from "@/championship";
import { ActionMenu, requestConfirmation, Sheet } from "@/components/ui";
import { useI18n } from "@/i18n";
import { goBack } from "@/lib/navigation";
import { SingleUseLinkSheet } from "@/registration";
import { PlayerForm } from "./PlayerForm";

export function PlayerMenu({ player }: { player: PlayerView }): ReactElement {
  const { t } = useI18n();
  const { id: championshipId, viewer } = useChampionship();
  const { id: playerId, name, teamId, isLinked } = player;
  const canManage = canManageTeam(viewer, teamId) && !player.isRemoved;
  const [isEditing, setIsEditing] = useState(false);
  const [link, setLink] = useState<LinkView | null>(null);
  const update = useApiMutation("updatePlayer", { onSuccess: () => setIsEditing(false) });
  const createLink = useApiAction("createPlayerLink", setLink);
  const unlink = useApiAction("unlinkPlayer");
  const removal = useApiAction("removePlayer", () =>
    goBack(`/championship/${championshipId}/team/${teamId}`),
  );
  const confirmRemoval = (): void =>
    requestConfirmation({
      title: t("common.removeItem", { name }),
      message: t("team.removePlayerMessage"),
      confirmLabel: t("common.remove"),
      onConfirm: () => removal.submit({ playerId }),
    });

  return (
    <>
      <ActionMenu
        variant="translucent"
        title={name}
        items={[
          canManage && {
            icon: "pencil",
            title: t("team.editPlayer"),
            needsConnection: true,
            onPress: () => setIsEditing(true),
          },
          canManage &&
            !isLinked && {
              icon: "link",
              title: t("team.linkAccount"),
              needsConnection: true,
              onPress: () => createLink.submit({ playerId }),
            },
          isLinked &&
            (canManage || viewer.playerId === playerId) && {
              icon: "unlink",
              title: t("team.unlinkAccount"),
              needsConnection: true,
              onPress: () => unlink.submit({ playerId }),
            },
          canManage && {
            icon: "person-remove-outline",
            title: t("team.removePlayer"),
            needsConnection: true,
            isDestructive: true,
            onPress: confirmRemoval,
          },
        ]}
      />
      <Sheet isOpen={isEditing} title={t("team.editPlayer")} onClose={() => setIsEditing(false)}>
        <PlayerForm
          player={player}
          mutation={update}
          onSubmit={(values) => update.submit({ playerId, ...values })}
        />
      </Sheet>
      <SingleUseLinkSheet link={link} onClose={() => setLink(null)} />
    </>
  );
}
