import { useState, type ReactElement, type ReactNode } from "react";
import {
  FlatList,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type RefreshControlProps,
} from "react-native";
import { refreshQueries } from "@/api";
import { usePalette } from "@/theme";

export const bodyStyles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingTop: 16, paddingBottom: 32 },
  sections: { gap: 24 },
});

function useRefreshControl(): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);
  function handleRefresh(): void {
    setIsRefreshing(true);
    void refreshQueries().then(() => setIsRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={usePalette().action}
    />
  );
}

/** A screen's scrolling sections, with pull to refresh. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={[bodyStyles.content, bodyStyles.sections]}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl()}
    >
      {children}
    </ScrollView>
  );
}

function RowGap(): ReactElement {
  return <View className="h-3" />;
}

type ListProps<Item> = Omit<FlatListProps<Item>, "ListHeaderComponent" | "ListFooterComponent"> & {
  header?: ReactNode;
  footer?: ReactNode;
  hasGaps?: boolean;
};

/** ScrollBody for lists of any length. It starts with about a screenful of cards or rows. */
export function ListBody<Item>({
  header,
  footer,
  hasGaps = true,
  ...listProps
}: ListProps<Item>): ReactElement {
  return (
    <FlatList
      initialNumToRender={hasGaps ? 6 : 10}
      removeClippedSubviews={false}
      windowSize={5}
      contentContainerStyle={bodyStyles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={useRefreshControl()}
      ItemSeparatorComponent={hasGaps ? RowGap : undefined}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListFooterComponent={footer ? <View className="gap-6 pt-4">{footer}</View> : null}
      {...listProps}
    />
  );
}
