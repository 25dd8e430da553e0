import { EVENT_TYPES, type EventType, type Modality } from "./enums";

export type ScoreUnit = "goals" | "points" | "sets";

export type ModalityRules = {
  scoreUnit: ScoreUnit;
  eventTypes: readonly EventType[];
  hasScorers: boolean;
  hasAssists: boolean;
  hasCards: boolean;
  hasGoalkeepers: boolean;
  hasSets: boolean;
};

function defineRules(scoreUnit: ScoreUnit, eventTypes: readonly EventType[]): ModalityRules {
  return {
    scoreUnit,
    eventTypes,
    hasScorers: eventTypes.includes("goal"),
    hasAssists: scoreUnit === "goals",
    hasCards: eventTypes.includes("yellow"),
    hasGoalkeepers: scoreUnit === "goals",
    hasSets: scoreUnit === "sets",
  };
}

const GOAL_RULES = defineRules("goals", EVENT_TYPES);
const SET_RULES = defineRules("sets", ["yellow", "red"]);
const SCORE_ONLY_RULES = defineRules("points", []);

export const MODALITY_RULES: Record<Modality, ModalityRules> = {
  soccer: GOAL_RULES,
  field_soccer: GOAL_RULES,
  seven_a_side: GOAL_RULES,
  futsal: GOAL_RULES,
  beach_soccer: GOAL_RULES,
  handball: GOAL_RULES,
  basketball: defineRules("points", ["goal"]),
  volleyball: SET_RULES,
  footvolley: SET_RULES,
  truco: SCORE_ONLY_RULES,
  esports: SCORE_ONLY_RULES,
};

/** Weights for the `fewest_cards` tie-breaker and the card ranking. */
export const CARD_WEIGHTS: Record<EventType, number> = { yellow: 1, red: 3, goal: 0, own_goal: 0 };
