import type { ReactElement } from "react";
import { ChampionshipScope } from "@/championship";
import { ExportScreen } from "@/sharing";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function ExportPage(): ReactElement {
  return (
    <ChampionshipScope>
      <ExportScreen />
    </ChampionshipScope>
  );
}
