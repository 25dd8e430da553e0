import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery } from "@tanstack/react-query";
import { readStoredValue, writeStoredValue } from "@/lib/storage";
import { getDraftKey } from "./draftStorage";
import { queryClient } from "./queryClient";
import { useOwnerId } from "./session";

export type Draft<Value> = {
  /** Undefined while loading, and null when nothing is stored. */
  value: Value | null | undefined;
  save: (value: Value) => void;
  discard: () => void;
};

/** Unsent input of the current user. It survives restarts and is never evicted. */
export function useDraft<Value>(name: string): Draft<Value> {
  const key = getDraftKey(useOwnerId(), name);
  const { data, isError } = useQuery({
    queryKey: [key],
    queryFn: () => readStoredValue<Value>(key),
    staleTime: "static",
    networkMode: "always",
  });
  return {
    value: isError ? null : data,
    save(value) {
      queryClient.setQueryData([key], value);
      void writeStoredValue(key, value);
    },
    discard() {
      queryClient.setQueryData([key], null);
      void AsyncStorage.removeItem(key);
    },
  };
}
