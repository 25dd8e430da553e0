import type { ReactElement } from "react";
import { InviteAdminScreen } from "@/admin";
import { AdminScope } from "@/championship";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function InviteAdminPage(): ReactElement {
  return (
    <AdminScope>
      <InviteAdminScreen />
    </AdminScope>
  );
}
