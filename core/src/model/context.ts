import type { RandomSource } from "../lib";
import type { StoredImage } from "./entities";
import type { Language } from "./enums";
import type { OutgoingNotification, Reminder } from "./notifications";
import type { ChampionshipState } from "./state";

/** What the owner's plan grants at the time of the request. */
export type OwnerBenefits = { isPro: boolean; isVerified: boolean };

/** All that a cacheable view may depend on besides the state. */
export type MediaContext = { mediaBaseUrl: string };

export type AccessContext = { userId: string | null; benefits: OwnerBenefits };

export type ViewContext = MediaContext & AccessContext & { language: Language };

export type CommandContext = ViewContext & {
  userId: string;
  userName: string;
  now: string;
  createId: () => string;
  random: RandomSource;
};

export type CommandResult = {
  state: ChampionshipState;
  notifications?: OutgoingNotification[];
  reminders?: Reminder[];
};

export function createRowBase(
  state: ChampionshipState,
  context: CommandContext,
  id: string = context.createId(),
): { id: string; championshipId: string; createdAt: string } {
  return { id, championshipId: state.championship.id, createdAt: context.now };
}

export function getLogoUrl(logo: StoredImage | null, context: MediaContext): string | null {
  return logo && context.mediaBaseUrl + logo.path;
}
