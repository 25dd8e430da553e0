import "intl-pluralrules";
import type { LocalizedText } from "@copaviva/core/messages";
import { LANGUAGES, type Language } from "@copaviva/core/model";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { messages } from "./messages";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: {
      translation: {
        [Group in keyof typeof messages]: Record<keyof (typeof messages)[Group], string>;
      };
    };
  }
}

function selectTexts(
  group: Record<string, LocalizedText>,
  language: Language,
): Record<string, string> {
  const texts: Record<string, string> = {};
  for (const [key, text] of Object.entries(group)) {
    texts[key] = text[language];
    // CLDR treats 0 as singular in Portuguese, but people say "0 jogos".
    if (key.endsWith("_other")) texts[key.replace(/_other$/, "_zero")] = text[language];
  }
  return texts;
}

function buildTranslation(language: Language): Record<string, Record<string, string>> {
  return Object.fromEntries(
    Object.entries(messages).map(([name, group]) => [name, selectTexts(group, language)]),
  );
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: "en",
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: buildTranslation(language) }]),
  ),
  interpolation: { escapeValue: false },
});
