import type { OrganizerView, UserView } from "../contract";
import type { Language, User } from "../model";
import { getBenefits, type PlanState } from "./plan";

export function buildUser(id: string, email: string, language: Language): User {
  return {
    id,
    email,
    language,
    displayName: "",
    city: null,
    lat: null,
    lng: null,
    emailReminders: true,
    verified: false,
    verificationRequestedAt: null,
    plan: "free",
    planExpiresAt: null,
  };
}

export function toUserView(user: User, now: string): UserView {
  const { id, email, displayName, city, lat, lng, language, emailReminders, planExpiresAt } = user;
  const { isPro, isVerified } = getBenefits(user, now);
  return {
    id,
    email,
    displayName,
    city,
    lat,
    lng,
    language,
    emailReminders,
    planExpiresAt,
    plan: isPro ? "pro" : "free",
    verified: isVerified,
    verificationRequested: user.verificationRequestedAt !== null,
  };
}

export function toOrganizerView(
  user: PlanState & Pick<User, "id" | "displayName">,
  now: string,
): OrganizerView {
  return {
    id: user.id,
    displayName: user.displayName,
    verified: getBenefits(user, now).isVerified,
  };
}
