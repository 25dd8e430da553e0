import { describeIssue, selectLanguage } from "@copaviva/core/messages";
import type { Language } from "@copaviva/core/model";
import { getCalendars } from "expo-localization";
import type { z } from "zod";
import { i18n } from "./instance";

export function getLanguage(): Language {
  return selectLanguage([i18n.language]);
}

/** For times that belong to the user. A championship's times use its own zone. */
export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}

/** Options for zodResolver that word a form's errors as the server does. */
export const LOCALIZED_ISSUES = {
  error: (issue: z.core.$ZodRawIssue): string => describeIssue(issue, getLanguage()),
};
