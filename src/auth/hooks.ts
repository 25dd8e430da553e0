import { MINUTE_MS } from "@copaviva/core/lib";
import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { getSession, updateSessionUser, useApiMutation, useApiQuery, useCurrentUser } from "@/api";
import { useI18n } from "@/i18n";

/** Sign-in is complete only once the user has a display name. */
export function useIsSignedIn(): boolean {
  return Boolean(useCurrentUser()?.displayName);
}

let deferredAction: (() => void) | null = null;

function deferUntilSignedIn(action: () => void): void {
  deferredAction = action;
  router.push("/sign-in");
}

/** Called as the sign-in page closes. A visitor who backed out of it drops the action. */
export function settleDeferredAction(): void {
  if (getSession()?.user.displayName) deferredAction?.();
  deferredAction = null;
}

/** Returns a function that runs an action, after sign-in if the user is a visitor. */
export function useSignedInAction(): (action: () => void) => void {
  const isSignedIn = useIsSignedIn();
  return (action) => (isSignedIn ? action() : deferUntilSignedIn(action));
}

/** Keeps the stored user current, and tells the server which language to use for mail and push. */
export function useAccountSync(): void {
  const { language } = useI18n();
  const { data: user } = useApiQuery("getMe", {}, { staleTime: MINUTE_MS });
  const updateMe = useApiMutation("updateMe");
  const isLoaded = user !== undefined;
  const saveLanguage = useEffectEvent(() => {
    if (user?.language !== language) updateMe.submit({ language });
  });

  useEffect(() => {
    if (user) updateSessionUser(user);
  }, [user]);
  useEffect(() => {
    if (isLoaded) saveLanguage();
  }, [isLoaded, language]);
}
