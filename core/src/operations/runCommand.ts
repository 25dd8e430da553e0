import { deriveProgress } from "../championship";
import type { CommandInput, RouteOutput } from "../contract";
import {
  hasRow,
  incrementVersion,
  type ChampionshipState,
  type CommandContext,
  type CommandResult,
} from "../model";
import { commands, type CommandName } from "./commands";

export type CommandOutcome<Name extends CommandName> = Required<CommandResult> & {
  output: RouteOutput<Name>;
};

const PROGRESS_INPUTS = ["championship", "teams", "matches", "adjustments"] as const;

/** Returns `initialState` itself when the command changed nothing. Throws a DomainError to refuse. */
export function runCommand<Name extends CommandName>(
  name: Name,
  initialState: ChampionshipState,
  context: CommandContext,
  input: CommandInput<Name>,
): CommandOutcome<Name> {
  const command = commands[name];
  command.authorize(initialState, context, input);
  const isRepeat = command.creates !== undefined && hasRow(initialState, command.creates, input.id);
  const result: CommandResult = isRepeat
    ? { state: initialState }
    : command.run(initialState, context, input);
  let { state, notifications = [] } = result;

  if (PROGRESS_INPUTS.some((key) => result.state[key] !== initialState[key])) {
    const progress = deriveProgress(
      state,
      context,
      "resetLater" in input && input.resetLater === true,
    );
    state = progress.state;
    notifications = [...notifications, ...progress.notifications];
  }
  if (state !== initialState) {
    state = incrementVersion({
      ...state,
      participantNames: { [context.userId]: context.userName, ...state.participantNames },
    });
  }
  return {
    state,
    notifications,
    reminders: result.reminders ?? [],
    output: command.respond(state, context, input),
  };
}
