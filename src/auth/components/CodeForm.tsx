import { SIGN_IN_CODE_LENGTH } from "@copaviva/core/accounts";
import { createRange } from "@copaviva/core/lib";
import { clsx } from "clsx";
import { useEffect, useState, type ReactElement } from "react";
import { TextInput, View } from "react-native";
import { startSession, useApiMutation } from "@/api";
import { AppText, Button, MutationError, SubmitButton } from "@/components/ui";
import { useI18n } from "@/i18n";

const RESEND_DELAY_SECONDS = 30;

/** One transparent input lies over the boxes, so that pasting and autofill work as usual. */
function CodeBoxes({
  code,
  onChange,
}: {
  code: string;
  onChange: (code: string) => void;
}): ReactElement {
  const { t } = useI18n();
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {createRange(SIGN_IN_CODE_LENGTH).map((index) => (
          <View
            key={index}
            className={clsx(
              "h-14 flex-1 items-center justify-center rounded-button border-2 bg-field",
              index === code.length ? "border-action" : "border-transparent",
            )}
          >
            <AppText variant="figure">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t("auth.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH))}
        // Not text-transparent: Android reads the colour value 0 as unset and draws black.
        className="absolute inset-0 text-[16px] text-white/0 outline-none"
      />
    </View>
  );
}

export function CodeForm({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactElement {
  const { t } = useI18n();
  const [code, setCode] = useState("");
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const requestCode = useApiMutation("requestCode", {
    onSuccess: () => setRemainingSeconds(RESEND_DELAY_SECONDS),
  });
  const verifyCode = useApiMutation("verifyCode", {
    onSuccess: startSession,
    onError: () => setCode(""),
  });

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds((seconds) => Math.max(0, seconds - 1)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  function handleCode(nextCode: string): void {
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verifyCode.submit({ email, code: nextCode });
  }

  return (
    <>
      <CodeBoxes code={code} onChange={handleCode} />
      <SubmitButton
        mutation={verifyCode}
        label={t("auth.signIn")}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => verifyCode.submit({ email, code })}
      />
      <MutationError mutation={requestCode} />
      <View>
        <Button
          isCompact
          variant="ghost"
          disabled={remainingSeconds > 0}
          isLoading={requestCode.isPending}
          onPress={() => requestCode.submit({ email })}
          label={
            remainingSeconds > 0
              ? t("auth.resendIn", { seconds: remainingSeconds })
              : t("auth.resend")
          }
        />
        <Button isCompact variant="ghost" label={t("auth.changeEmail")} onPress={onChangeEmail} />
      </View>
    </>
  );
}
