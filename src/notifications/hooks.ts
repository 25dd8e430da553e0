import type { NotificationView, RouteOutput } from "@copaviva/core/contract";
import { useInfiniteQuery, type UseQueryResult } from "@tanstack/react-query";
import { router, type Href } from "expo-router";
import { useEffect } from "react";
import {
  ACCOUNT_QUERY_OPTIONS,
  ACCOUNT_SCOPE,
  createQueryKey,
  refreshQueries,
  sendRequest,
  useApiQuery,
  useOwnerId,
  useServices,
} from "@/api";
import { i18n } from "@/i18n";
import { showToast } from "@/lib/toast";

export function openNotification({ path }: { path: string }): void {
  router.push(path as Href);
}

/** Feeds the unread badge, and is the part of the inbox that is kept offline. */
export function useFirstInboxPage(): UseQueryResult<RouteOutput<"listNotifications">> {
  return useApiQuery("listNotifications", {}, ACCOUNT_QUERY_OPTIONS);
}

export function useInboxPages(firstPage: RouteOutput<"listNotifications">): {
  items: NotificationView[];
  isLoadingMore: boolean;
  loadMore: () => void;
} {
  const { api } = useServices();
  const { data, isFetchingNextPage, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: createQueryKey({ ownerId: useOwnerId() }, "listNotifications", {
      after: firstPage.nextCursor,
    }),
    queryFn: ({ pageParam }) => sendRequest(api, "listNotifications", { cursor: pageParam }),
    enabled: firstPage.nextCursor !== null,
    initialPageParam: firstPage.nextCursor,
    getNextPageParam: (page) => page.nextCursor,
  });
  return {
    items: [firstPage, ...(data?.pages ?? [])].flatMap((page) => page.items),
    isLoadingMore: isFetchingNextPage,
    loadMore() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

export function usePushRegistration(): void {
  const { api, pushGateway } = useServices();
  const userId = useOwnerId();
  useEffect(() => {
    if (!pushGateway) return undefined;
    pushGateway
      .register(userId)
      .then((registration) => registration && sendRequest(api, "savePushToken", registration))
      // The inbox works without push, and the next launch registers again.
      .catch(() => {});
    const removeHandler = pushGateway.onNotification((notification) => {
      void refreshQueries(ACCOUNT_SCOPE);
      if (notification.wasOpened) openNotification(notification);
      else
        showToast(notification.body, {
          action: { label: i18n.t("common.open"), onPress: () => openNotification(notification) },
        });
    });
    return () => {
      removeHandler();
      void pushGateway.unregister();
    };
  }, [api, pushGateway, userId]);
}
