import { parseImport, type ImportedTeam } from "../parseImport";

function formatRoster({ players }: ImportedTeam) {
  return players
    .map(
      ({ name, number, isGoalkeeper }) =>
        `${name}${number === null ? "" : `#${number}`}${isGoalkeeper ? "*" : ""}`,
    )
    .join("|");
}

test.each([
  ["1. João\n\n10 - Pedro\n", "João|Pedro#10"],
  ["*Lista de sábado*\n\n1. João\n2) Pedro\n3.Ana", "João|Pedro|Ana"],
  ["7. João\n10. Pedro", "João#7|Pedro#10"],
  ["- João (goleiro)\n• Pedro 10\n* #7 Ana\n- Bia 🧤", "João*|Pedro#10|Ana#7|Bia*"],
  ["1. \u2060João\r2. \u2060Maria-José", "João|Maria-José"],
  ["João, Pedro, Ana", "João|Pedro|Ana"],
  ["```csv\nname,number\nJoão,1\n```", "João#1"],
  ["| Name | Number |\n|---|---|\n| João | 1 |", "João#1"],
  ["Nome\nJoão\nPedro", "João|Pedro"],
  ["name,number,goalkeeper\nJoão,1,yes\nPedro,10,no", "João#1*|Pedro#10"],
  [
    "\uFEFFElenco 2027;;\r\n;;\r\nNº;JOGADOR;Posição\r\n1;João;Goleiro\r\n;;\r\n10,0;Pedro;Ala\r\n",
    "João#1*|Pedro#10",
  ],
  ["1\tJoão\tGK\n10\tPedro\t", "João#1*|Pedro#10"],
  ['"Silva, João",1\n"Pedro ""PH""",10', 'Silva, João#1|Pedro "PH"#10'],
])("the roster %j reads as %s", (text, expected) => {
  expect(parseImport(text, "roster").teams.map(formatRoster)).toEqual([expected]);
});

test.each([
  ["1º de Maio\n15 de Novembro\n\nSub-20", ["1º de Maio:", "15 de Novembro:", "Sub-20:"]],
  ["Times confirmados:\n1. Leões\n2 - Tigres", ["Leões:", "Tigres:"]],
  ["Leões; Tigres", ["Leões:", "Tigres:"]],
  ["6º - Manhã\n6º - Tarde", ["6º - Manhã:", "6º - Tarde:"]],
  ["1-A\n2-A\n3-A", ["1-A:", "2-A:", "3-A:"]],
  ["Total 90\n1860", ["Total 90:", "1860:"]],
  ["Copa 2027\nNº,Nome,Capitão\n1,Leões,Ana\n2,Tigres,Bia", ["Leões:", "Tigres:"]],
  [
    "Time;Nome;Camisa\nLeões;Ana;9\n;Bia;\nTigres;Caio;7\nleoes;Duda;",
    ["Leões:Ana#9|Bia|Duda", "Tigres:Caio#7"],
  ],
  ["Copa 2027\nLeões,Ana,9\nTigres,Caio,7", ["Leões:Ana#9", "Tigres:Caio#7"]],
  ["*Leões*\n1. Ana\n2. Bia\n\nTigres:\n10 - Caio", ["Leões:Ana|Bia", "Tigres:Caio#10"]],
])("the teams %j read as %j", (text, expected) => {
  expect(
    parseImport(text, "teams").teams.map((team) => `${team.name}:${formatRoster(team)}`),
  ).toEqual(expected);
});

test.each([
  ["1. Ana\n\n2.", 3, "missing_name"],
  ["Ana\n12345", 2, "missing_name"],
  ["Name,Number\nAna,9\nTotal,1", 3, "total"],
  ["Ana\nTotal de jogadores: 1", 2, "total"],
  ["Ana\nJo\u0003o", 2, "encoding"],
  ["Ana\nana", 2, "duplicate"],
  [`Ana\n${"x".repeat(81)}`, 2, "invalid_name"],
  ["Name,Number\nAna,ten", 2, "invalid_number"],
  ["Name,Number\nAna,1.000", 2, "invalid_number"],
  ["Ana\nJo\uFFFDo", 2, "encoding"],
  ["Ana,9\nBia,Left wing,7", 2, "unknown_columns"],
  ["Squad list\nName,Number\nAna,9", 1, "title"],
])("in %j, line %i is named as %s", (text, lineNumber, cause) => {
  expect(parseImport(text, "roster").problems).toMatchObject([{ lineNumber, cause }]);
});
