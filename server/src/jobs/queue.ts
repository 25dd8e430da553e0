import type { OutgoingNotification, Reminder } from "@copaviva/core/model";
import type { Transaction } from "../database";

export type JobPayloads = {
  deliverNotification: Pick<OutgoingNotification, "content" | "followTargetId"> & {
    eventId: string;
    actorId: string | null;
  };
  mailIfUnread: { eventId: string; userId: string };
  sendReminder: Reminder;
  deleteMedia: { paths: string[] };
};

export type TaskName = keyof JobPayloads;

export type Job = {
  [Name in TaskName]: { task: Name; payload: JobPayloads[Name]; delayMinutes?: number };
}[TaskName];

export type Tasks = { [Name in TaskName]: (payload: JobPayloads[Name]) => Promise<void> };

/** Queued in the caller's transaction, so a job exists exactly when its write does. */
export async function enqueueJobs(transaction: Transaction, jobs: Job[]): Promise<void> {
  if (jobs.length === 0) return;
  await transaction.$client.query({
    name: "enqueue_jobs",
    text: `select count(graphile_worker.add_job(task, payload, run_at => now() + make_interval(mins => coalesce("delayMinutes", 0))))
           from json_to_recordset($1) as job(task text, payload json, "delayMinutes" integer)`,
    values: [JSON.stringify(jobs)],
  });
}
