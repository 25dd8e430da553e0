import type { UserView } from "@copaviva/core/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import { Platform } from "react-native";
import { create } from "zustand";
import { removeDrafts } from "./draftStorage";
import { clearOfflineCache, setCacheOwner, VISITOR } from "./offlineCache";
import { queryClient } from "./queryClient";

type Session = { token: string; user: UserView };

const STORAGE_KEY = "session";

// Browsers have no keychain, so there the session lives in the origin's own storage.
const sessionStorage =
  Platform.OS === "web"
    ? AsyncStorage
    : { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };

const useSessionStore = create<{ session: Session | null; hasExpired: boolean }>(() => ({
  session: null,
  hasExpired: false,
}));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function useCurrentUser(): UserView | null {
  return useSessionStore(({ session }) => session?.user ?? null);
}

/** The id under which this user's cache and drafts are stored. */
export function useOwnerId(): string {
  return useSessionStore(({ session }) => session?.user.id ?? VISITOR);
}

export function useHasSessionExpired(): boolean {
  return useSessionStore(({ hasExpired }) => hasExpired);
}

function activateSession(session: Session | null, hasExpired: boolean = false): void {
  setCacheOwner(session?.user.id ?? VISITOR);
  queryClient.removeQueries();
  useSessionStore.setState({ session, hasExpired });
}

export async function restoreSession(): Promise<void> {
  const text = await sessionStorage.getItem(STORAGE_KEY);
  activateSession(text === null ? null : (JSON.parse(text) as Session));
}

export async function startSession(session: Session): Promise<void> {
  await Promise.all([
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(session)),
    clearOfflineCache(),
    removeDrafts({ exceptOwnerId: session.user.id }),
  ]);
  activateSession(session);
}

export function updateSessionUser(user: UserView): void {
  const current = getSession();
  if (current?.user.id !== user.id) return;
  const session = { ...current, user };
  useSessionStore.setState({ session });
  void sessionStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

/** An expired session keeps its drafts, in case the same user signs in again. */
export async function endSession(reason: "signed_out" | "expired"): Promise<void> {
  activateSession(null, reason === "expired");
  await Promise.all([sessionStorage.removeItem(STORAGE_KEY), clearOfflineCache()]);
  if (reason === "signed_out") await removeDrafts({ exceptOwnerId: null });
}
