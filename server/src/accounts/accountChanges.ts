import { eraseUser } from "@copaviva/core/accounts";
import type { ParsedInput } from "@copaviva/core/contract";
import { DomainError } from "@copaviva/core/messages";
import { incrementVersion, type User } from "@copaviva/core/model";
import { and, eq } from "drizzle-orm";
import {
  deleteState,
  incrementVersions,
  saveState,
  toChampionshipScope,
  type ChampionshipStore,
} from "../championships";
import {
  follows,
  participants,
  runTransaction,
  signInCodes,
  users,
  type Database,
  type Executor,
  type Transaction,
} from "../database";

/** Sorted, so that transactions which lock several championships cannot deadlock each other. */
export async function listParticipationIds(executor: Executor, userId: string): Promise<string[]> {
  const rows = await executor
    .select({ id: participants.championshipId })
    .from(participants)
    .where(eq(participants.userId, userId))
    .orderBy(participants.championshipId);
  return rows.map((row) => row.id);
}

/** Applies the patch to the user's current row, which may be newer than the session's copy. */
export async function patchUser(
  transaction: Transaction,
  userId: string,
  getPatch: (user: User) => Partial<User>,
): Promise<User> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for("no key update");
  if (!user) throw new DomainError("unauthenticated");
  const patchedUser = { ...user, ...getPatch(user) };
  await transaction.update(users).set(patchedUser).where(eq(users.id, userId));
  return patchedUser;
}

export function updateProfile(
  database: Database,
  user: User,
  profile: ParsedInput<"updateMe">,
): Promise<User> {
  return runTransaction(database, async (transaction) => {
    const updatedUser = await patchUser(transaction, user.id, () => profile);
    // Cached championship states include their participants' names.
    if (updatedUser.displayName !== user.displayName)
      await incrementVersions(transaction, await listParticipationIds(transaction, user.id));
    return updatedUser;
  });
}

export async function deleteAccount(
  database: Database,
  store: ChampionshipStore,
  user: User,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    // Championships are locked before the user, in the same order as in a write that notifies them.
    await incrementVersions(transaction, await listParticipationIds(transaction, user.id));
    // This lock stops the user from joining another championship meanwhile.
    await transaction.select().from(users).where(eq(users.id, user.id)).for("update");
    for (const id of await listParticipationIds(transaction, user.id)) {
      const { state } = await store.lock(transaction, toChampionshipScope(id));
      if (state.championship.ownerId === user.id)
        await deleteState(transaction, state.championship);
      else await saveState(transaction, state, incrementVersion(eraseUser(state, user.id)));
    }
    await transaction
      .delete(follows)
      .where(and(eq(follows.targetType, "organizer"), eq(follows.targetId, user.id)));
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await transaction.delete(users).where(eq(users.id, user.id));
  });
}
