import type { PlayerView, ViewerView } from "@copaviva/core/contract";
import { sortByName } from "@copaviva/core/lib";

/** By shirt number, then the unnumbered by name. */
export function listRosterInOrder(
  players: PlayerView[],
  teamId: string | null | undefined,
): PlayerView[] {
  const getSortKey = ({ number }: PlayerView): number => number ?? Number.MAX_SAFE_INTEGER;
  return sortByName(players.filter((player) => player.teamId === teamId && !player.isRemoved)).sort(
    (left, right) => getSortKey(left) - getSortKey(right),
  );
}

export function canManageTeam(viewer: ViewerView, teamId: string): boolean {
  return viewer.canManage || viewer.team?.id === teamId;
}
