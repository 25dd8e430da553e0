import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AdminScope } from "@/championship";
import { WithdrawalScreen } from "@/team";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function WithdrawalPage(): ReactElement {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return (
    <AdminScope>
      <WithdrawalScreen teamId={teamId} />
    </AdminScope>
  );
}
