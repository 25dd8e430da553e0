import { canViewChampionship, requireViewer } from "@copaviva/core/access";
import { toOrganizerView } from "@copaviva/core/accounts";
import type { FollowTarget } from "@copaviva/core/model";
import { and, eq, inArray, not, or, sql, type SQLWrapper } from "drizzle-orm";
import { toChampionshipScope, type ChampionshipStore } from "../championships";
import { championships, follows, users, type Database } from "../database";
import type { RouteHandlers } from "../http";
import { listCards, requireOrganizer } from "./cards";

const IS_RESTRICTED = sql`(${championships.membersOnly} or ${championships.status} = 'draft')`;

export function createFollowHandlers({
  database,
  store,
}: {
  database: Database;
  store: ChampionshipStore;
}): RouteHandlers<"listFollows" | "addFollow" | "removeFollow"> {
  function selectTargetIds(userId: string, targetType: FollowTarget): SQLWrapper {
    return database
      .select({ id: follows.targetId })
      .from(follows)
      .where(and(eq(follows.userId, userId), eq(follows.targetType, targetType)));
  }

  return {
    async listFollows(_input, context) {
      const userId = context.session.user.id;
      const isFollowed = inArray(championships.id, selectTargetIds(userId, "championship"));
      // A championship can become members-only after it was followed.
      const restrictedRows = await database
        .select({ id: championships.id })
        .from(championships)
        .where(and(isFollowed, IS_RESTRICTED));
      const restricted = await store.findMany(restrictedRows.map((row) => row.id));
      const permittedIds = restricted
        .filter(({ state }) => canViewChampionship(state, userId))
        .map(({ state }) => state.championship.id);
      const organizers = await database
        .select()
        .from(users)
        .where(inArray(users.id, selectTargetIds(userId, "organizer")))
        .orderBy(users.displayName);
      return {
        organizers: organizers.map((user) => toOrganizerView(user, context.now)),
        championships: await listCards(
          database,
          context,
          and(isFollowed, or(not(IS_RESTRICTED), inArray(championships.id, permittedIds))),
        ),
      };
    },

    async addFollow({ targetType, targetId }, { session, now }) {
      const userId = session.user.id;
      if (targetType === "organizer") await requireOrganizer(database, targetId, now);
      else requireViewer((await store.read(toChampionshipScope(targetId))).state, { userId });
      await database.insert(follows).values({ userId, targetType, targetId }).onConflictDoNothing();
    },

    async removeFollow({ targetId }, { session }) {
      await database
        .delete(follows)
        .where(and(eq(follows.userId, session.user.id), eq(follows.targetId, targetId)));
    },
  };
}
