import { selectLanguage } from "@copaviva/core/messages";
import type { Language } from "@copaviva/core/model";
import type { TFunction } from "i18next";
import { createContext, use, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { i18n } from "./instance";

export type Translator = { t: TFunction; language: Language };

const TranslatorContext = createContext<Translator>({ t: i18n.t, language: "en" });

/** Calls useTranslation once for the whole app, because it is too slow for every row of a list. */
export function I18nProvider({ children }: { children: ReactNode }): ReactElement {
  const translation = useTranslation();
  return (
    <TranslatorContext
      value={{ t: translation.t, language: selectLanguage([translation.i18n.language]) }}
    >
      {children}
    </TranslatorContext>
  );
}

export function useI18n(): Translator {
  return use(TranslatorContext);
}
