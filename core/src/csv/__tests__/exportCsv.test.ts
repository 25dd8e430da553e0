import { drawLeague, OWNER } from "../../__tests__/TestChampionship";
import { exportMatches, exportStandings } from "../exportCsv";

test("a name that looks like a formula stays text, and a negative figure stays a number", () => {
  const league = drawLeague(["=1+1", "B"]).play("=1+1 0-2 B");
  expect(exportStandings(league.state, league.createContext(OWNER))).toContain(
    `,2,"'=1+1",0,1,0,0,1,0,2,-2`,
  );
});

test("Portuguese files use semicolons and the championship's local time", () => {
  const league = drawLeague("AB");
  league.run("updateMatch", {
    matchId: league.getMatch("A B").id,
    scheduledAt: "2027-07-01T23:30:00Z",
  });
  expect(
    exportMatches(league.state, { ...league.createContext(OWNER), language: "pt-BR" }),
  ).toContain("Rodada 1;;2027-07-02;00:30;");
});
