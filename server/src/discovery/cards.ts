import { toOrganizerView } from "@copaviva/core/accounts";
import { toChampionshipCard } from "@copaviva/core/championship";
import type { ChampionshipCard, OrganizerView } from "@copaviva/core/contract";
import { DomainError } from "@copaviva/core/messages";
import { and, desc, eq, exists, or, sql, type SQL } from "drizzle-orm";
import { championships, follows, teams, users, type Database } from "../database";
import type { RequestContext } from "../http";

/** The SQL form of core's `isListed`. Literals let the planner use the partial index. */
export const IS_LISTED = sql`${championships.registration} = 'open' and ${championships.status} <> 'draft'`;

const MAX_CARDS = 1000;

/** Newest first. */
export async function listCards(
  database: Database,
  context: RequestContext,
  condition: SQL | undefined,
  limit: number = MAX_CARDS,
): Promise<ChampionshipCard[]> {
  const { id, name, modality, format, city, timeZone, status, logo } = championships;
  const rows = await database
    .select({
      championship: { id, name, modality, format, city, timeZone, status, logo },
      owner: {
        id: users.id,
        displayName: users.displayName,
        plan: users.plan,
        planExpiresAt: users.planExpiresAt,
        verified: users.verified,
      },
      teamCount: database.$count(
        teams,
        and(eq(teams.championshipId, id), eq(teams.status, "approved")),
      ),
    })
    .from(championships)
    .innerJoin(users, eq(users.id, championships.ownerId))
    .where(condition)
    .orderBy(desc(championships.createdAt))
    .limit(limit);
  return rows.map(({ championship, owner, teamCount }) =>
    toChampionshipCard(championship, context, {
      organizer: toOrganizerView(owner, context.now),
      teamCount,
    }),
  );
}

/** A user has a public page only once they have published a championship or have followers. */
export async function requireOrganizer(
  database: Database,
  organizerId: string,
  now: string,
): Promise<OrganizerView> {
  const published = database
    .select()
    .from(championships)
    .where(and(eq(championships.ownerId, organizerId), sql`${championships.status} <> 'draft'`));
  const followers = database
    .select()
    .from(follows)
    .where(and(eq(follows.targetType, "organizer"), eq(follows.targetId, organizerId)));
  const [user] = await database
    .select()
    .from(users)
    .where(and(eq(users.id, organizerId), or(exists(published), exists(followers))));
  if (!user) throw new DomainError("not_found");
  return toOrganizerView(user, now);
}
