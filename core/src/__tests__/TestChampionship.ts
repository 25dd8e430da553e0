import { computeBracket } from "../bracket";
import { createChampionshipState, DEFAULT_SETTINGS } from "../championship";
import { parseInput, type BracketSlot, type Settings } from "../contract";
import { hashText } from "../lib";
import { findTeamSide, type ChampionshipState, type CommandContext, type Match } from "../model";
import { runCommand, type CommandName } from "../operations";
import { computeStandings } from "../standings";

export const OWNER = "owner";

/** Drives a championship through its real commands. Team "A" is captained by the user "captain A". */
export class TestChampionship {
  state: ChampionshipState;
  isPro = false;
  private counter = 0;

  constructor(teamNames: Iterable<string>, settings: Partial<Settings> = {}) {
    const location = {
      name: "Test Cup",
      city: "Lisbon",
      lat: 38.7,
      lng: -9.1,
      timeZone: "Europe/Lisbon",
    };
    this.state = createChampionshipState(this.createContext(OWNER), {
      ...DEFAULT_SETTINGS,
      ...location,
      ...settings,
      id: this.createId(),
    });
    this.run("importTeams", { teams: [...teamNames].map((name) => ({ name })) });
    this.state = {
      ...this.state,
      teams: this.state.teams.map((team) => ({ ...team, captainId: `captain ${team.name}` })),
    };
    this.run("publishChampionship");
  }

  createId = () => `00000000-0000-4000-8000-${String((this.counter += 1)).padStart(12, "0")}`;

  createContext(userId: string): CommandContext {
    return {
      userId,
      userName: userId,
      language: "en",
      mediaBaseUrl: "/media/",
      benefits: { isPro: this.isPro, isVerified: false },
      now: new Date(Date.UTC(2027, 0, 1) + (this.counter += 1) * 1000).toISOString(),
      createId: this.createId,
      random: () => hashText(this.createId()) / 2 ** 32,
    };
  }

  run<Name extends CommandName>(name: Name, fields: object = {}, userId = OWNER) {
    const input = { championshipId: this.state.championship.id, ...fields };
    const outcome = runCommand(name, this.state, this.createContext(userId), {
      id: this.createId(),
      ...fields,
      ...parseInput(name, input, input),
    } as never);
    this.state = outcome.state;
    return outcome;
  }

  /** Each argument is a group, or the only one is the league or the seed order. */
  draw(...groups: Iterable<string>[]) {
    this.run("generateFixtures", { groups: groups.map((names) => [...names].map(this.getTeamId)) });
    return this;
  }

  getTeamId = (name: string) => this.state.teams.find((team) => team.name === name)!.id;

  getTeamName = (id: string | null) => this.state.teams.find((team) => team.id === id)?.name;

  /** The latest match between two teams, written "A B". */
  getMatch(pairing: string) {
    return this.state.matches.findLast((match) =>
      pairing.split(" ").every((name) => findTeamSide(match, this.getTeamId(name))),
    )!;
  }

  addPlayer(teamName: string, name: string) {
    return this.run("addPlayer", { teamId: this.getTeamId(teamName), name }).output.id;
  }

  submit({ id: matchId }: Pick<Match, "id">, fields: object, userId = OWNER) {
    const { revision } = this.state.matches.find(({ id }) => id === matchId)!;
    return this.run(
      "submitReport",
      { matchId, revision, id: this.createId(), kind: "ruling", ...fields },
      userId,
    );
  }

  /** Rules on results written "A 2-1 B, C 0-0 D". An event's side is found from its player. */
  play(
    results: string,
    {
      events = [],
      ...fields
    }: {
      events?: { type: string; playerId: string; assistPlayerId?: string }[];
      [field: string]: unknown;
    } = {},
  ) {
    for (const result of results.split(", ")) {
      const [firstName, score, secondName] = result.split(" ");
      const match = this.getMatch(`${firstName} ${secondName}`);
      const scores = score.split("-").map(Number);
      const [homeScore, awayScore] =
        match.homeTeamId === this.getTeamId(firstName) ? scores : scores.reverse();
      const sidedEvents = events.map((event) => ({
        ...event,
        side: findTeamSide(
          match,
          this.state.players.find(({ id }) => id === event.playerId)!.teamId,
        ),
      }));
      this.submit(match, { homeScore, awayScore, events: sidedEvents, ...fields });
    }
    return this;
  }

  markAbsent(absentName: string, opponentName: string) {
    const match = this.getMatch(`${absentName} ${opponentName}`);
    this.submit(match, { outcome: `${findTeamSide(match, this.getTeamId(absentName))}_absent` });
    return this;
  }

  withdraw(name: string, policy = "keep_played", fields = {}) {
    this.run("withdrawTeam", { teamId: this.getTeamId(name), policy, ...fields });
    return this;
  }

  getRows() {
    return computeStandings(this.state).groups.flatMap((group) => group.rows);
  }

  getRow(name: string) {
    return this.getRows().find((row) => row.teamName === name)!;
  }

  formatOrder() {
    return this.getRows()
      .map((row) => row.teamName)
      .join(" ");
  }

  formatBracketRound(roundIndex = 0) {
    const formatSlot = (slot: BracketSlot) => {
      if (slot.type === "team") return this.getTeamName(slot.teamId);
      return slot.type === "group_position" ? `${slot.position}${slot.groupLabel}` : slot.type;
    };
    return computeBracket(this.state)
      .rounds[roundIndex].nodes.map(({ home, away }) => `${formatSlot(home)}-${formatSlot(away)}`)
      .join(" ");
  }
}

export function drawLeague(teamNames: Iterable<string>, settings: Partial<Settings> = {}) {
  return new TestChampionship(teamNames, settings).draw(teamNames);
}

export function drawKnockout(seeds: Iterable<string>, settings: Partial<Settings> = {}) {
  return drawLeague(seeds, { format: "knockout", ...settings });
}

export function drawGroups(groups: Iterable<string>[], settings: Partial<Settings> = {}) {
  return new TestChampionship(
    groups.flatMap((names) => [...names]),
    { format: "groups_knockout", groupCount: groups.length, advancePerGroup: 2, ...settings },
  ).draw(...groups);
}

export function createNames(count: number) {
  return Array.from({ length: count }, (_, index) => String(index + 1));
}
