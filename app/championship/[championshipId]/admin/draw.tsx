import type { ReactElement } from "react";
import { DrawScreen } from "@/admin";
import { AdminScope } from "@/championship";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function DrawPage(): ReactElement {
  return (
    <AdminScope>
      <DrawScreen />
    </AdminScope>
  );
}
