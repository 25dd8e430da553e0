import type { CommandInput } from "../contract";
import { createRange } from "../lib";
import { DomainError } from "../messages";
import {
  createRowBase,
  EMPTY_COLLECTIONS,
  listApprovedTeams,
  listRoster,
  patchChampionship,
  type ChampionshipState,
  type CommandContext,
  type Player,
  type StoredImage,
  type Team,
} from "../model";
import { buildTeam } from "../teams";
import { DEFAULT_SETTINGS, normalizeSettings } from "./settings";

// No 0, 1, I, L or O, which are misread when a code is retyped.
const INVITE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const INVITE_LENGTH = 8;
const DEFAULT_MATCH_MINUTES = 60;

export function createInviteCode({ random }: CommandContext): string {
  return createRange(INVITE_LENGTH)
    .map(() => INVITE_ALPHABET[Math.floor(random() * INVITE_ALPHABET.length)])
    .join("");
}

/** A repeated creation returns the existing championship, but only to its owner. */
export function requireOwnCreation(state: ChampionshipState, { userId }: CommandContext): void {
  if (state.championship.ownerId !== userId) throw new DomainError("id_in_use");
}

export function createChampionshipState(
  context: CommandContext,
  input: CommandInput<"createChampionship">,
): ChampionshipState {
  return {
    ...EMPTY_COLLECTIONS,
    participantNames: { [context.userId]: context.userName },
    championship: {
      ...normalizeSettings({ ...DEFAULT_SETTINGS, ...input }, context.createId),
      id: input.id,
      ownerId: context.userId,
      status: "draft",
      championTeamId: null,
      logo: null,
      matchMinutes: DEFAULT_MATCH_MINUTES,
      inviteCode: createInviteCode(context),
      lotSeed: context.createId(),
      version: 1,
      createdAt: context.now,
    },
  };
}

/**
 * Captaincies, account links and form answers are not copied, since people gave them for one season.
 * Logo paths move to the new championship's directory; the caller copies the files.
 */
export function copyChampionshipState(
  source: ChampionshipState,
  context: CommandContext,
  { id, name }: { id: string; name: string },
): ChampionshipState {
  const draft = createChampionshipState(context, { ...source.championship, id, name });
  const movePath = (path: string): string => path.replace(source.championship.id, id);
  const copyLogo = (logo: StoredImage | null): StoredImage | null =>
    logo && {
      ...logo,
      path: movePath(logo.path),
      thumbnailPath: movePath(logo.thumbnailPath),
      uploadedBy: context.userId,
    };

  const teams: Team[] = [];
  const players: Player[] = [];
  for (const team of listApprovedTeams(source)) {
    const teamId = context.createId();
    teams.push(
      buildTeam(draft, context, { id: teamId, name: team.name, logo: copyLogo(team.logo) }),
    );
    players.push(
      ...listRoster(source, team.id).map((player) => ({
        ...player,
        ...createRowBase(draft, context),
        teamId,
        userId: null,
      })),
    );
  }
  const { logo, matchMinutes } = source.championship;
  return patchChampionship({ ...draft, teams, players }, { logo: copyLogo(logo), matchMinutes });
}
