import { isActionPending, resolveReminder, toNotificationView } from "@copaviva/core/notifications";
import { and, eq, sql } from "drizzle-orm";
import { toChampionshipScope, type ChampionshipStore } from "../championships";
import { notifications, pushTokens, sessions, users, type Database } from "../database";
import type { JobPayloads, Tasks } from "../jobs";
import { buildReminderMail, type Mailer } from "../mail";
import type { ServerSettings } from "../settings";
import type { PushSender } from "./PushSender";

type Dependencies = {
  settings: ServerSettings;
  database: Database;
  store: ChampionshipStore;
  mailer: Mailer;
  pushSender?: PushSender;
};

/** Inserts nothing if the championship or match was deleted after the job was queued. */
async function fillFollowerInboxes(
  database: Database,
  { eventId, content, followTargetId, actorId }: JobPayloads["deliverNotification"],
): Promise<void> {
  const targetType = content.type === "championship_published" ? "organizer" : "championship";
  await database.execute(sql`
    insert into notifications (event_id, user_id, type, championship_id, match_id, params)
    select ${eventId}, user_id, ${content.type}, ${content.championshipId}, ${content.matchId}, ${JSON.stringify(content.params)}
    from follows
    where target_id = ${followTargetId} and target_type = ${targetType} and user_id is distinct from ${actorId}
      and exists (select from championships where id = ${content.championshipId})
      and (${content.matchId}::uuid is null or exists (select from matches where id = ${content.matchId}))
    on conflict do nothing`);
}

async function sendPushes(
  database: Database,
  pushSender: PushSender,
  eventId: string,
): Promise<void> {
  const rows = await database
    .select({
      entry: notifications,
      language: users.language,
      token: pushTokens.token,
      platform: pushTokens.platform,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .innerJoin(sessions, eq(sessions.userId, users.id))
    .innerJoin(pushTokens, eq(pushTokens.sessionTokenHash, sessions.tokenHash))
    .where(eq(notifications.eventId, eventId));
  const messages = rows.map(({ entry, language, token, platform }) => {
    const { title, body, path } = toNotificationView(entry, language);
    return { token, platform, title, body, path };
  });
  if (messages.length > 0) await pushSender.send(messages);
}

export function createNotificationTasks({
  settings,
  database,
  store,
  mailer,
  pushSender,
}: Dependencies): Omit<Tasks, "deleteMedia"> {
  return {
    async deliverNotification(payload) {
      if (payload.followTargetId) await fillFollowerInboxes(database, payload);
      if (pushSender) await sendPushes(database, pushSender, payload.eventId);
    },

    async mailIfUnread({ eventId, userId }) {
      const [row] = await database
        .select({ entry: notifications, user: users })
        .from(notifications)
        .innerJoin(users, eq(users.id, notifications.userId))
        .where(and(eq(notifications.eventId, eventId), eq(notifications.userId, userId)));
      if (!row || row.entry.isRead || !row.user.emailReminders) return;
      const snapshot = await store.find(row.entry.championshipId);
      if (!snapshot || !isActionPending(snapshot.state, row.entry)) return;
      await mailer.send(
        buildReminderMail(
          row.user,
          toNotificationView(row.entry, row.user.language),
          settings.PUBLIC_URL,
        ),
      );
    },

    async sendReminder(reminder) {
      if (!(await store.find(reminder.championshipId))) return;
      await store.write(
        toChampionshipScope(reminder.championshipId),
        null,
        ({ state, benefits }) => ({
          state,
          notifications: resolveReminder(state, benefits, reminder),
        }),
      );
    },
  };
}
