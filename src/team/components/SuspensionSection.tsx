import type { ReactElement } from "react";
import {
  findTeam,
  useChampionship,
  useChampionshipNavigation,
  useChampionshipQuery,
  usePlayers,
} from "@/championship";
import { Crest, ListRow, RowGroup, Section } from "@/components/ui";
import { useI18n } from "@/i18n";

/** With `matchId`, lists only the suspensions to be served in that match. */
export function SuspensionSection({
  teamIds,
  matchId,
}: {
  teamIds: string[];
  matchId?: string;
}): ReactElement | null {
  const { t } = useI18n();
  const championship = useChampionship();
  const { openPlayer } = useChampionshipNavigation();
  const players = usePlayers().filter(
    (player) => !player.isRemoved && teamIds.includes(player.teamId),
  );
  const { suspensions = [], atRisk = [] } = useChampionshipQuery("getSuspensions").data ?? {};
  const entries = [
    ...suspensions
      .filter((suspension) => !suspension.isServed && (!matchId || suspension.matchId === matchId))
      .map(({ playerId, cause }) => ({ playerId, reason: t(`team.${cause}Suspension`) })),
    ...atRisk.map(({ playerId }) => ({ playerId, reason: t("team.atRisk") })),
  ].flatMap(({ playerId, reason }) => {
    const player = players.find(({ id }) => id === playerId);
    return player ? [{ player, reason }] : [];
  });
  if (entries.length === 0) return null;
  return (
    <Section title={t("team.suspensions")}>
      <RowGroup>
        {entries.map(({ player, reason }, index) => (
          <ListRow
            key={index}
            title={player.name}
            subtitle={reason}
            leading={<Crest subject={findTeam(championship, player.teamId)} />}
            onPress={() => openPlayer(player.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
