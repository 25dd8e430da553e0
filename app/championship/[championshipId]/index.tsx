import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ChampionshipScope } from "@/championship";
import { ChampionshipScreen } from "@/championship-page";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function ChampionshipPage(): ReactElement {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return (
    <ChampionshipScope>
      <ChampionshipScreen tab={tab} />
    </ChampionshipScope>
  );
}
