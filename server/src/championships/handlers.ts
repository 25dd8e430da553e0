import { randomUUID } from "node:crypto";
import { requireOwner, requireRow, requireStaff, requireViewer } from "@copaviva/core/access";
import { getBenefits } from "@copaviva/core/accounts";
import {
  copyChampionshipState,
  createChampionshipState,
  getChampionship,
  requireOwnCreation,
} from "@copaviva/core/championship";
import type { ChampionshipView } from "@copaviva/core/contract";
import { listMediaPaths, type ChampionshipState, type CommandContext } from "@copaviva/core/model";
import { getScope } from "@copaviva/core/operations";
import { previewWithdrawal } from "@copaviva/core/teams";
import { sql } from "drizzle-orm";
import { abuseReports, runTransaction, type Database } from "../database";
import type { RequestContext, RouteHandlers, Session } from "../http";
import type { MediaStore } from "../media";
import { toChampionshipScope, type ChampionshipStore } from "./ChampionshipStore";
import { lockUserName, toCommandContext, toViewContext } from "./contexts";
import { loadStates } from "./loadStates";
import { deleteState, insertState } from "./saveState";

type Dependencies = { database: Database; store: ChampionshipStore; media: MediaStore };

export function createChampionshipHandlers({
  database,
  store,
  media,
}: Dependencies): RouteHandlers<
  | "createChampionship"
  | "copyChampionship"
  | "deleteChampionship"
  | "previewWithdrawal"
  | "reportAbuse"
> {
  /** Returns the existing championship when the same user repeats the same `id`. */
  function createOnce(
    id: string,
    context: RequestContext<Session>,
    buildState: (context: CommandContext) => ChampionshipState | Promise<ChampionshipState>,
  ): Promise<ChampionshipView> {
    const commandContext = toCommandContext(
      context,
      getBenefits(context.session.user, context.now),
    );
    return runTransaction(database, async (transaction) => {
      await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${id}))`);
      let [state] = await loadStates(transaction, [id]);
      if (!state) {
        state = await buildState({
          ...commandContext,
          userName: await lockUserName(transaction, commandContext.userId),
        });
        await insertState(transaction, state);
      }
      requireOwnCreation(state, commandContext);
      return getChampionship(state, commandContext);
    });
  }

  return {
    createChampionship({ id = randomUUID(), ...settings }, context) {
      return createOnce(id, context, (commandContext) =>
        createChampionshipState(commandContext, { id, ...settings }),
      );
    },

    async copyChampionship({ championshipId, id = randomUUID(), name }, context) {
      const source = await store.read(toChampionshipScope(championshipId));
      requireStaff(source.state, toViewContext(context, source.benefits));
      return createOnce(id, context, async (commandContext) => {
        const state = copyChampionshipState(source.state, commandContext, { id, name });
        for (const path of listMediaPaths(state))
          await media.copyFile(path.replace(id, championshipId), path);
        return state;
      });
    },

    deleteChampionship({ championshipId }, context) {
      return runTransaction(database, async (transaction) => {
        const { state, benefits } = await store.lock(
          transaction,
          toChampionshipScope(championshipId),
        );
        const viewContext = toViewContext(context, benefits);
        requireOwner(state, viewContext);
        await deleteState(transaction, state.championship);
        return getChampionship(state, viewContext);
      });
    },

    async previewWithdrawal(input, context) {
      const { state, benefits } = await store.read(getScope("previewWithdrawal", input));
      return previewWithdrawal(state, toCommandContext(context, benefits), input);
    },

    async reportAbuse({ id = randomUUID(), championshipId, photoId, reason }, context) {
      const { state, benefits } = await store.read(toChampionshipScope(championshipId));
      requireViewer(state, toViewContext(context, benefits));
      if (photoId) requireRow(state, "photos", photoId);
      await database
        .insert(abuseReports)
        .values({ id, championshipId, photoId, reason, userId: context.session.user.id })
        .onConflictDoNothing();
    },
  };
}
