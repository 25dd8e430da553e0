import type { ReactElement } from "react";
import {
  ACCOUNT_QUERY_OPTIONS,
  endSession,
  sendRequest,
  useApiAction,
  useApiQuery,
  useServices,
} from "@/api";
import { ListRow, requestConfirmation, RowGroup, Section } from "@/components/ui";
import { useI18n } from "@/i18n";

export function AccountSection(): ReactElement {
  const { t } = useI18n();
  const { api } = useServices();
  const championships =
    useApiQuery("listMyChampionships", {}, ACCOUNT_QUERY_OPTIONS).data?.items ?? [];
  const deleteMe = useApiAction("deleteMe", () => endSession("signed_out"));

  function signOut(): void {
    // The device is wiped at once, even if the server cannot be told.
    sendRequest(api, "signOut", {}).catch(() => {});
    void endSession("signed_out");
  }

  function confirmDeletion(): void {
    const ownedNames = championships
      .filter(({ viewer }) => viewer.roles.includes("owner"))
      .map(({ name }) => name);
    const ownedWarning =
      ownedNames.length > 0
        ? `\n\n${t("profile.deleteOwned", { names: ownedNames.join(", ") })}`
        : "";
    requestConfirmation({
      title: t("profile.deleteAccount"),
      message: t("profile.deleteMessage") + ownedWarning,
      confirmLabel: t("common.deleteForever"),
      onConfirm: () => deleteMe.submit({}),
    });
  }

  return (
    <Section title={t("profile.account")}>
      <RowGroup>
        <ListRow
          icon="log-out-outline"
          title={t("profile.signOut")}
          onPress={() =>
            requestConfirmation({
              title: t("profile.signOut"),
              message: t("profile.signOutMessage"),
              confirmLabel: t("profile.signOut"),
              onConfirm: signOut,
            })
          }
        />
        <ListRow
          isDestructive
          needsConnection
          icon="trash-outline"
          title={t("profile.deleteAccount")}
          onPress={confirmDeletion}
        />
      </RowGroup>
    </Section>
  );
}
