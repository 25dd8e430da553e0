import { randomUUID } from "node:crypto";
import type { CommandResult } from "@copaviva/core/model";
import { UNREAD_MAIL_DELAY_MINUTES } from "@copaviva/core/notifications";
import type { Transaction } from "../database";
import { enqueueJobs, type Job } from "../jobs";

/** Fills the participants' inboxes at once. Followers, push, mail and reminders are left to jobs. */
export async function saveEffects(
  transaction: Transaction,
  { notifications = [], reminders = [] }: CommandResult,
  actorId: string | null,
): Promise<void> {
  const jobs = reminders.map((payload): Job => ({
    task: "sendReminder",
    payload,
    delayMinutes: payload.delayHours * 60,
  }));
  for (const { content, recipientIds, assigneeIds, followTargetId } of notifications) {
    const eventId = randomUUID();
    if (recipientIds.length > 0) {
      await transaction.$client.query({
        name: "insert_notifications",
        text: `insert into notifications (event_id, user_id, type, championship_id, match_id, params)
               select $1, unnest($2::uuid[]), $3, $4, $5, $6`,
        values: [
          eventId,
          recipientIds,
          content.type,
          content.championshipId,
          content.matchId,
          content.params,
        ],
      });
    }
    if (recipientIds.length > 0 || followTargetId)
      jobs.push({
        task: "deliverNotification",
        payload: { eventId, content, followTargetId, actorId },
      });
    for (const userId of assigneeIds)
      jobs.push({
        task: "mailIfUnread",
        payload: { eventId, userId },
        delayMinutes: UNREAD_MAIL_DELAY_MINUTES,
      });
  }
  await enqueueJobs(transaction, jobs);
}
