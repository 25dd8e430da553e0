import type { ReactElement } from "react";
import { SignInGate } from "@/auth";
import { InboxScreen } from "@/notifications";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function InboxPage(): ReactElement {
  return (
    <SignInGate>
      <InboxScreen />
    </SignInGate>
  );
}
