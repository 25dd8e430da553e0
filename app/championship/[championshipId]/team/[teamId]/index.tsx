import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ChampionshipScope } from "@/championship";
import { TeamScreen } from "@/team";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function TeamPage(): ReactElement {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return (
    <ChampionshipScope>
      <TeamScreen teamId={teamId} />
    </ChampionshipScope>
  );
}
