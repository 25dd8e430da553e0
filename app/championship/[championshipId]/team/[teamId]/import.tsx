import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SignInGate } from "@/auth";
import { ChampionshipScope } from "@/championship";
import { RosterImportScreen } from "@/importing";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function RosterImportPage(): ReactElement {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return (
    <SignInGate>
      <ChampionshipScope>
        <RosterImportScreen teamId={teamId} />
      </ChampionshipScope>
    </SignInGate>
  );
}
