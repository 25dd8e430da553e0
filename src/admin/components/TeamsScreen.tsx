import type { TeamView } from "@copaviva/core/contract";
import { LIMITS, TEAM_STATUSES } from "@copaviva/core/model";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useApiMutation } from "@/api";
import {
  useChampionship,
  useChampionshipNavigation,
  useChampionshipQuery,
  useRedrawConfirmation,
} from "@/championship";
import {
  Button,
  EmptyMessage,
  FormCard,
  ListBody,
  MutationError,
  Notice,
  QueryView,
  Screen,
  TextField,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { TeamAdminCard } from "./TeamAdminCard";

/** Keeps the keyboard open after each name, so that many can be typed in a row. */
function AddTeamForm(): ReactElement {
  const { t } = useI18n();
  const { id: championshipId } = useChampionship();
  const { openAdmin } = useChampionshipNavigation();
  const confirmRedraw = useRedrawConfirmation();
  const [name, setName] = useState("");
  const addition = useApiMutation("addTeam", { onSuccess: () => setName("") });
  function submitName(): void {
    if (name.trim()) confirmRedraw(() => addition.submit({ championshipId, name }));
  }
  return (
    <FormCard>
      <TextField
        label={t("team.name")}
        autoCapitalize="words"
        maxLength={LIMITS.nameLength}
        blurOnSubmit={false}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <MutationError mutation={addition} />
      <View className="flex-row gap-2">
        <Button
          isCompact
          className="flex-1"
          variant="secondary"
          label={t("importing.paste")}
          onPress={() => openAdmin("import")}
        />
        <Button
          isCompact
          needsConnection
          className="flex-1"
          label={t("admin.addTeam")}
          disabled={!name.trim()}
          isLoading={addition.isPending}
          onPress={submitName}
        />
      </View>
    </FormCard>
  );
}

function TeamList({ teams }: { teams: TeamView[] }): ReactElement {
  const { t } = useI18n();
  const { viewer, hasStarted } = useChampionship();
  // Sorted by the status on opening, so that a decision never moves another card under the finger.
  const [initialStatuses] = useState(() => new Map(teams.map(({ id, status }) => [id, status])));
  return (
    <ListBody
      data={TEAM_STATUSES.flatMap((status) =>
        teams.filter(({ id }) => (initialStatuses.get(id) ?? "pending") === status).reverse(),
      )}
      keyExtractor={(team) => team.id}
      renderItem={({ item }) => <TeamAdminCard team={item} />}
      header={
        viewer.canManage &&
        (hasStarted ? (
          <Notice tint="neutral" icon="lock-closed" message={t("admin.teamsLocked")} />
        ) : (
          <AddTeamForm />
        ))
      }
      ListEmptyComponent={
        <EmptyMessage
          icon="shirt-outline"
          title={t("championship.noTeams")}
          message={t("admin.noTeamsMessage")}
        />
      }
    />
  );
}

export function TeamsScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen title={t("admin.teams")}>
      <QueryView query={useChampionshipQuery("listTeams")}>
        {({ items }) => <TeamList teams={items} />}
      </QueryView>
    </Screen>
  );
}
