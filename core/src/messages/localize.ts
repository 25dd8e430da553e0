import type { Language } from "../model";

/** Requiring every language makes a missing translation a type error. */
export type LocalizedText = Record<Language, string>;

export type MessageParams = Record<string, string | number>;

export function defineText(en: string, portuguese: string): LocalizedText {
  return { en, "pt-BR": portuguese };
}

export function localizeText(
  text: LocalizedText,
  language: Language,
  params: MessageParams = {},
): string {
  return text[language].replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(params[name] ?? ""));
}

/** `languageTags` are BCP 47 tags in order of preference. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const supportedTag = languageTags.find((tag) => /^(en|pt)\b/i.test(tag));
  return supportedTag?.toLowerCase().startsWith("pt") ? "pt-BR" : "en";
}
