import type { ImportedTeam } from "@copaviva/core/importing";
import { toNameKey } from "@copaviva/core/lib";
import { isSamePlayer } from "@copaviva/core/teams";
import { useState, type ReactElement } from "react";
import { useApiMutation } from "@/api";
import {
  getAdminHref,
  listRosterInOrder,
  useChampionship,
  usePlayers,
  useRedrawConfirmation,
} from "@/championship";
import { useDiscardConfirmation } from "@/components/ui";
import { ImportForm } from "./ImportForm";

export function TeamImportScreen(): ReactElement {
  const { id: championshipId, teams: existingTeams } = useChampionship();
  const confirmRedraw = useRedrawConfirmation();
  const [text, setText] = useState("");
  const leaveScreen = useDiscardConfirmation(text !== "");
  const mutation = useApiMutation("importTeams", {
    onSuccess: () => leaveScreen(getAdminHref(championshipId)),
  });
  const existingKeys = new Set(existingTeams.map(({ name }) => toNameKey(name)));
  const isExisting = ({ name }: { name: string }): boolean => existingKeys.has(toNameKey(name));

  function saveTeams(teams: ImportedTeam[]): void {
    const submitTeams = (): void => mutation.submit({ championshipId, teams });
    if (teams.every(isExisting)) submitTeams();
    else confirmRedraw(submitTeams);
  }

  return (
    <ImportForm
      mode="teams"
      text={text}
      onChangeText={setText}
      mutation={mutation}
      isExisting={isExisting}
      onSave={saveTeams}
    />
  );
}

export function RosterImportScreen({ teamId }: { teamId: string }): ReactElement {
  const { id } = useChampionship();
  const roster = listRosterInOrder(usePlayers(), teamId);
  const [text, setText] = useState("");
  const leaveScreen = useDiscardConfirmation(text !== "");
  const mutation = useApiMutation("importPlayers", {
    onSuccess: () => leaveScreen(`/championship/${id}/team/${teamId}`),
  });
  return (
    <ImportForm
      mode="roster"
      text={text}
      onChangeText={setText}
      mutation={mutation}
      isExisting={(entry) => roster.some((player) => isSamePlayer(player, entry))}
      onSave={(teams) =>
        mutation.submit({ teamId, players: teams.flatMap((team) => team.players) })
      }
    />
  );
}
