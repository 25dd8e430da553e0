import { requireProPlan } from "@copaviva/core/access";
import {
  buildUser,
  createSignInCode,
  eraseUser,
  extendPlan,
  getBenefits,
  isCodeUsable,
  requireActivePurchase,
  toUserView,
} from "@copaviva/core/accounts";
import { DomainError } from "@copaviva/core/messages";
import { incrementVersion } from "@copaviva/core/model";
import { toInboxPage } from "@copaviva/core/notifications";
import { createId } from "../createId";
import type { MemoryStorage } from "./MemoryStorage";
import type { MemoryHandlers, MemoryServices } from "./types";

type Names =
  | "requestCode"
  | "verifyCode"
  | "signOut"
  | "getMe"
  | "updateMe"
  | "deleteMe"
  | "submitPurchase"
  | "requestVerification"
  | "listNotifications"
  | "markNotificationsRead"
  | "savePushToken";

export function createAccountHandlers(
  storage: MemoryStorage,
  { sendCode, purchaseVerifier }: MemoryServices,
): MemoryHandlers<Names> {
  return {
    requestCode({ email }, { now }) {
      const code = createSignInCode(Math.random);
      storage.codes.set(email, { code, attemptCount: 0, createdAt: now });
      sendCode(email, code);
    },

    verifyCode({ email, code }, { language, now }) {
      const stored = storage.codes.get(email);
      if (stored) stored.attemptCount += 1;
      if (stored?.code !== code || !isCodeUsable(stored, now))
        throw new DomainError("invalid_code");
      storage.codes.delete(email);
      const user =
        [...storage.users.values()].find((candidate) => candidate.email === email) ??
        buildUser(createId(), email, language);
      const token = createId();
      storage.users.set(user.id, user);
      storage.userIdsByToken.set(token, user.id);
      return { token, user: toUserView(user, now) };
    },

    signOut(_input, { session }) {
      storage.userIdsByToken.delete(session.token);
    },

    getMe: (_input, { session, now }) => toUserView(session.user, now),

    updateMe(profile, { session, now }) {
      const user = Object.assign(session.user, profile);
      for (const state of storage.states.values()) {
        if (user.id in state.participantNames)
          storage.saveState(
            incrementVersion({
              ...state,
              participantNames: { ...state.participantNames, [user.id]: user.displayName },
            }),
          );
      }
      return toUserView(user, now);
    },

    deleteMe(_input, { session: { user }, now }) {
      for (const [id, state] of storage.states) {
        if (state.championship.ownerId === user.id) storage.deleteState(id);
        else storage.saveState(incrementVersion(eraseUser(state, user.id)));
      }
      storage.follows = storage.follows.filter(
        ({ userId, targetId }) => userId !== user.id && targetId !== user.id,
      );
      storage.users.delete(user.id);
      return toUserView(user, now);
    },

    async submitPurchase({ proof }, { session: { user }, now }) {
      const { purchaseId, expiresAt } = requireActivePurchase(
        await purchaseVerifier.verify(proof),
        now,
      );
      if ((storage.userIdsByPurchase.get(purchaseId) ?? user.id) !== user.id)
        throw new DomainError("purchase_in_use");
      storage.userIdsByPurchase.set(purchaseId, user.id);
      return toUserView(Object.assign(user, extendPlan(user, expiresAt)), now);
    },

    requestVerification(_input, { session: { user }, now }) {
      requireProPlan({ benefits: getBenefits(user, now) });
      user.verificationRequestedAt = now;
      return toUserView(user, now);
    },

    listNotifications({ cursor = Infinity }, { session, language }) {
      const entries = storage.inbox.filter((entry) => entry.userId === session.user.id);
      return toInboxPage(
        entries.filter((entry) => entry.id < cursor),
        entries.filter((entry) => !entry.isRead).length,
        language,
      );
    },

    markNotificationsRead({ notificationId }, { session }) {
      for (const entry of storage.inbox) {
        if (entry.userId === session.user.id && entry.id === (notificationId ?? entry.id))
          entry.isRead = true;
      }
    },

    // There is no push service to hand the token to.
    savePushToken() {},
  };
}
