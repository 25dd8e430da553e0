import { defineText } from "@copaviva/core/messages";

export const bracket = {
  groupPosition_ordinal_one: defineText(
    "{{count}}st in Group {{group}}",
    "{{count}}º do Grupo {{group}}",
  ),
  groupPosition_ordinal_two: defineText(
    "{{count}}nd in Group {{group}}",
    "{{count}}º do Grupo {{group}}",
  ),
  groupPosition_ordinal_few: defineText(
    "{{count}}rd in Group {{group}}",
    "{{count}}º do Grupo {{group}}",
  ),
  groupPosition_ordinal_other: defineText(
    "{{count}}th in Group {{group}}",
    "{{count}}º do Grupo {{group}}",
  ),
  laterRounds: defineText("Later rounds", "Próximas fases"),
  startFrom: defineText("Show from", "Mostrar a partir de"),
};
