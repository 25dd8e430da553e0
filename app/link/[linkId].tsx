import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LinkScreen } from "@/registration";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function LinkPage(): ReactElement {
  const { linkId } = useLocalSearchParams<{ linkId: string }>();
  return <LinkScreen linkId={linkId} />;
}
