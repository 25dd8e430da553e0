import { codeField } from "@copaviva/core/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";
import { FormBody, FormCard, Screen, TextPrompt } from "@/components/ui";
import { useI18n } from "@/i18n";

/** Also takes a pasted invite link, or the whole message that it came in. */
const inviteSchema = z
  .string()
  .transform((text) => /\/invite\/([\w-]+)/i.exec(text)?.[1] ?? text)
  .pipe(codeField.min(1));

export function InviteCodeScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen title={t("registration.typeCode")}>
      <FormBody>
        <FormCard>
          <TextPrompt
            label={t("admin.inviteCode")}
            hint={t("registration.codeHint")}
            autoCapitalize="characters"
            autoCorrect={false}
            schema={inviteSchema}
            submitLabel={t("common.continue")}
            onSubmit={(inviteCode) =>
              router.replace({ pathname: "/invite/[inviteCode]", params: { inviteCode } })
            }
          />
        </FormCard>
      </FormBody>
    </Screen>
  );
}
