import { sumBy } from "@copaviva/core/lib";

export const LINE_HEIGHT = 1.25;

const MIN_FONT_SIZE = 4;

/** Upper bounds for Open Sans Bold, in em. */
function estimateCharacterWidth(character: string): number {
  if (/[ iíìîjl.,:;'!|]/.test(character)) return 0.31;
  if (/[frtIJÍ()-]/.test(character)) return 0.46;
  if (/[mwMW@%]/.test(character)) return 0.99;
  if ((character.codePointAt(0) ?? 0) > 0x2100) return 1.3;
  return character === character.toLowerCase() ? 0.63 : 0.74;
}

/** Greedy word wrap. Infinity if a word is wider than the line. */
function countLines(wordWidths: number[], lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const wordWidth of wordWidths) {
    if (wordWidth > lineWidth) return Infinity;
    const startsLine = usedWidth + wordWidth > lineWidth;
    if (startsLine) lineCount += 1;
    usedWidth = (startsLine ? 0 : usedWidth) + wordWidth + estimateCharacterWidth(" ");
  }
  return lineCount;
}

/**
 * The largest font size at which `text` fits the box. It is estimated, because the platforms'
 * own shrink-to-fit differs between iOS and Android and does not exist in browsers.
 */
export function fitFontSize(
  text: string,
  { width, height, maxSize }: { width: number; height: number; maxSize: number },
): number {
  const wordWidths = text.split(" ").map((word) => sumBy([...word], estimateCharacterWidth));
  let fontSize = maxSize;
  while (
    fontSize > MIN_FONT_SIZE &&
    countLines(wordWidths, width / fontSize) * fontSize * LINE_HEIGHT > height
  )
    fontSize -= 0.5;
  return fontSize;
}
