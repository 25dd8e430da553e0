import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryClient } from "@tanstack/react-query";
import { CACHE_PREFIX, offlineCache } from "./offlineCache";

export const queryPersister = experimental_createQueryPersister({
  storage: offlineCache,
  prefix: CACHE_PREFIX,
  maxAge: Infinity,
  refetchOnRestore: "always",
});

export const queryClient = new QueryClient({
  defaultOptions: {
    // "offlineFirst" lets the persister restore a query while there is no connection.
    queries: {
      networkMode: "offlineFirst",
      retry: false,
      staleTime: 30_000,
      refetchOnReconnect: "always",
    },
    // A write is never queued: the user must see whether it was received.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});
