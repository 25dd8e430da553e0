import type { ReactElement } from "react";
import { View } from "react-native";
import { useApiAction } from "@/api";
import { useChampionship } from "@/championship";
import {
  AppText,
  Button,
  FormCard,
  Notice,
  requestConfirmation,
  Screen,
  ScrollBody,
  ShareLinkPanel,
} from "@/components/ui";
import { useI18n } from "@/i18n";

export function InviteAdminScreen(): ReactElement {
  const { t } = useI18n();
  const { id: championshipId, name, inviteCode = "", status, viewer } = useChampionship();
  const publication = useApiAction("publishChampionship");
  const replacement = useApiAction("replaceInviteCode");
  const code = inviteCode.replace(/^(.{4})/, "$1-");
  const confirmReplacement = (): void =>
    requestConfirmation({
      title: t("admin.replaceInvite"),
      message: t("admin.replaceInviteMessage"),
      confirmLabel: t("admin.replace"),
      onConfirm: () => replacement.submit({ championshipId }),
    });
  return (
    <Screen title={t("admin.invite")}>
      <ScrollBody>
        {status === "draft" && (
          <Notice message={t("admin.inviteNeedsPublishing")}>
            {viewer.canManage && (
              <Button
                isCompact
                needsConnection
                label={t("admin.publish")}
                isLoading={publication.isPending}
                onPress={() => publication.submit({ championshipId })}
              />
            )}
          </Notice>
        )}
        <FormCard>
          <View className="items-center">
            <AppText variant="label" color="muted">
              {t("admin.inviteCode")}
            </AppText>
            <AppText
              selectable
              testID="invite-code"
              variant="title"
              color="action"
              className="tracking-[3px]"
            >
              {code}
            </AppText>
          </View>
          <ShareLinkPanel
            path={`/invite/${inviteCode}`}
            message={t("admin.inviteMessage", { name, code })}
          />
        </FormCard>
        {viewer.canManage && (
          <Button
            needsConnection
            variant="secondary"
            icon="refresh"
            label={t("admin.replaceInvite")}
            isLoading={replacement.isPending}
            onPress={confirmReplacement}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
