import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { InviteScreen } from "@/registration";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function InvitePage(): ReactElement {
  const { inviteCode } = useLocalSearchParams<{ inviteCode: string }>();
  return <InviteScreen inviteCode={inviteCode} />;
}
