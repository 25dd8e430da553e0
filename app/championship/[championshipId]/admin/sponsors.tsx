import type { ReactElement } from "react";
import { SponsorsScreen } from "@/admin";
import { AdminScope } from "@/championship";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function SponsorsPage(): ReactElement {
  return (
    <AdminScope>
      <SponsorsScreen />
    </AdminScope>
  );
}
