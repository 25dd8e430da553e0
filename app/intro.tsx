import type { ReactElement } from "react";
import { IntroScreen } from "@/intro";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function IntroPage(): ReactElement {
  return <IntroScreen />;
}
