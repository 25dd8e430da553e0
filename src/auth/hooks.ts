import { MINUTE_MS } from "@copaviva/core/lib";
import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { updateSessionUser, useApiMutation, useApiQuery, useCurrentUser } from "@/api";
import { useI18n } from "@/i18n";

/** Sign-in is complete only once the user has a display name. */
export function useIsSignedIn(): boolean {
  return Boolean(useCurrentUser()?.displayName);
}

/** Returns a function that runs an action, or opens sign-in for a visitor. */
export function useSignedInAction(): (action: () => void) => void {
  const isSignedIn = useIsSignedIn();
  return (action) => (isSignedIn ? action() : router.push("/sign-in"));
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
