import type { FollowTarget } from "@copaviva/core/model";
import type { ReactElement } from "react";
import { ACCOUNT_SCOPE, useApiAction, useApiQuery } from "@/api";
import { useIsSignedIn, useSignedInAction } from "@/auth";
import { Button } from "@/components/ui";
import { useI18n } from "@/i18n";

export function FollowButton({
  targetType,
  targetId,
}: {
  targetType: FollowTarget;
  targetId: string;
}): ReactElement {
  const { t } = useI18n();
  const runSignedIn = useSignedInAction();
  const follows = useApiQuery(
    "listFollows",
    {},
    { scope: ACCOUNT_SCOPE, enabled: useIsSignedIn() },
  ).data;
  const addFollow = useApiAction("addFollow");
  const removeFollow = useApiAction("removeFollow");
  const isFollowing = follows?.[`${targetType}s`].some((target) => target.id === targetId);
  if (isFollowing)
    return (
      <Button
        isCompact
        needsConnection
        variant="secondary"
        icon="star"
        label={t("following.following")}
        isLoading={removeFollow.isPending}
        onPress={() => removeFollow.submit({ targetId })}
      />
    );
  return (
    <Button
      isCompact
      needsConnection
      icon="star-outline"
      label={t("following.follow")}
      isLoading={addFollow.isPending}
      onPress={() => runSignedIn(() => addFollow.submit({ targetType, targetId }))}
    />
  );
}
