import { requireProPlan } from "@copaviva/core/access";
import {
  extendPlan,
  getBenefits,
  requireActivePurchase,
  toUserView,
  type PurchaseVerifier,
} from "@copaviva/core/accounts";
import { listDashboardEntries } from "@copaviva/core/championship";
import { DomainError } from "@copaviva/core/messages";
import { toViewContext, type ChampionshipStore } from "../championships";
import { purchases, runTransaction, type Database } from "../database";
import type { RouteHandlers } from "../http";
import { deleteAccount, listParticipationIds, patchUser, updateProfile } from "./accountChanges";

type Dependencies = {
  database: Database;
  store: ChampionshipStore;
  purchaseVerifier?: PurchaseVerifier;
};

export function createAccountHandlers({
  database,
  store,
  purchaseVerifier,
}: Dependencies): RouteHandlers<
  | "getMe"
  | "updateMe"
  | "deleteMe"
  | "listMyChampionships"
  | "submitPurchase"
  | "requestVerification"
> {
  return {
    async getMe(_input, { session, now }) {
      return toUserView(session.user, now);
    },

    async updateMe(profile, { session, now }) {
      return toUserView(await updateProfile(database, session.user, profile), now);
    },

    async deleteMe(_input, { session, now }) {
      await deleteAccount(database, store, session.user);
      return toUserView(session.user, now);
    },

    async listMyChampionships(_input, context) {
      const snapshots = await store.findMany(
        await listParticipationIds(database, context.session.user.id),
      );
      return listDashboardEntries(
        snapshots.map(({ state, benefits }) => ({
          state,
          context: toViewContext(context, benefits),
        })),
      );
    },

    async submitPurchase({ proof }, { session, now }) {
      if (!purchaseVerifier) throw new DomainError("purchases_unavailable");
      const { purchaseId: id, expiresAt } = requireActivePurchase(
        await purchaseVerifier.verify(proof),
        now,
      );
      const userId = session.user.id;
      return runTransaction(database, async (transaction) => {
        const [purchase] = await transaction
          .insert(purchases)
          .values({ id, userId })
          .onConflictDoUpdate({ target: purchases.id, set: { id } })
          .returning();
        if (purchase?.userId !== userId) throw new DomainError("purchase_in_use");
        return toUserView(
          await patchUser(transaction, userId, (user) => extendPlan(user, expiresAt)),
          now,
        );
      });
    },

    async requestVerification(_input, { session, now }) {
      requireProPlan({ benefits: getBenefits(session.user, now) });
      const user = await runTransaction(database, (transaction) =>
        patchUser(transaction, session.user.id, () => ({ verificationRequestedAt: now })),
      );
      return toUserView(user, now);
    },
  };
}
