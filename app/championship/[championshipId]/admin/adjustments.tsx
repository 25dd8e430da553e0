import type { ReactElement } from "react";
import { AdjustmentsScreen } from "@/admin";
import { AdminScope } from "@/championship";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function AdjustmentsPage(): ReactElement {
  return (
    <AdminScope>
      <AdjustmentsScreen />
    </AdminScope>
  );
}
