import type { ReactElement } from "react";
import { TeamsScreen } from "@/admin";
import { AdminScope } from "@/championship";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function TeamsPage(): ReactElement {
  return (
    <AdminScope>
      <TeamsScreen />
    </AdminScope>
  );
}
