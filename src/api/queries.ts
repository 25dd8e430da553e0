import type { Api, RouteInput, RouteName, RouteOutput } from "@copaviva/core/contract";
import {
  notifyManager,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { isNotFound } from "./errors";
import { ACCOUNT_SCOPE, removeScope, type ApiQueryKey } from "./offlineCache";
import { queryClient, queryPersister } from "./queryClient";
import { useServices } from "./services";
import { useOwnerId } from "./session";
import { sendRequest } from "./transport";

type QuerySource = {
  api: Api;
  ownerId: string;
  /** A championship's id or ACCOUNT_SCOPE. Only queries that have one are stored for offline use. */
  scope?: string;
};

export function createQueryKey(
  { ownerId, scope = "" }: Omit<QuerySource, "api">,
  name: RouteName,
  input: object,
): ApiQueryKey {
  return [ownerId, scope, name, input];
}

export function createQueryOptions<Name extends RouteName>(
  source: QuerySource,
  name: Name,
  input: RouteInput<Name>,
): UseQueryOptions<RouteOutput<Name>> {
  const { api, scope } = source;
  return {
    queryKey: createQueryKey(source, name, input),
    persister: scope ? queryPersister.persisterFn : undefined,
    queryFn: () =>
      sendRequest(api, name, input).catch((error: unknown) => {
        // A championship that was deleted or made private must not stay readable offline.
        if (scope && name === "getChampionship" && isNotFound(error)) void removeScope(scope);
        throw error;
      }),
  };
}

type ApiQueryOptions = Pick<QuerySource, "scope"> & {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
};

/** For the user's own lists, which have no event stream and are polled instead. */
export const ACCOUNT_QUERY_OPTIONS: ApiQueryOptions = {
  scope: ACCOUNT_SCOPE,
  refetchInterval: 30_000,
};

export function useApiQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  { scope, ...options }: ApiQueryOptions = {},
): UseQueryResult<RouteOutput<Name>> {
  const { api } = useServices();
  const ownerId = useOwnerId();
  return useQuery({ ...createQueryOptions({ api, ownerId, scope }, name, input), ...options });
}

function subscribeToQueries(listener: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));
}

/** When the oldest data in `scope` that is on screen was fetched, or null if there is none. */
export function useOldestDataTime(scope: string): number | null {
  return useSyncExternalStore(subscribeToQueries, () => {
    const queries = queryClient.getQueryCache().findAll({
      type: "active",
      predicate: ({ queryKey, state }) => queryKey[1] === scope && state.dataUpdatedAt > 0,
    });
    return queries.length > 0
      ? Math.min(...queries.map((query) => query.state.dataUpdatedAt))
      : null;
  });
}

/** Refetches what is on screen and marks the rest as stale, within `scope` if one is given. */
export function refreshQueries(scope?: string): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => scope === undefined || queryKey[1] === scope,
  });
}
