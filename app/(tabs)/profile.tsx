import type { ReactElement } from "react";
import { ProfileScreen } from "@/profile";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function ProfilePage(): ReactElement {
  return <ProfileScreen />;
}
