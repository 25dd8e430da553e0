import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { getErrorMessage, isNotFound } from "@/api";
import { useI18n } from "@/i18n";
import { usePalette } from "@/theme";
import type { ButtonProps } from "./Button";
import { EmptyMessage } from "./EmptyMessage";

export function Spinner(): ReactElement {
  const { t } = useI18n();
  return (
    <View className="items-center py-16">
      <ActivityIndicator
        aria-label={t("common.loading")}
        size="large"
        color={usePalette().action}
      />
    </View>
  );
}

type Props<Data> = {
  query: UseQueryResult<Data>;
  notFoundAction?: ButtonProps | false;
  children: (data: Data) => ReactNode;
};

/** Loaded data stays on screen when a refresh fails. Only a 404 withdraws it. */
export function QueryView<Data>({ query, notFoundAction, children }: Props<Data>): ReactNode {
  const { t } = useI18n();
  const { data, error } = query;
  if (isNotFound(error))
    return (
      <EmptyMessage
        icon="lock-closed-outline"
        title={t("common.notAvailable")}
        message={getErrorMessage(error)}
        action={notFoundAction}
      />
    );
  if (data !== undefined) return children(data);
  if (!error) return <Spinner />;
  return (
    <EmptyMessage
      icon="cloud-offline-outline"
      title={t("common.loadFailed")}
      message={getErrorMessage(error)}
      action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
    />
  );
}
