import {
  getRoute,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from "@copaviva/core/contract";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { createId } from "@/lib/createId";
import { triggerHaptic } from "@/lib/haptics";
import { isRetryable, reportError } from "./errors";
import { refreshQueries } from "./queries";
import { useServices } from "./services";
import { sendRequest } from "./transport";

export type MutationState = { isPending: boolean; error: Error | null; retry: () => void };

export type ApiMutation<Name extends RouteName> = MutationState & {
  submit: (input: RouteInput<Name>) => void;
  reset: () => void;
};

export type MutationOptions<Name extends RouteName> = {
  onSuccess?: (output: RouteOutput<Name>) => unknown;
  /** `resubmit` sends the same input again, with any `patch` applied. */
  onError?: (error: Error, resubmit: (patch?: object) => void) => void;
};

/** For forms, which show `error` themselves. Afterwards the visible data is refetched. */
export function useApiMutation<Name extends RouteName>(
  name: Name,
  { onSuccess, onError }: MutationOptions<Name> = {},
): ApiMutation<Name> {
  const { api } = useServices();
  const inFlightInputs = useRef(new Set<string>());
  const creationIds = useRef(new Map<string, string>());

  /** The same input keeps its id until it succeeds, so a retry after a lost answer creates nothing. */
  function attachCreationId(input: RouteInput<Name>): RouteInput<Name> {
    if (!getRoute(name).input?.shape.id) return input;
    const inputKey = JSON.stringify(input);
    const id = creationIds.current.get(inputKey) ?? createId();
    creationIds.current.set(inputKey, id);
    return { id, ...input };
  }

  const mutation = useMutation({
    mutationFn: (input: RouteInput<Name>) => sendRequest(api, name, attachCreationId(input)),
    async onSuccess(output, input) {
      creationIds.current.delete(JSON.stringify(input));
      triggerHaptic();
      await onSuccess?.(output);
      await refreshQueries();
    },
  });

  function submit(input: RouteInput<Name>): void {
    // A second tap can arrive before the button re-renders as disabled.
    const inputKey = JSON.stringify(input);
    if (inFlightInputs.current.has(inputKey)) return;
    inFlightInputs.current.add(inputKey);
    mutation
      .mutateAsync(input)
      .finally(() => inFlightInputs.current.delete(inputKey))
      .catch((error: Error) => {
        // A refusal usually means that the screen was out of date.
        if (!isRetryable(error)) void refreshQueries();
        onError?.(error, (patch) => submit({ ...input, ...patch }));
      });
  }

  const { isPending, error, variables, reset } = mutation;
  return { submit, isPending, error, reset, retry: () => variables && submit(variables) };
}

/** For one-tap actions, which have no form to hold an error and show a toast instead. */
export function useApiAction<Name extends RouteName>(
  name: Name,
  onSuccess?: MutationOptions<Name>["onSuccess"],
): ApiMutation<Name> {
  return useApiMutation(name, {
    onSuccess,
    onError: (error, resubmit) => reportError(error, () => resubmit()),
  });
}
