export const LANGUAGES = ["en", "pt-BR"] as const;
export const MODALITIES = [
  "soccer",
  "field_soccer",
  "seven_a_side",
  "futsal",
  "beach_soccer",
  "footvolley",
  "volleyball",
  "basketball",
  "handball",
  "truco",
  "esports",
] as const;
export const FORMATS = ["round_robin", "knockout", "groups_knockout"] as const;
export const TIE_BREAKERS = [
  "points",
  "wins",
  "goal_diff",
  "goals_for",
  "fewest_goals_against",
  "head_to_head",
  "head_to_head_pair",
  "fewest_cards",
  "draw_lot",
] as const;
export const REGISTRATION_MODES = ["invite", "open"] as const;
export const CHAMPIONSHIP_STATUSES = ["draft", "registration", "in_progress", "finished"] as const;
export const FORM_FIELD_TYPES = ["text", "number", "phone", "choice"] as const;
export const TEAM_STATUSES = ["pending", "approved", "rejected"] as const;
export const WITHDRAWAL_POLICIES = ["keep_played", "forfeit_all", "void_all"] as const;
export const STAGES = [
  "league",
  "group",
  "r256",
  "r128",
  "r64",
  "r32",
  "r16",
  "qf",
  "sf",
  "third",
  "final",
] as const;
export const MATCH_STATUSES = ["scheduled", "reported", "disputed", "validated"] as const;
export const SIDES = ["home", "away"] as const;
export const REPORT_SIDES = [...SIDES, "arbiter"] as const;
export const REPORT_KINDS = ["report", "confirm", "dispute", "ruling"] as const;
export const OUTCOMES = ["home_absent", "away_absent", "both_absent", "void"] as const;
export const EVENT_TYPES = ["goal", "own_goal", "yellow", "red"] as const;
export const MATCH_RESULTS = ["win", "draw", "loss"] as const;
export const LINK_KINDS = ["captain", "player", "moderator"] as const;
export const ROLES = ["owner", "moderator", "captain", "player"] as const;
export const PLANS = ["free", "pro"] as const;
export const FOLLOW_TARGETS = ["organizer", "championship"] as const;

export type Language = (typeof LANGUAGES)[number];
export type Modality = (typeof MODALITIES)[number];
export type Format = (typeof FORMATS)[number];
export type TieBreaker = (typeof TIE_BREAKERS)[number];
export type RegistrationMode = (typeof REGISTRATION_MODES)[number];
export type ChampionshipStatus = (typeof CHAMPIONSHIP_STATUSES)[number];
export type FormFieldType = (typeof FORM_FIELD_TYPES)[number];
export type TeamStatus = (typeof TEAM_STATUSES)[number];
export type WithdrawalPolicy = (typeof WITHDRAWAL_POLICIES)[number];
export type Stage = (typeof STAGES)[number];
export type MatchStatus = (typeof MATCH_STATUSES)[number];
export type Side = (typeof SIDES)[number];
export type ReportSide = (typeof REPORT_SIDES)[number];
export type ReportKind = (typeof REPORT_KINDS)[number];
export type Outcome = (typeof OUTCOMES)[number];
export type EventType = (typeof EVENT_TYPES)[number];
export type MatchResult = (typeof MATCH_RESULTS)[number];
export type LinkKind = (typeof LINK_KINDS)[number];
export type Role = (typeof ROLES)[number];
export type Plan = (typeof PLANS)[number];
export type FollowTarget = (typeof FOLLOW_TARGETS)[number];
