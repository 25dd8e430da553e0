import { groupBy } from "../lib";
import type { ScheduleTask, TimeSlot } from "./scheduleTasks";

const MAX_PASSES = 6;

/**
 * Swaps slots within each day so that every team gets each kick-off time about equally often.
 * A swap is kept when it lowers the sum of squared (team, time) counts and breaks no constraint.
 */
export function balanceKickOffTimes(
  tasks: ScheduleTask[],
  canUseSlot: (task: ScheduleTask, slot: TimeSlot) => boolean,
): void {
  const countsByTeam = new Map<string, Map<string, number>>();
  const getCount = (teamId: string, { time }: TimeSlot): number =>
    countsByTeam.get(teamId)?.get(time) ?? 0;

  function addUsage({ teamIds }: ScheduleTask, slot: TimeSlot, amount: number): void {
    for (const teamId of teamIds) {
      const counts = countsByTeam.get(teamId) ?? new Map<string, number>();
      countsByTeam.set(teamId, counts.set(slot.time, getCount(teamId, slot) + amount));
    }
  }

  function getMoveCost({ teamIds }: ScheduleTask, from: TimeSlot, to: TimeSlot): number {
    return teamIds.reduce(
      (cost, teamId) => cost + getCount(teamId, to) + 1 - getCount(teamId, from),
      0,
    );
  }

  function moveTask(task: ScheduleTask, from: TimeSlot, to: TimeSlot): void {
    addUsage(task, from, -1);
    addUsage(task, to, 1);
    task.slot = to;
  }

  function improveDay(dayTasks: ScheduleTask[]): boolean {
    let hasImproved = false;
    for (const [index, first] of dayTasks.entries()) {
      for (const second of dayTasks.slice(index + 1)) {
        const [firstSlot, secondSlot] = [first.slot, second.slot];
        if (!firstSlot || !secondSlot || firstSlot.time === secondSlot.time) continue;
        if (
          getMoveCost(first, firstSlot, secondSlot) + getMoveCost(second, secondSlot, firstSlot) >=
          0
        )
          continue;
        if (!canUseSlot(first, secondSlot) || !canUseSlot(second, firstSlot)) continue;
        moveTask(first, firstSlot, secondSlot);
        moveTask(second, secondSlot, firstSlot);
        hasImproved = true;
      }
    }
    return hasImproved;
  }

  const days = [...groupBy(tasks, (task) => task.slot?.date).values()];
  // The first pass sees only the days so far, which also keeps each part of the season balanced.
  for (const dayTasks of days) {
    for (const task of dayTasks) if (task.slot) addUsage(task, task.slot, 1);
    improveDay(dayTasks);
  }
  for (let pass = 1; pass < MAX_PASSES; pass += 1) {
    if (!days.map(improveDay).includes(true)) return;
  }
}
