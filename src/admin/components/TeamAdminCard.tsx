import type { TeamView } from "@copaviva/core/contract";
import { TEAM_STATUS_NAMES } from "@copaviva/core/messages";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useApiAction } from "@/api";
import { useChampionship, useChampionshipNavigation, useRedrawConfirmation } from "@/championship";
import { AppText, Badge, Button, Crest, ListRow, RowGroup } from "@/components/ui";
import { useI18n } from "@/i18n";

function RequestButtons({ team }: { team: TeamView }): ReactElement {
  const { t } = useI18n();
  const { hasStarted } = useChampionship();
  const confirmRedraw = useRedrawConfirmation();
  const approval = useApiAction("approveTeam");
  const rejection = useApiAction("rejectTeam");
  const teamId = team.id;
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
          onPress={() => rejection.submit({ teamId })}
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
