import fc from "fast-check";
import {
  createNames,
  drawGroups,
  drawKnockout,
  drawLeague,
  TestChampionship,
} from "../../__tests__/TestChampionship";
import type { ScheduleOptions } from "../../contract";
import { getWeekday, groupBy, MINUTE_MS, toLocalDateTime } from "../../lib";
import { findTeamSide, listTeamIds, type Match } from "../../model";
import { findClashes } from "../clashes";
import { proposeSchedule } from "../proposeSchedule";
import { findCurrentRound, groupIntoRounds } from "../rounds";

const TIME_ZONE = "Europe/Lisbon";
const WEEKLY: ScheduleOptions = {
  venues: ["Court"],
  weekdays: [6],
  times: ["15:00"],
  startDate: "2027-03-27",
  excludedDates: [],
  matchMinutes: 60,
  restMinutes: 0,
  oneMatchPerDay: true,
};

function scheduleAll(cup: TestChampionship, overrides: Partial<ScheduleOptions> = {}) {
  const options = { ...WEEKLY, ...overrides };
  return cup.run("applySchedule", {
    matchMinutes: options.matchMinutes,
    assignments: proposeSchedule(cup.state.matches, TIME_ZONE, options),
  });
}

const listInstants = (cup: TestChampionship) => cup.state.matches.map((match) => match.scheduledAt);
const getLocal = (match: Match) => toLocalDateTime(match.scheduledAt!, TIME_ZONE);

test("a weekly 15:00 in Lisbon stays 15:00 across the change to summer time", () => {
  const league = drawLeague("AB", { homeAway: true });
  scheduleAll(league);
  expect(listInstants(league)).toEqual(["2027-03-27T15:00:00.000Z", "2027-04-03T14:00:00.000Z"]);
});

test("postponing keeps the local time and can move later rounds", () => {
  const league = drawLeague("AB", { homeAway: true });
  scheduleAll(league);
  league.run("postponeRound", { round: 1, date: "2027-04-03", includeLaterRounds: true });
  expect(listInstants(league)).toEqual(["2027-04-03T14:00:00.000Z", "2027-04-10T14:00:00.000Z"]);
});

test("a one-day cup leaves rest before each round", () => {
  const cup = drawKnockout("ABCD");
  scheduleAll(cup, {
    venues: ["1", "2"],
    times: ["09:00", "09:30", "10:00"],
    matchMinutes: 30,
    restMinutes: 10,
    oneMatchPerDay: false,
  });
  expect(cup.state.matches.map((match) => getLocal(match).time)).toEqual([
    "09:00",
    "09:00",
    "10:00",
  ]);
});

test("each person gets one notification for the whole schedule", () => {
  expect(scheduleAll(drawLeague("ABC")).notifications).toMatchObject([
    { recipientIds: ["captain A", "captain B", "captain C"] },
  ]);
});

test.each([
  [6, 3, 1],
  [8, 4, 1],
  [8, 2, 2],
  [13, 3, 2],
  [20, 5, 2],
])("%i teams share %i kick-off times on %i courts evenly", (teamCount, timeCount, venueCount) => {
  const league = drawLeague(createNames(teamCount), { homeAway: true });
  const times = createNames(timeCount).map((hour) => `1${hour}:00`);
  scheduleAll(league, { times, venues: createNames(venueCount) });
  for (const { id } of league.state.teams) {
    const matchesByTime = groupBy(
      league.state.matches.filter((match) => findTeamSide(match, id)),
      (match) => getLocal(match).time,
    );
    const counts = times.map((time) => matchesByTime.get(time)?.length ?? 0);
    expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(2);
  }
});

test("every proposal keeps the scheduler's guarantees", () => {
  const options = fc.record({
    venues: fc.subarray(["Court 1", "court  1", "Court 2", "Court 3"], { minLength: 1 }),
    weekdays: fc.subarray([0, 1, 3, 5, 6], { minLength: 1 }),
    times: fc.shuffledSubarray(["00:10", "09:00", "09:30", "10:15", "14:00", "23:30"], {
      minLength: 1,
    }),
    excludedDates: fc.subarray(["2027-03-28", "2027-04-03"]),
    matchMinutes: fc.constantFrom(20, 60, 100),
    restMinutes: fc.constantFrom(0, 45, 2880),
    oneMatchPerDay: fc.boolean(),
  });
  const factories = fc.constantFrom(
    () => drawLeague("ABCDEFG"),
    () => drawKnockout("ABCDEFGHIJK", { thirdPlace: true }),
    () => drawGroups(["ABCD", "EFG", "HIJ"], { thirdPlace: true }),
  );
  const isFeeder = (match: Match, other: Match) =>
    match.nextMatchId === other.id ||
    (match.stage === "sf" && other.stage === "third") ||
    (match.stage === "group" && other.stage !== "group");

  fc.assert(
    fc.property(factories, options, (createCup, overrides) => {
      const cup = createCup();
      cup.run("updateMatch", {
        matchId: cup.state.matches[0].id,
        scheduledAt: "2027-03-27T09:20:00Z",
        venue: "Court 1",
      });
      const [played] = cup.submit(cup.state.matches[0], { homeScore: 1, awayScore: 0 }).state
        .matches;
      const { matches } = scheduleAll(cup, overrides).state;

      const violations = matches[0] === played ? [] : ["moved a played match"];
      for (const match of matches) {
        const { date, time } = getLocal(match);
        const isOffered =
          overrides.weekdays.includes(getWeekday(date)) &&
          overrides.times.includes(time) &&
          !overrides.excludedDates.includes(date) &&
          date >= WEEKLY.startDate;
        if (match !== played && !isOffered) violations.push("slot not offered");
        for (const other of matches.filter(({ id }) => id !== match.id)) {
          const gapMinutes =
            (Date.parse(other.scheduledAt!) - Date.parse(match.scheduledAt!)) / MINUTE_MS;
          const sharesTeam = listTeamIds(match).some((teamId) => findTeamSide(other, teamId));
          if (
            match.venue!.at(-1) === other.venue!.at(-1) &&
            Math.abs(gapMinutes) < overrides.matchMinutes
          )
            violations.push("venue overlap");
          if (sharesTeam && Math.abs(gapMinutes) < overrides.matchMinutes + overrides.restMinutes)
            violations.push("too little rest");
          if (sharesTeam && overrides.oneMatchPerDay && date === getLocal(other).date)
            violations.push("twice a day");
          if (isFeeder(match, other) && gapMinutes < overrides.matchMinutes + overrides.restMinutes)
            violations.push("before its feeder");
        }
      }
      expect(violations).toEqual([]);
    }),
    { numRuns: 150 },
  );
});

test.each([
  ["15:59", ["venue"]],
  ["16:00", []],
])("a match at %s on a court in use from 15:00 to 16:00 clashes on %j", (time, expectedCauses) => {
  const [first, second] = drawLeague("ABCD").state.matches;
  const clashes = findClashes(
    [{ ...first, scheduledAt: "2027-03-27T15:00:00Z", venue: "Court" }],
    { ...second, scheduledAt: `2027-03-27T${time}:00Z`, venue: "court" },
    60,
  );
  expect(clashes.map(({ cause }) => cause)).toEqual(expectedCauses);
});

test("one postponed match does not hold the current round back", () => {
  const league = drawLeague("ABCD");
  for (const match of league.state.matches.slice(1, 4))
    league.submit(match, { homeScore: 1, awayScore: 0 });
  expect(findCurrentRound(groupIntoRounds(league.state.matches))?.round).toBe(3);
});
