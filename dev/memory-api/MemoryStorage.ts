import { getBenefits, toOrganizerView } from "@copaviva/core/accounts";
import type { OrganizerView } from "@copaviva/core/contract";
import { removeDuplicates, requireDefined } from "@copaviva/core/lib";
import {
  hasRow,
  type ChampionshipState,
  type CommandContext,
  type FollowTarget,
  type Language,
  type OutgoingNotification,
  type User,
  type ViewContext,
} from "@copaviva/core/model";
import type { InboxEntry } from "@copaviva/core/notifications";
import { createScopeError, type Scope } from "@copaviva/core/operations";
import { createId } from "../createId";

export type MemorySession = { user: User; token: string };

export type MemoryRequest<Session = MemorySession | null> = {
  session: Session;
  language: Language;
  now: string;
};

export class MemoryStorage {
  readonly users = new Map<string, User>();
  readonly codes = new Map<string, { code: string; attemptCount: number; createdAt: string }>();
  readonly userIdsByToken = new Map<string, string>();
  readonly userIdsByPurchase = new Map<string, string>();
  readonly states = new Map<string, ChampionshipState>();
  readonly versionListeners = new Set<(championshipId: string, version: number) => void>();
  follows: { userId: string; targetType: FollowTarget; targetId: string }[] = [];
  /** Newest first. */
  inbox: InboxEntry[] = [];

  readState(scope: Scope): ChampionshipState {
    const { source, value } = scope;
    const state = [...this.states.values()].find((candidate) => {
      if (source === "championship") return candidate.championship.id === value;
      return source === "inviteCode"
        ? candidate.championship.inviteCode === value
        : hasRow(candidate, source, value);
    });
    if (!state) throw createScopeError(scope);
    return state;
  }

  saveState(state: ChampionshipState): void {
    const { id, version } = state.championship;
    this.states.set(id, state);
    this.versionListeners.forEach((listener) => listener(id, version));
  }

  deleteState(id: string): void {
    this.states.delete(id);
    this.follows = this.follows.filter((follow) => follow.targetId !== id);
    this.inbox = this.inbox.filter((entry) => entry.championshipId !== id);
  }

  deliver(
    { content, recipientIds, followTargetId }: OutgoingNotification,
    { session, now }: MemoryRequest<MemorySession>,
  ): void {
    const followerIds = this.follows
      .filter(({ targetId, userId }) => targetId === followTargetId && userId !== session.user.id)
      .map((follow) => follow.userId);
    for (const userId of removeDuplicates([...recipientIds, ...followerIds])) {
      this.inbox.unshift({
        ...content,
        id: (this.inbox[0]?.id ?? 0) + 1,
        userId,
        isRead: false,
        createdAt: now,
      });
    }
  }

  getUser(userId: string): User {
    return requireDefined(this.users.get(userId), `user ${userId}`);
  }

  getOrganizer(userId: string, now: string): OrganizerView {
    return toOrganizerView(this.getUser(userId), now);
  }

  createViewContext(
    { session, language, now }: MemoryRequest,
    { ownerId }: { ownerId: string },
  ): ViewContext {
    // Stored image paths are complete local URIs, so they need no base.
    return {
      userId: session?.user.id ?? null,
      language,
      mediaBaseUrl: "",
      benefits: getBenefits(this.getUser(ownerId), now),
    };
  }

  createCommandContext(
    request: MemoryRequest<MemorySession>,
    championship: { ownerId: string },
  ): CommandContext {
    const { id: userId, displayName: userName } = request.session.user;
    return {
      ...this.createViewContext(request, championship),
      userId,
      userName,
      now: request.now,
      createId,
      random: Math.random,
    };
  }
}
