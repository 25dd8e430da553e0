import type { ReactElement } from "react";
import { InviteCodeScreen } from "@/registration";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function InviteCodePage(): ReactElement {
  return <InviteCodeScreen />;
}
