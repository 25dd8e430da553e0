import { requireOwner, requireStaff, requireViewer } from "@copaviva/core/access";
import {
  copyChampionshipState,
  createChampionshipState,
  getChampionship,
  listDashboardEntries,
  requireOwnCreation,
} from "@copaviva/core/championship";
import type { ChampionshipView } from "@copaviva/core/contract";
import { DomainError } from "@copaviva/core/messages";
import type { ChampionshipState, CommandContext } from "@copaviva/core/model";
import { getScope } from "@copaviva/core/operations";
import { previewWithdrawal } from "@copaviva/core/teams";
import { createId } from "../createId";
import type { MemoryRequest, MemorySession, MemoryStorage } from "./MemoryStorage";
import type { MemoryHandlers } from "./types";

type Names =
  | "createChampionship"
  | "copyChampionship"
  | "deleteChampionship"
  | "listMyChampionships"
  | "previewWithdrawal"
  | "reportAbuse"
  | "getChampionshipCalendar"
  | "getTeamCalendar"
  | "streamEvents";

/** Feeds are fetched by URL, which an API without a server does not have. */
function rejectFeed(): never {
  throw new DomainError("not_found");
}

export function createChampionshipHandlers(storage: MemoryStorage): MemoryHandlers<Names> {
  function createOnce(
    id: string,
    request: MemoryRequest<MemorySession>,
    buildState: (context: CommandContext) => ChampionshipState,
  ): ChampionshipView {
    const context = storage.createCommandContext(request, { ownerId: request.session.user.id });
    const state = storage.states.get(id) ?? buildState(context);
    requireOwnCreation(state, context);
    storage.saveState(state);
    return getChampionship(state, context);
  }

  return {
    createChampionship: ({ id = createId(), ...settings }, request) =>
      createOnce(id, request, (context) => createChampionshipState(context, { id, ...settings })),

    copyChampionship({ id = createId(), ...input }, request) {
      const source = storage.readState(getScope("copyChampionship", input));
      requireStaff(source, storage.createViewContext(request, source.championship));
      return createOnce(id, request, (context) =>
        copyChampionshipState(source, context, { id, name: input.name }),
      );
    },

    deleteChampionship(input, request) {
      const state = storage.readState(getScope("deleteChampionship", input));
      const context = storage.createViewContext(request, state.championship);
      requireOwner(state, context);
      storage.deleteState(input.championshipId);
      return getChampionship(state, context);
    },

    listMyChampionships: (_input, request) =>
      listDashboardEntries(
        [...storage.states.values()].map((state) => ({
          state,
          context: storage.createViewContext(request, state.championship),
        })),
      ),

    previewWithdrawal(input, request) {
      const state = storage.readState(getScope("previewWithdrawal", input));
      return previewWithdrawal(
        state,
        storage.createCommandContext(request, state.championship),
        input,
      );
    },

    reportAbuse: (input, { session }) =>
      requireViewer(storage.readState(getScope("reportAbuse", input)), { userId: session.user.id }),
    getChampionshipCalendar: rejectFeed,
    getTeamCalendar: rejectFeed,
    streamEvents: rejectFeed,
  };
}
