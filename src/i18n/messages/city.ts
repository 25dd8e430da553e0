import { defineText } from "@copaviva/core/messages";

export const city = {
  noResults: defineText(
    "Nothing by that name. Try the nearest larger city.",
    "Nada com esse nome. Tente a cidade maior mais próxima.",
  ),
  search: defineText("Search for a city", "Buscar cidade"),
  searchTimeZone: defineText("Search for a time zone", "Buscar fuso horário"),
  timeZone: defineText("Time zone", "Fuso horário"),
  timeZoneHint: defineText(
    "Everyone sees match times in this zone.",
    "Todos veem os horários dos jogos neste fuso.",
  ),
};
