import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ChampionshipScope } from "@/championship";
import { PlayerScreen } from "@/player";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function PlayerPage(): ReactElement {
  const { playerId } = useLocalSearchParams<{ playerId: string }>();
  return (
    <ChampionshipScope>
      <PlayerScreen playerId={playerId} />
    </ChampionshipScope>
  );
}
