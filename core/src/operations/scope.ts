import { getRoute, listPathParams, type RouteName } from "../contract";
import { requireDefined } from "../lib";
import { DomainError } from "../messages";
import type { CollectionName } from "../model";

/** How to find the championship that a request concerns: by its id, its invite code or a row's id. */
export type Scope = { source: "championship" | "inviteCode" | CollectionName; value: string };

const SOURCE_BY_PARAM: Record<string, Scope["source"]> = {
  championshipId: "championship",
  inviteCode: "inviteCode",
  teamId: "teams",
  playerId: "players",
  matchId: "matches",
  adjustmentId: "adjustments",
  announcementId: "announcements",
  photoId: "photos",
  sponsorId: "sponsors",
  moderatorId: "moderators",
  linkId: "links",
};

export function getScope(name: RouteName, input: object): Scope {
  const [param = ""] = listPathParams(getRoute(name));
  const fields: Record<string, unknown> = { ...input };
  return {
    source: requireDefined(SOURCE_BY_PARAM[param], `the scope of route ${name}`),
    value: String(fields[param]),
  };
}

export function createScopeError({ source }: Scope): DomainError {
  if (source === "links") return new DomainError("link_used");
  return new DomainError(source === "inviteCode" ? "invite_not_found" : "not_found");
}
