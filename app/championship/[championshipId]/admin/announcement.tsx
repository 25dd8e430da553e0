import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AnnouncementScreen } from "@/board";
import { AdminScope } from "@/championship";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function AnnouncementPage(): ReactElement {
  const { announcementId } = useLocalSearchParams<{ announcementId?: string }>();
  return (
    <AdminScope>
      <AnnouncementScreen announcementId={announcementId} />
    </AdminScope>
  );
}
