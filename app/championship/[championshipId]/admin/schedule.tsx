import type { ReactElement } from "react";
import { AdminScope } from "@/championship";
import { SchedulingScreen } from "@/scheduling";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function SchedulingPage(): ReactElement {
  return (
    <AdminScope>
      <SchedulingScreen />
    </AdminScope>
  );
}
