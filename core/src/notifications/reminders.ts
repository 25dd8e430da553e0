import { listStaffIds } from "../access";
import {
  getTeamId,
  listActiveReports,
  type ChampionshipState,
  type Match,
  type NotificationContent,
  type OutgoingNotification,
  type OwnerBenefits,
  type Reminder,
} from "../model";
import { createNotification, describeMatch, findCaptainId } from "./createNotification";

export const UNREAD_MAIL_DELAY_MINUTES = 15;

/** False once somebody has dealt with what the notification asked for, so no mail is due. */
export function isActionPending(
  state: ChampionshipState,
  { type, matchId }: NotificationContent,
): boolean {
  if (matchId === null) return state.teams.some((team) => team.status === "pending");
  const awaitedStatus = type === "result_disputed" ? "disputed" : "reported";
  return state.matches.some(({ id, status }) => id === matchId && status === awaitedStatus);
}

export function createReminders({ championshipId, id: matchId, revision }: Match): Reminder[] {
  return [
    { type: "report_reminder", championshipId, matchId, revision, delayHours: 24 },
    { type: "report_overdue", championshipId, matchId, revision, delayHours: 48 },
  ];
}

/** Returns nothing once the report has been answered or replaced. */
export function resolveReminder(
  state: ChampionshipState,
  benefits: OwnerBenefits,
  reminder: Reminder,
): OutgoingNotification[] {
  const match = state.matches.find((candidate) => candidate.id === reminder.matchId);
  const report = listActiveReports(state, reminder.matchId).at(-1);
  if (!report || match?.revision !== reminder.revision) return [];
  const opponentId = findCaptainId(
    state,
    getTeamId(match, report.side === "home" ? "away" : "home"),
  );
  const assigneeIds =
    reminder.type === "report_reminder" ? [opponentId] : listStaffIds(state, { benefits });
  const params = { match: describeMatch(state, match, report) };
  return [
    createNotification(
      state,
      { userId: null },
      { type: reminder.type, match, params, assigneeIds },
    ),
  ];
}
