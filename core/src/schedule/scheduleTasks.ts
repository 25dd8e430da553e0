import { appendToGroup, groupBy, toLocalDateTime } from "../lib";
import { isBracketStage, listTeamIds, type Match } from "../model";

export type TimeSlot = { startMs: number; date: string; time: string; venue: string };

/** A match to schedule, with the matches that constrain it. */
export type ScheduleTask = {
  match: Match;
  /** The match's index in the fixture list. Lower ones are scheduled first. */
  order: number;
  teamIds: string[];
  /** Set from the start for a match that was played, and by the scheduler otherwise. */
  slot: TimeSlot | null;
  /** Must end before this one starts: its teams' previous matches and those that feed it. */
  predecessors: ScheduleTask[];
  successors: ScheduleTask[];
  /** Its teams' played matches, which may lie before or after it. */
  playedByTeams: ScheduleTask[];
};

/** Keeps the order of `matches`. Leaves out matches that took no time or whose time is unknown. */
export function createScheduleTasks(matches: readonly Match[], timeZone: string): ScheduleTask[] {
  const tasks = matches.flatMap((match, order): ScheduleTask[] => {
    const task = {
      match,
      order,
      teamIds: listTeamIds(match),
      slot: null,
      predecessors: [],
      successors: [],
      playedByTeams: [],
    };
    if (match.status === "scheduled") return [task];
    if (match.scheduledAt === null || match.outcome !== null) return [];
    return [
      {
        ...task,
        slot: {
          startMs: Date.parse(match.scheduledAt),
          ...toLocalDateTime(match.scheduledAt, timeZone),
          venue: match.venue ?? "",
        },
      },
    ];
  });
  linkTeamSequences(tasks);
  linkBracketFeeders(tasks);
  return tasks;
}

function linkTasks(predecessor: ScheduleTask, successor: ScheduleTask): void {
  predecessor.successors.push(successor);
  successor.predecessors.push(predecessor);
}

function linkTeamSequences(tasks: ScheduleTask[]): void {
  const playedByTeam = new Map<string, ScheduleTask[]>();
  for (const task of tasks.filter(({ slot }) => slot !== null)) {
    for (const teamId of task.teamIds) appendToGroup(playedByTeam, teamId, task);
  }
  const previousByTeam = new Map<string, ScheduleTask>();
  for (const task of tasks.filter(({ slot }) => slot === null)) {
    for (const teamId of task.teamIds) {
      const previous = previousByTeam.get(teamId);
      if (previous) linkTasks(previous, task);
      previousByTeam.set(teamId, task);
      task.playedByTeams.push(...(playedByTeam.get(teamId) ?? []));
    }
  }
}

function linkBracketFeeders(tasks: ScheduleTask[]): void {
  const lastGroupTasks = tasks.filter(
    (task) => task.match.stage === "group" && task.successors.length === 0,
  );
  const bracketTasks = tasks.filter((task) => isBracketStage(task.match.stage));
  const feedersByMatch = groupBy(bracketTasks, (task) => task.match.nextMatchId);
  for (const task of bracketTasks.filter(({ slot }) => slot === null)) {
    const feeders =
      task.match.stage === "third"
        ? bracketTasks.filter(({ match }) => match.stage === "sf")
        : feedersByMatch.get(task.match.id);
    for (const feeder of feeders ?? lastGroupTasks) linkTasks(feeder, task);
  }
}
