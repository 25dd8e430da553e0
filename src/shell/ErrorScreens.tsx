import { router, type ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { EmptyMessage, Screen } from "@/components/ui";
import { useI18n } from "@/i18n";

export function CrashScreen({ retry }: Pick<ErrorBoundaryProps, "retry">): ReactElement {
  const { t } = useI18n();
  return (
    <Screen title="Copaviva">
      <EmptyMessage
        icon="bandage-outline"
        title={t("common.crashTitle")}
        message={t("common.crashMessage")}
        action={{ label: t("common.retry"), onPress: () => void retry() }}
      />
    </Screen>
  );
}

export function UnknownPageScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen title="Copaviva">
      <EmptyMessage
        icon="flag-outline"
        title={t("common.unknownPageTitle")}
        message={t("common.unknownPageMessage")}
        action={{ label: t("common.goHome"), onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
