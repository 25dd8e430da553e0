import { emailField } from "@copaviva/core/contract";
import { router, useNavigation } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useApiMutation, useCurrentUser, useHasSessionExpired } from "@/api";
import {
  AppText,
  FormBody,
  FormCard,
  IconButton,
  OfflineBanner,
  ScreenBackground,
  TextPrompt,
  Wordmark,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { useIsSignedIn } from "../hooks";
import { CodeForm } from "./CodeForm";
import { ProfileForm } from "./ProfileForm";

function SignInStep({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <ScreenBackground>
      <View className="flex-row items-center gap-3 px-5 py-2">
        {navigation.canGoBack() && (
          <IconButton
            variant="translucent"
            icon="chevron-back"
            label={t("common.back")}
            onPress={router.back}
          />
        )}
        <Wordmark />
      </View>
      <OfflineBanner />
      <FormBody>
        <View className="gap-2 pt-6">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="muted">{message}</AppText>
        </View>
        <FormCard>{children}</FormCard>
      </FormBody>
    </ScreenBackground>
  );
}

export function SignInScreen({ reason }: { reason?: string }): ReactElement {
  const { t } = useI18n();
  const user = useCurrentUser();
  const hasSessionExpired = useHasSessionExpired();
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);
  const requestCode = useApiMutation("requestCode", { onSuccess: () => setIsCodeSent(true) });

  function handleEmail(address: string): void {
    setEmail(address);
    requestCode.submit({ email: address });
  }

  if (user)
    return (
      <SignInStep title={t("auth.profileTitle")} message={t("auth.profileMessage")}>
        <ProfileForm user={user} submitLabel={t("common.continue")} />
      </SignInStep>
    );
  if (isCodeSent)
    return (
      <SignInStep title={t("auth.codeTitle")} message={t("auth.codeMessage", { email })}>
        <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
      </SignInStep>
    );
  return (
    <SignInStep
      title={t("auth.signIn")}
      message={hasSessionExpired ? t("auth.expired") : (reason ?? t("auth.emailMessage"))}
    >
      <TextPrompt
        label={t("auth.email")}
        hint={t("auth.emailHint")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        schema={emailField}
        initialValue={email}
        submitLabel={t("auth.sendCode")}
        mutation={requestCode}
        onSubmit={handleEmail}
      />
    </SignInStep>
  );
}

/** Shows sign-in in place of its children, so a link opened while signed out is never lost. */
export function SignInGate({
  reason,
  children,
}: {
  reason?: string;
  children: ReactNode;
}): ReactNode {
  return useIsSignedIn() ? children : <SignInScreen reason={reason} />;
}
