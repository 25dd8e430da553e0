import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { OrganizerScreen } from "@/following";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function OrganizerPage(): ReactElement {
  const { organizerId } = useLocalSearchParams<{ organizerId: string }>();
  return <OrganizerScreen organizerId={organizerId} />;
}
