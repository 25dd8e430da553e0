import type { ReactElement } from "react";
import { CreditsScreen } from "@/profile";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function CreditsPage(): ReactElement {
  return <CreditsScreen />;
}
