import type { ReactElement } from "react";
import { AdminScope } from "@/championship";
import { SettingsScreen } from "@/wizard";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function SettingsPage(): ReactElement {
  return (
    <AdminScope>
      <SettingsScreen />
    </AdminScope>
  );
}
