import { formatInstant } from "../lib";
import {
  MODALITY_RULES,
  type Language,
  type Match,
  type Modality,
  type Outcome,
  type Score,
  type TieBreaker,
} from "../model";
import { localizeText, type LocalizedText } from "./localize";
import { SCORE_TERMS, STAGE_NAMES, TERMS, type ScoreTerm } from "./vocabulary";

const OUTCOME_NAMES: Record<Outcome, LocalizedText> = {
  home_absent: TERMS.walkover,
  away_absent: TERMS.walkover,
  both_absent: TERMS.doubleWalkover,
  void: TERMS.void,
};

export function getScoreTerm(term: ScoreTerm, modality: Modality, language: Language): string {
  return SCORE_TERMS[MODALITY_RULES[modality].scoreUnit][term][language];
}

export function formatTieBreaker(
  tieBreaker: TieBreaker,
  modality: Modality,
  language: Language,
): string {
  const scoreTerms = SCORE_TERMS[MODALITY_RULES[modality].scoreUnit];
  const names: Record<TieBreaker, LocalizedText> = {
    points: TERMS.points,
    wins: TERMS.won,
    goal_diff: scoreTerms.difference,
    goals_for: scoreTerms.scored,
    fewest_goals_against: TERMS.fewest,
    head_to_head: TERMS.headToHead,
    head_to_head_pair: TERMS.headToHeadPair,
    fewest_cards: TERMS.fewestCards,
    draw_lot: TERMS.lot,
  };
  return localizeText(names[tieBreaker], language, {
    term: scoreTerms.conceded[language].toLowerCase(),
  });
}

export function formatRound(
  { stage, round }: Pick<Match, "stage" | "round">,
  language: Language,
): string {
  return localizeText(STAGE_NAMES[stage], language, { round });
}

/** A league's single table has no label. */
export function formatGroup(label: string | null, language: Language): string {
  return label === null ? TERMS.table[language] : `${TERMS.group[language]} ${label}`;
}

export function formatMatchSchedule(
  { scheduledAt, venue }: Pick<Match, "scheduledAt" | "venue">,
  timeZone: string,
  language: Language,
): string {
  const date = scheduledAt
    ? formatInstant(scheduledAt, timeZone, language)
    : TERMS.noDate[language];
  return venue ? `${date} · ${venue}` : date;
}

export function formatScore({ homeScore, awayScore }: Score): string {
  return homeScore === null ? "×" : `${homeScore}–${awayScore}`;
}

/** What the bare score leaves out: a walkover, a void match or a shootout. */
export function formatScoreNote(
  score: Score,
  modality: Modality,
  language: Language,
): string | null {
  if (score.outcome) return OUTCOME_NAMES[score.outcome][language];
  if (score.penaltiesHome === null) return null;
  return `${getScoreTerm("shootout", modality, language)} ${score.penaltiesHome}–${score.penaltiesAway}`;
}

export function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : String(value);
}
