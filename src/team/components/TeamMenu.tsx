import { nameField, type LinkView, type TeamSummary } from "@copaviva/core/contract";
import { useState, type ReactElement } from "react";
import { useApiAction, useApiMutation } from "@/api";
import {
  createLogoMenuItems,
  getAdminHref,
  useChampionship,
  useChampionshipNavigation,
} from "@/championship";
import { ActionMenu, requestConfirmation, Sheet, TextPrompt, type MenuItem } from "@/components/ui";
import { useI18n } from "@/i18n";
import { goBack } from "@/lib/navigation";
import { SingleUseLinkSheet } from "@/registration";

function useStaffItems({ id: teamId, name, isWithdrawn }: TeamSummary): (MenuItem | false)[] {
  const { t } = useI18n();
  const { id, viewer, hasFixtures, hasStarted, status } = useChampionship();
  const { openWithdrawal } = useChampionshipNavigation();
  const removal = useApiAction("removeTeam", () => goBack(getAdminHref(id, "teams")));
  const message = [t("team.removeMessage"), hasFixtures && t("championship.redrawMessage")]
    .filter(Boolean)
    .join(" ");
  const confirmRemoval = (): void =>
    requestConfirmation({
      title: t("common.removeItem", { name }),
      message,
      confirmLabel: t("common.remove"),
      onConfirm: () => removal.submit({ teamId }),
    });
  if (!viewer.canManage) return [];
  return [
    hasFixtures &&
      status !== "draft" &&
      !isWithdrawn && {
        icon: "exit-outline",
        title: t("team.withdraw"),
        needsConnection: true,
        isDestructive: true,
        onPress: () => openWithdrawal(teamId),
      },
    !hasStarted && {
      icon: "trash-outline",
      title: t("team.remove"),
      needsConnection: true,
      isDestructive: true,
      onPress: confirmRemoval,
    },
  ];
}

export function TeamMenu({ team }: { team: TeamSummary }): ReactElement {
  const { t } = useI18n();
  const teamId = team.id;
  const [isRenaming, setIsRenaming] = useState(false);
  const [link, setLink] = useState<LinkView | null>(null);
  const rename = useApiMutation("renameTeam", { onSuccess: () => setIsRenaming(false) });
  const setLogo = useApiAction("setTeamLogo");
  const removeLogo = useApiAction("removeTeamLogo");
  const createLink = useApiAction("createCaptainLink", setLink);
  return (
    <>
      <ActionMenu
        variant="translucent"
        title={team.name}
        items={[
          {
            icon: "pencil",
            title: t("team.rename"),
            needsConnection: true,
            onPress: () => setIsRenaming(true),
          },
          ...createLogoMenuItems(
            team.logoUrl,
            (file) => setLogo.submit({ teamId, file }),
            () => removeLogo.submit({ teamId }),
          ),
          {
            icon: "link",
            title: t(team.captainName === null ? "team.inviteCaptain" : "team.handOver"),
            needsConnection: true,
            onPress: () => createLink.submit({ teamId }),
          },
          ...useStaffItems(team),
        ]}
      />
      <Sheet isOpen={isRenaming} title={t("team.rename")} onClose={() => setIsRenaming(false)}>
        <TextPrompt
          label={t("team.name")}
          schema={nameField}
          initialValue={team.name}
          submitLabel={t("common.save")}
          mutation={rename}
          onSubmit={(name) => rename.submit({ teamId, name })}
        />
      </Sheet>
      <SingleUseLinkSheet link={link} onClose={() => setLink(null)} />
    </>
  );
}
