import type { MatchSummary, PlayerInput, PlayerView } from "@copaviva/core/contract";
import { createRange, requireDefined, shuffleItems } from "@copaviva/core/lib";
import { getTeamId, SIDES, type Side } from "@copaviva/core/model";
import type { Submission } from "./championships";

const FIRST_NAMES =
  "André Bruno Caio Danilo Eduardo Felipe Gabriel Heitor Igor João Kauã Lucas Mateus Nícolas Otávio Pedro Rafael Samuel Thiago Vinícius Wesley Yuri".split(
    " ",
  );
const SURNAMES =
  "Almeida Barbosa Cardoso Dias Esteves Ferreira Gomes Lima Moreira Nunes Oliveira Pires Queiroz Ramos Souza Teixeira Vieira".split(
    " ",
  );

function pickInteger(upperBound: number): number {
  return Math.floor(Math.random() * upperBound);
}

function pickItem<Item>(items: Item[]): Item {
  return requireDefined(items[pickInteger(items.length)], "a random item");
}

export function createRandomRoster(size: number): PlayerInput[] {
  const firstNames = shuffleItems(FIRST_NAMES, Math.random);
  return createRange(size).map((index) => ({
    name: `${firstNames[index % firstNames.length]} ${pickItem(SURNAMES)}`,
    number: index + 1,
    isGoalkeeper: index === 0,
  }));
}

/** A football result with about seven events. Each team needs at least three players. */
export function createRandomResult(match: MatchSummary, players: PlayerView[]): Submission {
  const listRoster = (side: Side): PlayerView[] =>
    players.filter((player) => player.teamId === getTeamId(match, side));
  const scores = { home: pickInteger(5), away: pickInteger(4) };
  const events = SIDES.flatMap((side) => {
    const outfieldIds = listRoster(side)
      .filter((player) => !player.isGoalkeeper)
      .map((player) => player.id);
    const goals = createRange(scores[side]).map(() => {
      const [playerId, assistPlayerId] = shuffleItems(outfieldIds.slice(-5), Math.random);
      return {
        type: "goal" as const,
        playerId,
        assistPlayerId: Math.random() < 0.6 ? assistPlayerId : null,
      };
    });
    const cards = createRange(pickInteger(4.4)).map(() => ({
      type: Math.random() < 0.06 ? ("red" as const) : ("yellow" as const),
      playerId: pickItem(outfieldIds),
    }));
    return [...goals, ...cards].map((event) => ({ ...event, side, minute: 1 + pickInteger(50) }));
  });
  return {
    homeScore: scores.home,
    awayScore: scores.away,
    events,
    homeGoalkeeperId: listRoster("home")[0]?.id,
    awayGoalkeeperId: listRoster("away")[0]?.id,
  };
}
