import type { ReactElement } from "react";
import { AdminScope } from "@/championship";
import { TeamImportScreen } from "@/importing";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function TeamImportPage(): ReactElement {
  return (
    <AdminScope>
      <TeamImportScreen />
    </AdminScope>
  );
}
