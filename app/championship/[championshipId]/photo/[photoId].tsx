import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ChampionshipScope } from "@/championship";
import { PhotoScreen } from "@/gallery";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function PhotoPage(): ReactElement {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return (
    <ChampionshipScope>
      <PhotoScreen photoId={photoId} />
    </ChampionshipScope>
  );
}
