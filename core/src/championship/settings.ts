import { settingsInput, type CommandInput, type Settings } from "../contract";
import {
  isSameFormat,
  normalizeFormat,
  refreshFixtures,
  requireNotStarted,
  validateFormat,
} from "../fixtures";
import { DomainError } from "../messages";
import {
  MODALITY_RULES,
  patchChampionship,
  pickScore,
  updateRows,
  type ChampionshipState,
  type CommandContext,
  type CommandResult,
  type FormField,
} from "../model";
import { createOutcomeVersion } from "../results";

export const DEFAULT_SETTINGS = {
  modality: "soccer",
  format: "round_robin",
  homeAway: false,
  groupCount: null,
  advancePerGroup: null,
  bestNextPlaced: 0,
  thirdPlace: false,
  pointsWin: 3,
  pointsDraw: 1,
  pointsLoss: 0,
  tieBreakers: ["points", "wins", "goal_diff", "goals_for", "head_to_head", "draw_lot"],
  walkoverScore: 3,
  suspensionsEnabled: false,
  yellowCardLimit: 3,
  registration: "invite",
  membersOnly: false,
  formFields: [],
} satisfies Partial<Settings>;

export type StoredSettings = Omit<Settings, "formFields"> & { formFields: FormField[] };

/** Copies only the settings out of a larger object. */
export function pickSettings<Source extends Settings>(
  source: Source,
): Pick<Source, keyof Settings> {
  const entries = settingsInput.keyof().options.map((key) => [key, source[key]]);
  return Object.fromEntries(entries) as Pick<Source, keyof Settings>;
}

export function validatePoints({
  pointsWin,
  pointsDraw,
  pointsLoss,
}: Pick<Settings, "pointsWin" | "pointsDraw" | "pointsLoss">): void {
  if (pointsWin < pointsDraw || pointsDraw < pointsLoss) throw new DomainError("points_order");
}

export function normalizeSettings(settings: Settings, createId: () => string): StoredSettings {
  validatePoints(settings);
  validateFormat(settings);
  if (settings.membersOnly && settings.registration === "open")
    throw new DomainError("members_only_needs_invite");
  const formFields = settings.formFields.map(
    ({ id, label, type, options, required }, index, fields) => {
      const isIdUnique = fields.findIndex((field) => field.id === id) === index;
      return {
        id: id && isIdUnique ? id : createId(),
        label,
        type,
        required,
        options: type === "choice" ? (options ?? []) : [],
      };
    },
  );
  return { ...pickSettings(settings), ...normalizeFormat(settings), formFields };
}

export function updateChampionship(
  state: ChampionshipState,
  context: CommandContext,
  input: CommandInput<"updateChampionship">,
): CommandResult {
  const current = state.championship;
  // Answers refer to fields by id, so a field sent without one takes that of its unchanged twin.
  const formFields = (input.formFields ?? current.formFields).map((field) => ({
    ...field,
    id:
      field.id ??
      current.formFields.find(({ label, type }) => label === field.label && type === field.type)
        ?.id,
  }));
  const settings = normalizeSettings({ ...current, ...input, formFields }, context.createId);
  const hasNewFormat = !isSameFormat(current, settings);
  if (hasNewFormat || settings.modality !== current.modality) requireNotStarted(state);
  if (
    MODALITY_RULES[settings.modality] !== MODALITY_RULES[current.modality] &&
    state.reports.length > 0
  )
    throw new DomainError("modality_has_reports");

  let nextState = patchChampionship(state, settings);
  if (settings.walkoverScore !== current.walkoverScore) {
    nextState = updateRows(nextState, "matches", ({ outcome }) =>
      outcome ? pickScore(createOutcomeVersion(outcome, settings.walkoverScore)) : undefined,
    );
  }
  return hasNewFormat ? refreshFixtures(nextState, context) : { state: nextState };
}
