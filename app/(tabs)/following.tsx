import type { ReactElement } from "react";
import { FollowingScreen } from "@/following";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function FollowingPage(): ReactElement {
  return <FollowingScreen />;
}
