import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ArtworkScreen } from "@/artwork";
import { ChampionshipScope, type ArtworkParams } from "@/championship";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function ArtworkPage(): ReactElement {
  const params = useLocalSearchParams<ArtworkParams>();
  return (
    <ChampionshipScope>
      <ArtworkScreen {...params} />
    </ChampionshipScope>
  );
}
