import type { ChampionshipView, MatchSummary, PlayerView } from "@copaviva/core/contract";
import { createRange } from "@copaviva/core/lib";
import { formatMatchSchedule, formatRound, getScoreTerm, TERMS } from "@copaviva/core/messages";
import { getTeamId, MODALITY_RULES, SIDES, type Language } from "@copaviva/core/model";
import Mustache from "mustache";
import { findTeam, listRosterInOrder } from "@/championship";

/** Blank lines for players who are added at the pitch. */
const SPARE_ROW_COUNT = 3;

const TEMPLATE = `<!doctype html>
<html lang="{{language}}"><head><meta charset="utf-8"><title>{{heading}}</title><style>
  @page { margin: 14mm; }
  body { font: 12px system-ui, sans-serif; }
  h1, h2, p { margin: 0 0 8px; }
  h2 { display: flex; justify-content: space-between; align-items: center; gap: 8px; height: 44px; font-size: 15px; }
  h2::after { content: ""; flex: none; width: 56px; height: 36px; border: 2px solid; }
  main { display: flex; gap: 20px; margin-top: 16px; }
  section { flex: 1; }
  table { width: 100%; border-collapse: collapse; }
  th, td { height: 20px; padding: 2px 4px; border: 1px solid; }
  th { font-size: 9px; }
  th:nth-child(2) { width: 55%; }
  .line { margin-top: 44px; border-top: 1px solid; }
  .notes { height: 110px; margin-top: 16px; padding: 4px; border: 1px solid; }
</style></head><body>
  <h1>{{name}}</h1><p>{{heading}} · {{schedule}}</p>
  <main>{{#teams}}<section><h2>{{teamName}}</h2><table>
    <tr><th>{{numberHeading}}</th><th>{{playerHeading}}</th>{{#columns}}<th>{{.}}</th>{{/columns}}</tr>
    {{#rows}}<tr><td>{{number}}</td><td>{{label}}</td>{{#columns}}<td></td>{{/columns}}</tr>{{/rows}}
  </table><p class="line">{{captain}}</p></section>{{/teams}}</main>
  <p class="notes">{{notes}}</p><p class="line">{{referee}}</p>
</body></html>`;

type SheetData = {
  championship: ChampionshipView;
  match: MatchSummary;
  players: PlayerView[];
  suspendedIds: string[];
  language: Language;
};

export function renderMatchSheet({
  championship,
  match,
  players,
  suspendedIds,
  language,
}: SheetData): string {
  const { name, modality, timeZone } = championship;
  const { hasScorers, hasCards } = MODALITY_RULES[modality];
  const getTerm = (term: keyof typeof TERMS): string => TERMS[term][language];
  const formatPlayer = (player: PlayerView): string =>
    [
      player.name,
      player.isGoalkeeper && `(${getTerm("goalkeeperShort")})`,
      suspendedIds.includes(player.id) && `(${getTerm("suspended")})`,
    ]
      .filter(Boolean)
      .join(" ");

  return Mustache.render(TEMPLATE, {
    language,
    name,
    heading: `${getTerm("matchSheet")} · ${formatRound(match, language)}`,
    schedule: formatMatchSchedule(match, timeZone, language),
    numberHeading: getTerm("numberShort"),
    playerHeading: getTerm("player"),
    notes: getTerm("notes"),
    referee: getTerm("referee"),
    columns: [
      ...(hasScorers ? [getScoreTerm("unit", modality, language)] : []),
      ...(hasCards ? [getTerm("yellowCards"), getTerm("redCards")] : []),
    ],
    teams: SIDES.map((side) => findTeam(championship, getTeamId(match, side))).map((team) => ({
      teamName: team?.name ?? getTerm("undecided"),
      captain: `${getTerm("captain")}: ${team?.captainName ?? ""}`,
      rows: [
        ...listRosterInOrder(players, team?.id).map((player) => ({
          number: player.number,
          label: formatPlayer(player),
        })),
        ...createRange(SPARE_ROW_COUNT).map(() => ({})),
      ],
    })),
  });
}
