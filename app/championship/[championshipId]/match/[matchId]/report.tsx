import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SignInGate } from "@/auth";
import { ChampionshipScope } from "@/championship";
import { ReportScreen } from "@/report";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function ReportPage(): ReactElement {
  const { matchId, mode } = useLocalSearchParams<{ matchId: string; mode?: string }>();
  return (
    <SignInGate>
      <ChampionshipScope>
        <ReportScreen matchId={matchId} mode={mode} />
      </ChampionshipScope>
    </SignInGate>
  );
}
