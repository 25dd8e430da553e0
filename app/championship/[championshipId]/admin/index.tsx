import type { ReactElement } from "react";
import { AdminScreen } from "@/admin";
import { AdminScope } from "@/championship";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function AdminPage(): ReactElement {
  return (
    <AdminScope>
      <AdminScreen />
    </AdminScope>
  );
}
