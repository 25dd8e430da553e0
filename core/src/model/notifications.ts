export const NOTIFICATION_TYPES = [
  "team_requested",
  "team_approved",
  "team_rejected",
  "team_removed",
  "result_reported",
  "result_disputed",
  "result_validated",
  "result_reset",
  "report_reminder",
  "report_overdue",
  "fixtures_generated",
  "match_rescheduled",
  "schedule_changed",
  "announcement_posted",
  "championship_published",
] as const;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** Stored untranslated and rendered in the reader's language. */
export type NotificationContent = {
  type: NotificationType;
  championshipId: string;
  matchId: string | null;
  params: Record<string, string>;
};

export type OutgoingNotification = {
  content: NotificationContent;
  recipientIds: string[];
  /** The subset of `recipientIds` who must act, and are mailed if they leave it unread. */
  assigneeIds: string[];
  /** The id of the championship or organizer whose followers also receive it. */
  followTargetId: string | null;
};

/** Due after `delayHours`, provided the match is still at `revision`. */
export type Reminder = {
  type: "report_reminder" | "report_overdue";
  championshipId: string;
  matchId: string;
  revision: number;
  delayHours: number;
};
