import type { ReactElement } from "react";
import { DiscoverScreen } from "@/discovery";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function DiscoverPage(): ReactElement {
  return <DiscoverScreen />;
}
