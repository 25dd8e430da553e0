import type { InviteView } from "@copaviva/core/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useApiQuery } from "@/api";
import { SignInScreen, useIsSignedIn } from "@/auth";
import { getChampionshipHref, useChampionship } from "@/championship";
import { Button, EmptyMessage, FormBody, QueryView, Screen } from "@/components/ui";
import { useI18n } from "@/i18n";
import { goBack } from "@/lib/navigation";
import { RegistrationForm } from "./RegistrationForm";
import { RequestStatus } from "./RequestStatus";

const STATUS_POLL_INTERVAL_MS = 15_000;

function Registration({
  invite,
  inviteCode,
}: {
  invite: InviteView;
  inviteCode?: string;
}): ReactElement {
  const { t } = useI18n();
  const { team } = invite;

  function renderNextStep(): ReactElement {
    if (team?.status === "approved")
      return (
        <Button
          label={t("championship.open")}
          onPress={() => router.replace(getChampionshipHref(invite.id))}
        />
      );
    if (team?.status === "pending")
      return <Button label={t("common.done")} onPress={() => goBack()} />;
    if (!invite.isAcceptingTeams)
      return (
        <EmptyMessage
          icon="lock-closed-outline"
          title={t("registration.closedTitle")}
          message={t("registration.closedMessage")}
        />
      );
    return <RegistrationForm championship={invite} inviteCode={inviteCode} />;
  }

  return (
    <FormBody>
      {team && <RequestStatus team={team} />}
      {renderNextStep()}
    </FormBody>
  );
}

export function OpenRegistrationScreen(): ReactElement {
  const { t } = useI18n();
  const { id, name, formFields, viewer } = useChampionship();
  return (
    <Screen title={t("registration.register")}>
      <Registration
        invite={{ id, name, formFields, team: viewer.team, isAcceptingTeams: viewer.canRegister }}
      />
    </Screen>
  );
}

export function InviteScreen({ inviteCode }: { inviteCode: string }): ReactElement {
  const { t } = useI18n();
  const isSignedIn = useIsSignedIn();
  const query = useApiQuery(
    "getInvite",
    { inviteCode },
    { refetchInterval: STATUS_POLL_INTERVAL_MS },
  );
  // The invite is checked first, so that nobody signs in for a link that no longer works.
  if (query.data && !isSignedIn)
    return (
      <SignInScreen reason={t("registration.signInReason", { championship: query.data.name })} />
    );
  return (
    <Screen title={t("registration.register")} subtitle={query.data?.name}>
      <QueryView
        query={query}
        notFoundAction={{
          label: t("registration.typeCode"),
          onPress: () => router.replace("/invite"),
        }}
      >
        {(invite) => <Registration invite={invite} inviteCode={inviteCode} />}
      </QueryView>
    </Screen>
  );
}
