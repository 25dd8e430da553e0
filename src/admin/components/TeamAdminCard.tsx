import type { LinkView, TeamView } from "@copaviva/core/contract";
import { TEAM_STATUS_NAMES } from "@copaviva/core/messages";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useApiAction } from "@/api";
import { useChampionship, useChampionshipNavigation, useRedrawConfirmation } from "@/championship";
import {
  AppText,
  Badge,
  Button,
  Crest,
  ListRow,
  requestConfirmation,
  RowGroup,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { SingleUseLinkSheet } from "@/registration";

function InviteCaptainButton({ team }: { team: TeamView }): ReactElement {
  const { t } = useI18n();
  const [link, setLink] = useState<LinkView | null>(null);
  const createLink = useApiAction("createCaptainLink", setLink);
  return (
    <>
      <Button
        isCompact
        needsConnection
        variant="secondary"
        label={t("admin.inviteCaptain")}
        accessibilityLabel={`${t("team.inviteCaptain")}: ${team.name}`}
        isLoading={createLink.isPending}
        onPress={() => createLink.submit({ teamId: team.id })}
      />
      <SingleUseLinkSheet link={link} onClose={() => setLink(null)} />
    </>
  );
}

function RequestButtons({ team }: { team: TeamView }): ReactElement {
  const { t } = useI18n();
  const { hasStarted } = useChampionship();
  const confirmRedraw = useRedrawConfirmation();
  const approval = useApiAction("approveTeam");
  const rejection = useApiAction("rejectTeam");
  const teamId = team.id;
  const confirmRejection = (): void =>
    requestConfirmation({
      title: t("admin.rejectTitle", { name: team.name }),
      message: t("admin.rejectMessage"),
      confirmLabel: t("admin.rejectRequest"),
      onConfirm: () => rejection.submit({ teamId }),
    });
  return (
    <View className="flex-row gap-2 pb-3">
      {team.status === "pending" && (
        <Button
          isCompact
          needsConnection
          className="flex-1"
          variant="danger"
          label={t("admin.reject")}
          isLoading={rejection.isPending}
          onPress={confirmRejection}
        />
      )}
      {!hasStarted && (
        <Button
          isCompact
          needsConnection
          className="flex-1"
          variant={team.status === "pending" ? "primary" : "secondary"}
          label={t("admin.approve")}
          isLoading={approval.isPending}
          onPress={() => confirmRedraw(() => approval.submit({ teamId }))}
        />
      )}
    </View>
  );
}

export function TeamAdminCard({ team }: { team: TeamView }): ReactElement {
  const { t, language } = useI18n();
  const { formFields, viewer } = useChampionship();
  const { openTeam } = useChampionshipNavigation();
  const isApproved = team.status === "approved";
  return (
    <RowGroup>
      <ListRow
        title={team.name}
        subtitle={
          team.captainName === null
            ? t("team.noCaptain")
            : t("team.captainIs", { name: team.captainName })
        }
        leading={<Crest subject={team} size={36} />}
        trailing={
          isApproved ? undefined : (
            <Badge
              tint={team.status === "pending" ? "action" : "neutral"}
              label={TEAM_STATUS_NAMES[team.status][language]}
            />
          )
        }
        accessory={
          viewer.canManage &&
          isApproved &&
          team.captainName === null && <InviteCaptainButton team={team} />
        }
        onPress={isApproved ? () => openTeam(team.id) : undefined}
      />
      {formFields.map(({ id, label }) => {
        const answer = team.formAnswers?.[id];
        if (answer === undefined) return null;
        return (
          <View key={id} className="pb-3">
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
            <AppText selectable>
              {typeof answer === "number"
                ? answer.toLocaleString(language, { useGrouping: false, maximumFractionDigits: 10 })
                : answer}
            </AppText>
          </View>
        );
      })}
      {viewer.canManage && !isApproved && <RequestButtons team={team} />}
    </RowGroup>
  );
}
