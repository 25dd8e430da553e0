import type { ReactElement } from "react";
import { ModeratorsScreen } from "@/admin";
import { AdminScope } from "@/championship";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function ModeratorsPage(): ReactElement {
  return (
    <AdminScope>
      <ModeratorsScreen />
    </AdminScope>
  );
}
