import { transition } from "xstate";
import { findCaptainSide, listStaffIds, requireRow, requireStaff, requireViewer } from "../access";
import type { CommandInput } from "../contract";
import { requireDefined } from "../lib";
import { DomainError, type ErrorCode } from "../messages";
import {
  getOppositeSide,
  getTeamId,
  hasRow,
  LIMITS,
  listActiveReports,
  listTeamIds,
  pickVersion,
  type AccessContext,
  type ChampionshipState,
  type CommandContext,
  type CommandResult,
  type Match,
  type ReportKind,
  type ReportSide,
  type ResultVersion,
  type Side,
} from "../model";
import {
  createBroadcast,
  createNotification,
  createReminders,
  describeMatch,
  findCaptainId,
} from "../notifications";
import { appendHistoryEntry, createOutcomeVersion } from "./history";
import { mergeConfirmation } from "./mergeConfirmation";
import { restoreResultSnapshot, resultMachine } from "./resultMachine";
import { validateVersion, type SideRoster } from "./validateVersion";

type Submission = CommandInput<"submitReport">;

/** An organizer who is also a captain reports as a captain and rules as the arbiter. */
export function requireReportSide(
  state: ChampionshipState,
  context: AccessContext,
  { matchId, kind }: { matchId: string; kind: ReportKind },
): ReportSide {
  requireViewer(state, context);
  if (kind === "ruling") {
    requireStaff(state, context);
    return "arbiter";
  }
  const side = findCaptainSide(state, requireRow(state, "matches", matchId), context.userId);
  if (!side) throw new DomainError("forbidden");
  return side;
}

export function submitReport(
  state: ChampionshipState,
  context: CommandContext,
  input: Submission,
): CommandResult {
  const match = requireRow(state, "matches", input.matchId);
  if (hasRow(state, "reports", input.id)) {
    if (requireRow(state, "reports", input.id).matchId !== match.id)
      throw new DomainError("id_in_use");
    return { state };
  }
  if (state.championship.status === "draft") throw new DomainError("not_published");
  if (input.revision !== match.revision) throw new DomainError("stale_revision");
  if (listTeamIds(match).length < 2) throw new DomainError("teams_undecided");

  const side = requireReportSide(state, context, input);
  const history = listActiveReports(state, match.id);
  const snapshot = restoreResultSnapshot(match.status, history);
  const event = { type: input.kind, side };
  // A captain who has since taken over the other team would otherwise confirm their own report.
  const confirmsOwnReport = input.kind === "confirm" && history.at(-1)?.byUserId === context.userId;
  if (!snapshot.can(event) || confirmsOwnReport)
    throw new DomainError(getRefusalCode(match, input.kind));
  if (
    side !== "arbiter" &&
    history.filter((report) => report.side === side).length >= LIMITS.versionsPerSide
  ) {
    throw new DomainError("version_limit", { limit: LIMITS.versionsPerSide });
  }

  const version = buildVersion(state, match, side, input);
  const [{ value: nextStatus }] = transition(resultMachine, snapshot, event);
  const nextState = appendHistoryEntry(state, context, match, {
    id: input.id,
    kind: input.kind,
    side,
    note: input.note || null,
    isAutomatic: false,
    version,
    nextStatus,
  });
  return {
    state: nextState,
    ...listEffects(nextState, context, requireRow(nextState, "matches", match.id), side, version),
  };
}

function getRefusalCode({ status }: Match, kind: ReportKind): ErrorCode {
  if (status === "disputed" || status === "validated") return "ruling_required";
  return kind === "report" ? "report_awaits_answer" : "nothing_to_answer";
}

function buildVersion(
  state: ChampionshipState,
  match: Match,
  side: ReportSide,
  input: Submission,
): ResultVersion {
  let version = pickVersion(input);
  if (input.outcome !== null) {
    if (side !== "arbiter") throw new DomainError("outcome_needs_ruling");
    version = createOutcomeVersion(input.outcome, state.championship.walkoverScore);
  } else if (input.kind === "confirm" && side !== "arbiter") {
    const reported = requireDefined(
      listActiveReports(state, match.id).at(-1),
      "the pending report",
    );
    version = mergeConfirmation(reported, version, side);
  }
  const rosters = {
    home: getSideRoster(state, match, "home"),
    away: getSideRoster(state, match, "away"),
  };
  validateVersion(version, { modality: state.championship.modality, stage: match.stage, rosters });
  return version;
}

function getSideRoster(state: ChampionshipState, match: Match, side: Side): SideRoster {
  const team = requireRow(state, "teams", getTeamId(match, side));
  const players = state.players.filter((player) => player.teamId === team.id);
  return { teamName: team.name, playerIds: new Set(players.map((player) => player.id)) };
}

function listEffects(
  state: ChampionshipState,
  context: CommandContext,
  match: Match,
  side: ReportSide,
  version: ResultVersion,
): Omit<CommandResult, "state"> {
  if (match.status === "validated" || side === "arbiter") {
    return {
      notifications: createBroadcast(state, context, {
        type: "result_validated",
        match,
        teamIds: listTeamIds(match),
      }),
    };
  }
  const opponentId = findCaptainId(state, getTeamId(match, getOppositeSide(side)));
  const staffIds = listStaffIds(state, context);
  if (match.status === "disputed") {
    return {
      notifications: [
        createNotification(state, context, {
          type: "result_disputed",
          match,
          recipientIds: [opponentId],
          assigneeIds: staffIds,
        }),
      ],
    };
  }
  const params = { match: describeMatch(state, match, version) };
  // With no opposing captain, only staff can validate the report.
  const assigneeIds = opponentId ? [opponentId] : staffIds;
  return {
    notifications: [
      createNotification(state, context, { type: "result_reported", match, params, assigneeIds }),
    ],
    reminders: createReminders(match),
  };
}
