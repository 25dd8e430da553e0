import type { StandingsView } from "@copaviva/core/contract";
import { WITHDRAWAL_POLICIES, type WithdrawalPolicy } from "@copaviva/core/model";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useApiQuery } from "@/api";
import {
  findTeam,
  getChampionshipHref,
  useChampionship,
  useCorrectionMutation,
} from "@/championship";
import {
  Notice,
  OptionCards,
  QueryView,
  requestConfirmation,
  Screen,
  ScrollBody,
  SubmitButton,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { goBack } from "@/lib/navigation";
import { TableHeader, TeamStanding } from "@/table";

function TablePreview({
  standings,
  teamId,
}: {
  standings: StandingsView;
  teamId: string;
}): ReactElement {
  const { t } = useI18n();
  const rows =
    standings.groups.find((group) => group.rows.some((row) => row.teamId === teamId))?.rows ?? [];
  return (
    <View>
      <TableHeader title={t("team.resultingTable")} layout="summary" />
      {rows.map((row) => (
        <TeamStanding key={row.teamId} row={row} layout="summary" isLast={row === rows.at(-1)} />
      ))}
    </View>
  );
}

export function WithdrawalScreen({ teamId }: { teamId: string }): ReactElement {
  const { t } = useI18n();
  const championship = useChampionship();
  const team = findTeam(championship, teamId);
  const [policy, setPolicy] = useState<WithdrawalPolicy>("keep_played");
  const query = useApiQuery("previewWithdrawal", { teamId }, { staleTime: 0 });
  const withdrawal = useCorrectionMutation("withdrawTeam", () =>
    goBack(getChampionshipHref(championship.id)),
  );
  const preview = query.data?.items.find((item) => item.policy === policy);
  const confirmWithdrawal = (): void =>
    requestConfirmation({
      title: t("team.withdraw"),
      message: t("team.withdrawMessage", { team: team?.name }),
      confirmLabel: t("team.withdrawConfirm"),
      onConfirm: () => withdrawal.submit({ teamId, policy }),
    });

  return (
    <Screen
      title={t("team.withdraw")}
      subtitle={team?.name}
      footer={
        query.data && (
          <SubmitButton
            mutation={withdrawal}
            variant="danger"
            label={t("team.withdraw")}
            onPress={confirmWithdrawal}
          />
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <ScrollBody>
            {preview ? (
              <>
                <OptionCards
                  label={t("team.withdraw")}
                  options={WITHDRAWAL_POLICIES}
                  getTitle={(option) => t(`team.${option}`)}
                  getDescription={(option) => t(`team.${option}Hint`)}
                  value={policy}
                  onChange={setPolicy}
                />
                <TablePreview standings={preview.standings} teamId={teamId} />
              </>
            ) : (
              <Notice message={t("team.bracketWithdrawal")} />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
