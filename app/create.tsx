import type { ReactElement } from "react";
import { SignInGate } from "@/auth";
import { WizardScreen } from "@/wizard";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function WizardPage(): ReactElement {
  return (
    <SignInGate>
      <WizardScreen />
    </SignInGate>
  );
}
