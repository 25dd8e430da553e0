import { requireProPlan } from "../access";
import type { CommandInput, SponsorView } from "../contract";
import { DomainError } from "../messages";
import {
  createRowBase,
  getLogoUrl,
  insertRows,
  LIMITS,
  type ChampionshipState,
  type CommandContext,
  type CommandResult,
  type MediaContext,
  type Sponsor,
} from "../model";

export function toSponsorView(
  { id, name, url, logo }: Sponsor,
  context: MediaContext,
): SponsorView {
  return { id, name, url, logoUrl: getLogoUrl(logo, context) };
}

export function addSponsor(
  state: ChampionshipState,
  context: CommandContext,
  { id, name, url = null }: CommandInput<"addSponsor">,
): CommandResult {
  requireProPlan(context);
  if (state.sponsors.length >= LIMITS.sponsors)
    throw new DomainError("sponsor_limit", { limit: LIMITS.sponsors });
  return {
    state: insertRows(state, "sponsors", [
      { ...createRowBase(state, context, id), name, url, logo: null },
    ]),
  };
}
