/** Zero-width and direction marks, which come along when text is copied from a chat. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, "");
}

export function collapseWhitespace(text: string): string {
  return removeInvisibleCharacters(text).replace(/\s+/g, " ").trim();
}

/** Lower case without diacritics, for searching. */
export function normalizeText(text: string): string {
  return collapseWhitespace(
    text
      .normalize("NFD")
      .replace(/[\u0300-\u036f]/g, "")
      .toLowerCase(),
  );
}

/** Two names are the same when they differ only in case, diacritics or spacing. */
export function toNameKey(name: string): string {
  return normalizeText(name).replace(/ /g, "");
}

/** Code-unit order, which is the same on every platform. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: normalizeText(item.name) }))
    .sort((left, right) => compareText(left.key, right.key))
    .map(({ item }) => item);
}
