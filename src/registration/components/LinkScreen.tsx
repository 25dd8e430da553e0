import type { LinkView } from "@copaviva/core/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useApiMutation, useApiQuery } from "@/api";
import { SignInScreen, useIsSignedIn } from "@/auth";
import { getChampionshipHref } from "@/championship";
import { EmptyMessage, QueryView, Screen, ScrollBody, SubmitButton } from "@/components/ui";
import { useI18n } from "@/i18n";
import { showToast } from "@/lib/toast";

/** Redeeming takes a tap, so that merely opening or previewing the link does not use it up. */
function LinkOffer({ link }: { link: LinkView }): ReactElement {
  const { t } = useI18n();
  const canView = link.isPublished || link.kind === "moderator";
  const redemption = useApiMutation("redeemLink", {
    onSuccess() {
      showToast(t("registration.linkAccepted"));
      router.replace(canView ? getChampionshipHref(link.championshipId) : "/");
    },
  });
  return (
    <ScrollBody>
      <EmptyMessage
        icon="mail-open-outline"
        title={t(`registration.${link.kind}Link`, link)}
        message={canView ? undefined : t("registration.linkUnpublished")}
      />
      <SubmitButton
        mutation={redemption}
        label={t("registration.accept")}
        onPress={() => redemption.submit({ linkId: link.id })}
      />
    </ScrollBody>
  );
}

export function LinkScreen({ linkId }: { linkId: string }): ReactElement {
  const { t } = useI18n();
  const isSignedIn = useIsSignedIn();
  const query = useApiQuery("getLink", { linkId });
  if (query.data && !isSignedIn)
    return <SignInScreen reason={t(`registration.${query.data.kind}Link`, query.data)} />;
  return (
    <Screen title={t("registration.invitation")}>
      <QueryView query={query}>{(link) => <LinkOffer link={link} />}</QueryView>
    </Screen>
  );
}
