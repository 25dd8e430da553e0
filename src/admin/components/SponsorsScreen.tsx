import { nameField, webAddressField, type SponsorView } from "@copaviva/core/contract";
import { LIMITS } from "@copaviva/core/model";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useApiAction, useApiMutation } from "@/api";
import { PlanNotice } from "@/billing";
import { createLogoMenuItems, useChampionship } from "@/championship";
import {
  ActionMenu,
  Button,
  Crest,
  EmptyMessage,
  FormTextField,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  Sheet,
  SubmitButton,
} from "@/components/ui";
import { LOCALIZED_ISSUES, useI18n } from "@/i18n";

const schema = z.object({
  name: nameField,
  url: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(webAddressField.nullable()),
});

function SponsorForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useI18n();
  const { id: championshipId } = useChampionship();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema, LOCALIZED_ISSUES),
    defaultValues: { name: "", url: "" },
  });
  const addition = useApiMutation("addSponsor", { onSuccess: onSaved });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("admin.sponsorName")}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="url"
        label={t("admin.sponsorUrl")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SubmitButton
        mutation={addition}
        label={t("common.save")}
        onPress={handleSubmit((sponsor) => addition.submit({ championshipId, ...sponsor }))}
      />
    </>
  );
}

function SponsorMenu({
  sponsor: { id: sponsorId, name, logoUrl },
}: {
  sponsor: SponsorView;
}): ReactElement {
  const { t } = useI18n();
  const setLogo = useApiAction("setSponsorLogo");
  const removal = useApiAction("removeSponsor");
  return (
    <ActionMenu
      title={name}
      items={[
        ...createLogoMenuItems(logoUrl, (file) => setLogo.submit({ sponsorId, file })),
        {
          icon: "trash-outline",
          title: t("common.remove"),
          isDestructive: true,
          needsConnection: true,
          onPress: () => removal.submit({ sponsorId }),
        },
      ]}
    />
  );
}

export function SponsorsScreen(): ReactElement {
  const { t } = useI18n();
  const { sponsors, isPro, viewer } = useChampionship();
  const [isAdding, setIsAdding] = useState(false);
  const addLabel = t("admin.addSponsor", { current: sponsors.length, limit: LIMITS.sponsors });
  return (
    <Screen title={t("admin.sponsors")}>
      <ScrollBody>
        {sponsors.length === 0 ? (
          <EmptyMessage
            icon="ribbon-outline"
            title={t("admin.noSponsors")}
            message={t("admin.sponsorsMessage")}
          />
        ) : (
          <RowGroup>
            {sponsors.map((sponsor) => (
              <ListRow
                key={sponsor.id}
                title={sponsor.name}
                subtitle={sponsor.logoUrl ? sponsor.url : t("admin.sponsorLogoHint")}
                leading={<Crest subject={sponsor} size={44} />}
                accessory={viewer.canManage && <SponsorMenu sponsor={sponsor} />}
              />
            ))}
          </RowGroup>
        )}
        {isPro ? (
          <Button
            needsConnection
            icon="add"
            label={addLabel}
            disabled={sponsors.length >= LIMITS.sponsors}
            onPress={() => setIsAdding(true)}
          />
        ) : (
          <PlanNotice
            isOwner={viewer.roles.includes("owner")}
            message={t("admin.sponsorsLocked")}
          />
        )}
      </ScrollBody>
      <Sheet isOpen={isAdding} title={addLabel} onClose={() => setIsAdding(false)}>
        <SponsorForm onSaved={() => setIsAdding(false)} />
      </Sheet>
    </Screen>
  );
}
