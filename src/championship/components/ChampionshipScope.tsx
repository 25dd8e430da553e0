import type { ChampionshipView } from "@copaviva/core/contract";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { isNotFound, useApiQuery } from "@/api";
import { SignInGate, useIsSignedIn } from "@/auth";
import { EmptyMessage, QueryView, Screen, ScreenDefaultsContext } from "@/components/ui";
import { useI18n } from "@/i18n";
import { ChampionshipContext, useChampionship } from "../context";
import { getChampionshipHref } from "../routes";
import { useLiveUpdates, useOfflinePrefetch } from "../synchronization";

type Props = { children: ReactNode };

function Synchronizer({ championship }: { championship: ChampionshipView }): null {
  useLiveUpdates(championship);
  useOfflinePrefetch(championship);
  return null;
}

/** Loads the championship named in the route, keeps it current, and provides it to its screen. */
export function ChampionshipScope({ children }: Props): ReactElement {
  const { t } = useI18n();
  const isSignedIn = useIsSignedIn();
  const { championshipId } = useLocalSearchParams<{ championshipId: string }>();
  // Revalidated often, because the owner's plan can change without a new version.
  const query = useApiQuery(
    "getChampionship",
    { championshipId },
    { scope: championshipId, staleTime: 5000 },
  );
  const championship = query.data;

  if (!championship || isNotFound(query.error)) {
    return (
      <Screen title={t("championship.title")}>
        <QueryView
          query={query}
          notFoundAction={
            !isSignedIn && { label: t("auth.signIn"), onPress: () => router.push("/sign-in") }
          }
        >
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <ChampionshipContext value={championship}>
      <ScreenDefaultsContext
        value={{ subtitle: championship.name, backHref: getChampionshipHref(championshipId) }}
      >
        <Synchronizer championship={championship} />
        {children}
      </ScreenDefaultsContext>
    </ChampionshipContext>
  );
}

function StaffGate({ children }: Props): ReactNode {
  const { t } = useI18n();
  if (useChampionship().viewer.canReadAdmin) return children;
  return (
    <Screen title={t("admin.title")}>
      <EmptyMessage
        icon="lock-closed-outline"
        title={t("common.notAvailable")}
        message={t("admin.staffOnly")}
      />
    </Screen>
  );
}

export function AdminScope({ children }: Props): ReactElement {
  return (
    <SignInGate>
      <ChampionshipScope>
        <StaffGate>{children}</StaffGate>
      </ChampionshipScope>
    </SignInGate>
  );
}
