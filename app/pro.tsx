import type { ReactElement } from "react";
import { SignInGate } from "@/auth";
import { PaywallScreen } from "@/billing";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function PaywallPage(): ReactElement {
  return (
    <SignInGate>
      <PaywallScreen />
    </SignInGate>
  );
}
