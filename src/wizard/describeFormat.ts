import { countBracketEntrants, getBracketSize, getBracketStage } from "@copaviva/core/bracket";
import { FORMAT_NAMES, STAGE_NAMES } from "@copaviva/core/messages";
import { LIMITS, type FormatSettings, type Language } from "@copaviva/core/model";
import type { TFunction } from "i18next";

/** For example "4 groups, 8 advance: quarter-finals". */
export function describeFormat(settings: FormatSettings, t: TFunction, language: Language): string {
  const { format, homeAway, groupCount } = settings;
  if (format === "knockout") return FORMAT_NAMES.knockout[language];
  if (format === "round_robin")
    return t(homeAway ? "wizard.doubleLegSummary" : "wizard.singleLegSummary");
  const entrantCount = Math.min(countBracketEntrants(settings, 0), LIMITS.teams);
  const bracketSize = getBracketSize(entrantCount);
  const summary = t("wizard.groupsSummary", {
    count: groupCount ?? 0,
    entrantCount,
    stage: STAGE_NAMES[getBracketStage(bracketSize)][language].toLowerCase(),
  });
  return bracketSize > entrantCount
    ? `${summary} ${t("wizard.byesSummary", { count: bracketSize - entrantCount })}`
    : summary;
}
