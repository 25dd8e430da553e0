import { canViewChampionship, requireViewer } from "@copaviva/core/access";
import { getChampionshipCard } from "@copaviva/core/championship";
import type { ChampionshipCard, OrganizerView } from "@copaviva/core/contract";
import { isListed, listSearchWords, selectNearby } from "@copaviva/core/discovery";
import { DomainError } from "@copaviva/core/messages";
import type { ChampionshipState, FollowTarget, Modality } from "@copaviva/core/model";
import type { MemoryRequest, MemoryStorage } from "./MemoryStorage";
import type { MemoryHandlers } from "./types";

export function createDiscoveryHandlers(
  storage: MemoryStorage,
): MemoryHandlers<
  | "listNearby"
  | "searchChampionships"
  | "getOrganizer"
  | "listFollows"
  | "addFollow"
  | "removeFollow"
> {
  const listStates = (): ChampionshipState[] => [...storage.states.values()].reverse();
  const toCard = (state: ChampionshipState, request: MemoryRequest): ChampionshipCard =>
    getChampionshipCard(state, storage.createViewContext(request, state.championship));

  function listOpenStates(modality?: Modality): ChampionshipState[] {
    return listStates().filter(
      ({ championship }) =>
        isListed(championship) && (!modality || championship.modality === modality),
    );
  }

  function requireOrganizer(organizerId: string, now: string): OrganizerView {
    const hasPublished = listStates().some(
      ({ championship }) => championship.ownerId === organizerId && championship.status !== "draft",
    );
    const hasFollowers = storage.follows.some(
      ({ targetType, targetId }) => targetType === "organizer" && targetId === organizerId,
    );
    if (!hasPublished && !hasFollowers) throw new DomainError("not_found");
    return storage.getOrganizer(organizerId, now);
  }

  function deleteFollow(userId: string, targetId: string): void {
    storage.follows = storage.follows.filter(
      (follow) => follow.userId !== userId || follow.targetId !== targetId,
    );
  }

  return {
    listNearby(search, request) {
      const candidates = listOpenStates(search.modality).map((state) => ({
        ...state.championship,
        state,
      }));
      return {
        items: selectNearby(candidates, search).map(({ item, distanceKm }) => ({
          ...toCard(item.state, request),
          distanceKm,
        })),
      };
    },

    searchChampionships({ query, modality }, request) {
      const words = listSearchWords(query);
      if (words.length === 0) return { items: [] };
      const states = listOpenStates(modality).filter(({ championship }) =>
        words.every((word) =>
          listSearchWords(championship.name).some((nameWord) => nameWord.startsWith(word)),
        ),
      );
      return { items: states.map((state) => toCard(state, request)) };
    },

    getOrganizer({ organizerId }, request) {
      const states = listOpenStates().filter(
        ({ championship }) => championship.ownerId === organizerId,
      );
      return {
        ...requireOrganizer(organizerId, request.now),
        championships: states.map((state) => toCard(state, request)),
      };
    },

    listFollows(_input, request) {
      const userId = request.session.user.id;
      const listTargetIds = (targetType: FollowTarget): string[] =>
        storage.follows
          .filter((follow) => follow.userId === userId && follow.targetType === targetType)
          .map((follow) => follow.targetId);
      const states = listStates().filter(
        (state) =>
          listTargetIds("championship").includes(state.championship.id) &&
          canViewChampionship(state, userId),
      );
      return {
        organizers: listTargetIds("organizer").map((id) => storage.getOrganizer(id, request.now)),
        championships: states.map((state) => toCard(state, request)),
      };
    },

    addFollow({ targetType, targetId }, { session, now }) {
      const userId = session.user.id;
      if (targetType === "organizer") requireOrganizer(targetId, now);
      else
        requireViewer(storage.readState({ source: "championship", value: targetId }), { userId });
      deleteFollow(userId, targetId);
      storage.follows.push({ userId, targetType, targetId });
    },

    removeFollow: ({ targetId }, { session }) => deleteFollow(session.user.id, targetId),
  };
}
