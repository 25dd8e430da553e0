import type { ReactElement } from "react";
import { View } from "react-native";
import {
  canManageTeam,
  listRosterInOrder,
  useChampionship,
  useChampionshipNavigation,
  useChampionshipQuery,
} from "@/championship";
import {
  AppText,
  Button,
  EmptyMessage,
  GroupedRow,
  ListBody,
  ListRow,
  QueryView,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { AddPlayerButton } from "./PlayerForm";

export function RosterList({ teamId }: { teamId: string }): ReactElement {
  const { t } = useI18n();
  const { viewer } = useChampionship();
  const { openPlayer, openRosterImport } = useChampionshipNavigation();
  const query = useChampionshipQuery("listPlayers");
  const roster = listRosterInOrder(query.data?.items ?? [], teamId);
  const tools = (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <AddPlayerButton teamId={teamId} />
      </View>
      <View className="flex-1">
        <Button
          isCompact
          needsConnection
          variant="dashed"
          icon="clipboard-outline"
          label={t("importing.paste")}
          onPress={() => openRosterImport(teamId)}
        />
      </View>
    </View>
  );
  return (
    <QueryView query={query}>
      {() => (
        <ListBody
          data={roster}
          hasGaps={false}
          keyExtractor={(player) => player.id}
          header={canManageTeam(viewer, teamId) && tools}
          renderItem={({ item: player, index }) => (
            <GroupedRow index={index} rowCount={roster.length}>
              <ListRow
                title={player.name}
                onPress={() => openPlayer(player.id)}
                leading={
                  <AppText variant="button" color="action" className="min-w-7 text-center">
                    {player.number ?? "–"}
                  </AppText>
                }
                subtitle={[
                  player.isGoalkeeper && t("team.goalkeeper"),
                  t("common.matchCount", { count: player.matches }),
                  player.isLinked && t("team.linked"),
                ]
                  .filter(Boolean)
                  .join(" · ")}
              />
            </GroupedRow>
          )}
          ListEmptyComponent={
            <EmptyMessage
              icon="people-outline"
              title={t("team.noPlayersTitle")}
              message={t("team.noPlayersMessage")}
            />
          }
        />
      )}
    </QueryView>
  );
}
