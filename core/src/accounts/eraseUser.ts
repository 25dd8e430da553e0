import {
  deleteRows,
  patchChampionship,
  updateRows,
  type ChampionshipState,
  type StoredImage,
} from "../model";

/** Removes a deleted account from a championship that someone else owns, keeping the results whole. */
export function eraseUser(initialState: ChampionshipState, userId: string): ChampionshipState {
  const eraseLogo = ({ logo }: { logo: StoredImage | null }): { logo: null } | undefined =>
    logo?.uploadedBy === userId ? { logo: null } : undefined;
  const { [userId]: _erasedName, ...participantNames } = initialState.participantNames;

  let state = patchChampionship(
    { ...initialState, participantNames },
    { ...eraseLogo(initialState.championship) },
  );
  state = updateRows(state, "teams", (team) =>
    team.captainId === userId ? { captainId: null } : undefined,
  );
  state = updateRows(state, "teams", (team) =>
    team.registeredBy === userId ? { registeredBy: null, formAnswers: {} } : undefined,
  );
  state = updateRows(state, "teams", eraseLogo);
  state = updateRows(state, "sponsors", eraseLogo);
  state = updateRows(state, "players", (player) =>
    player.userId === userId ? { userId: null } : undefined,
  );
  state = updateRows(state, "reports", (report) =>
    report.byUserId === userId ? { byUserId: null } : undefined,
  );
  state = deleteRows(state, "photos", (photo) => photo.image.uploadedBy === userId);
  state = deleteRows(state, "moderators", (moderator) => moderator.userId === userId);
  return deleteRows(state, "links", (link) => link.createdBy === userId || link.usedBy === userId);
}
