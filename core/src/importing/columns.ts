import { normalizeText } from "../lib";

export type Column = "team" | "player" | "name" | "number" | "goalkeeper";

const HEADER_PATTERNS: [Column, RegExp][] = [
  ["team", /^(nomes? d[oa]s? )?(teams?|clubs?|times?|equipes?|equipas?|clubes?)( ?names?)?$/],
  ["player", /^(nomes? d[oa]s? )?(players?|athletes?|jogador(a|as|es| a)?|atletas?)( ?names?)?$/],
  ["name", /^((full )?names?|nomes?( completo)?)$/],
  [
    "number",
    /^(#|(shirt|jersey)( ?(number|no))?|camisa|(n|no|nr|nro|num|number|numero)( da camisa| camisa)?)$/,
  ],
  ["goalkeeper", /^((is ?)?goalkeeper|keeper|gk|goleir[oa]|position|posicao|pos)$/],
];

const GOALKEEPER_WORD = /^(g|gk|gol|goleir[oa]|goalkeeper|goalie|keeper)$/;
const AFFIRMATIVE_WORD = /^(x|1|y|yes|true|s|sim|verdadeiro)$/;

function normalizeWords(text: string): string {
  return normalizeText(text.replace(/[_.:?*()º°-]/g, " "));
}

export function findColumn(headerCell: string): Column | undefined {
  const header = normalizeWords(headerCell);
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(header))?.[0];
}

export function isGoalkeeperWord(text: string): boolean {
  return GOALKEEPER_WORD.test(normalizeWords(text));
}

/** The column holds either a position or a yes/no answer. */
export function isGoalkeeperCell(text: string): boolean {
  return isGoalkeeperWord(text) || AFFIRMATIVE_WORD.test(normalizeWords(text));
}
