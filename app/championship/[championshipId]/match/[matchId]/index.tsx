import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ChampionshipScope } from "@/championship";
import { MatchScreen } from "@/match";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function MatchPage(): ReactElement {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return (
    <ChampionshipScope>
      <MatchScreen matchId={matchId} />
    </ChampionshipScope>
  );
}
