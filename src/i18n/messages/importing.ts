import { defineText } from "@copaviva/core/messages";

export const importing = {
  duplicate: defineText("Already in this list.", "Já está nesta lista."),
  encoding: defineText(
    "Some letters can't be read. Save the file as “CSV UTF-8”, or paste its text.",
    "Há letras ilegíveis. Salve o arquivo como “CSV UTF-8” ou cole o texto.",
  ),
  existing: defineText("Already added", "Já incluído"),
  invalid_name: defineText(
    "A name can have at most 80 characters.",
    "Um nome pode ter no máximo 80 caracteres.",
  ),
  invalid_number: defineText(
    "The shirt number must be from 0 to 999.",
    "O número da camisa deve ser de 0 a 999.",
  ),
  line: defineText("Line {{lineNumber}}, “{{text}}”:", "Linha {{lineNumber}}, “{{text}}”:"),
  missing_name: defineText("It has no name.", "Falta o nome."),
  missing_team: defineText("It names no team.", "Falta o time."),
  noNames: defineText("No names found in this text.", "Nenhum nome encontrado neste texto."),
  openFile: defineText("Open a CSV file", "Abrir arquivo CSV"),
  paste: defineText("Paste a list", "Colar uma lista"),
  preview: defineText("Preview", "Prévia"),
  rosterHint: defineText(
    "One per line, such as “10 - Pedro” or “Ana (GK)”. Spreadsheet cells work too.",
    "Um por linha, como “10 - Pedro” ou “Ana (goleira)”. Também vale colar da planilha.",
  ),
  rosterLabel: defineText("Players", "Jogadores"),
  rosterTitle: defineText("Add players", "Incluir jogadores"),
  save: defineText("Add {{counts}}", "Incluir {{counts}}"),
  skipped: defineText("Lines left out", "Linhas ignoradas"),
  teamsHint: defineText(
    "One team per line. To bring rosters too, paste a spreadsheet with Team and Player columns.",
    "Um time por linha. Para trazer os elencos, cole uma planilha com as colunas Time e Jogador.",
  ),
  teamsLabel: defineText("Teams", "Times"),
  teamsTitle: defineText("Add teams", "Incluir times"),
  title: defineText("Read as a title.", "Lida como título."),
  total: defineText("Read as a total.", "Lida como total."),
  unknown_columns: defineText(
    "Its columns are unclear. Add a header row such as “Team, Player, Number”.",
    "As colunas não estão claras. Inclua um cabeçalho como “Time, Jogador, Número”.",
  ),
};
