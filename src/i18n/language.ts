import { describeIssue, selectLanguage } from "@copaviva/core/messages";
import type { Language } from "@copaviva/core/model";
import { getCalendars } from "expo-localization";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { i18n } from "./instance";

export function getLanguage(): Language {
  return selectLanguage([i18n.language]);
}

/** For times that belong to the user. A championship's times use its own zone. */
export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}

export function useI18n(): { t: TFunction; language: Language } {
  const translation = useTranslation();
  return { t: translation.t, language: selectLanguage([translation.i18n.language]) };
}

/** Options for zodResolver that word a form's errors as the server does. */
export const LOCALIZED_ISSUES = {
  error: (issue: z.core.$ZodRawIssue): string => describeIssue(issue, getLanguage()),
};
