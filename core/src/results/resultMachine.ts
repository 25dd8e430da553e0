import { assign, setup, type SnapshotFrom } from "xstate";
import type { MatchStatus, Report, ReportKind, ReportSide } from "../model";

export const resultMachine = setup({
  types: {
    context: {} as { reportingSide: ReportSide | null },
    events: {} as { type: ReportKind; side: ReportSide },
  },
  guards: {
    isArbiter: ({ event }) => event.side === "arbiter",
    isCaptain: ({ event }) => event.side !== "arbiter",
    isReportingSide: ({ context, event }) => event.side === context.reportingSide,
    isOpposingSide: ({ context, event }) =>
      event.side !== "arbiter" && event.side !== context.reportingSide,
  },
  actions: { recordReportingSide: assign({ reportingSide: ({ event }) => event.side }) },
}).createMachine({
  id: "result",
  initial: "scheduled",
  context: { reportingSide: null },
  on: { ruling: { guard: "isArbiter", target: ".validated" } },
  states: {
    scheduled: {
      on: { report: { guard: "isCaptain", target: "reported", actions: "recordReportingSide" } },
    },
    reported: {
      on: {
        report: { guard: "isReportingSide", target: "reported" },
        confirm: { guard: "isOpposingSide", target: "validated" },
        dispute: { guard: "isOpposingSide", target: "disputed" },
      },
    },
    // Each captain may revise their version, but only a ruling leaves this state.
    disputed: {
      on: {
        report: { guard: "isCaptain", target: "disputed" },
        dispute: { guard: "isCaptain", target: "disputed" },
      },
    },
    validated: {},
  },
});

export type ResultSnapshot = SnapshotFrom<typeof resultMachine>;

export function restoreResultSnapshot(
  status: MatchStatus,
  history: readonly Pick<Report, "side" | "isVoid">[],
): ResultSnapshot {
  const reportingSide = history.find((report) => !report.isVoid)?.side ?? null;
  return resultMachine.resolveState({ value: status, context: { reportingSide } });
}
