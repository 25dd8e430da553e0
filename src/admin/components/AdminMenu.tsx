import { nameField } from "@copaviva/core/contract";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useApiAction, useApiMutation } from "@/api";
import {
  createLogoMenuItems,
  getAdminHref,
  useChampionship,
  useChampionshipNavigation,
} from "@/championship";
import {
  Badge,
  ListRow,
  requestConfirmation,
  RowGroup,
  Section,
  Sheet,
  TextPrompt,
} from "@/components/ui";
import { useI18n } from "@/i18n";

function NextSeasonRow(): ReactElement {
  const { t } = useI18n();
  const { id: championshipId, name } = useChampionship();
  const [isOpen, setIsOpen] = useState(false);
  const copy = useApiMutation("copyChampionship", {
    onSuccess({ id }) {
      setIsOpen(false);
      router.push(getAdminHref(id));
    },
  });
  const suggestedName = name.replace(/\b20\d\d\b/g, (year) => String(Number(year) + 1));
  return (
    <>
      <ListRow
        needsConnection
        icon="copy-outline"
        title={t("admin.nextSeason")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t("admin.nextSeason")} onClose={() => setIsOpen(false)}>
        <TextPrompt
          label={t("wizard.name")}
          hint={t("admin.nextSeasonHint")}
          schema={nameField}
          initialValue={suggestedName}
          submitLabel={t("admin.createDraft")}
          mutation={copy}
          onSubmit={(newName) => copy.submit({ championshipId, name: newName })}
        />
      </Sheet>
    </>
  );
}

function DeletionRow(): ReactElement {
  const { t } = useI18n();
  const { id: championshipId, name } = useChampionship();
  const deletion = useApiAction("deleteChampionship", () => router.dismissTo("/"));
  const confirmDeletion = (): void =>
    requestConfirmation({
      title: t("admin.delete"),
      message: t("admin.deleteMessage", { name }),
      confirmLabel: t("common.deleteForever"),
      onConfirm: () => deletion.submit({ championshipId }),
    });
  return (
    <ListRow
      isDestructive
      needsConnection
      icon="trash-outline"
      title={t("admin.delete")}
      onPress={confirmDeletion}
    />
  );
}

function LogoRows(): ReactElement[] {
  const { id: championshipId, logoUrl } = useChampionship();
  const setLogo = useApiAction("setChampionshipLogo");
  const removeLogo = useApiAction("removeChampionshipLogo");
  return createLogoMenuItems(
    logoUrl,
    (file) => setLogo.submit({ championshipId, file }),
    () => removeLogo.submit({ championshipId }),
  )
    .filter((item) => item !== false)
    .map((item) => <ListRow key={item.title} {...item} />);
}

export function AdminMenu({ pendingRequestCount }: { pendingRequestCount: number }): ReactElement {
  const { t } = useI18n();
  const { id, teams, format, hasFixtures, hasStarted, isPro, viewer } = useChampionship();
  const { openAdmin } = useChampionshipNavigation();
  const proBadge = isPro ? undefined : <Badge tint="action" label="Pro" />;
  const requestBadge =
    pendingRequestCount > 0 ? (
      <Badge tint="action" label={t("admin.pendingCount", { count: pendingRequestCount })} />
    ) : undefined;
  return (
    <>
      <Section title={t("admin.competition")}>
        <RowGroup>
          <ListRow
            icon="shirt-outline"
            title={t("admin.teams")}
            subtitle={t("common.teamCount", { count: teams.length })}
            trailing={requestBadge}
            onPress={() => openAdmin("teams")}
          />
          {!hasStarted && (
            <ListRow
              icon="qr-code-outline"
              title={t("admin.invite")}
              onPress={() => openAdmin("invite")}
            />
          )}
          {viewer.canManage && !hasStarted && (
            <ListRow icon="shuffle" title={t("admin.draw")} onPress={() => openAdmin("draw")} />
          )}
          {viewer.canManage && hasFixtures && (
            <ListRow
              icon="calendar-outline"
              title={t("admin.dates")}
              onPress={() => openAdmin("schedule")}
            />
          )}
          {hasFixtures && format !== "knockout" && (
            <ListRow
              icon="swap-vertical"
              title={t("admin.adjustments")}
              onPress={() => openAdmin("adjustments")}
            />
          )}
        </RowGroup>
      </Section>
      <Section title={t("championship.title")}>
        <RowGroup>
          <ListRow
            icon="options-outline"
            title={t("admin.settings")}
            onPress={() => openAdmin("settings")}
          />
          {viewer.canManage && <LogoRows />}
          <ListRow
            icon="people-outline"
            title={t("admin.moderators")}
            trailing={proBadge}
            onPress={() => openAdmin("moderators")}
          />
          <ListRow
            icon="ribbon-outline"
            title={t("admin.sponsors")}
            trailing={proBadge}
            onPress={() => openAdmin("sponsors")}
          />
          <ListRow
            icon="download-outline"
            title={t("sharing.title")}
            onPress={() => router.push(`/championship/${id}/export`)}
          />
          {viewer.canManage && <NextSeasonRow />}
          {viewer.roles.includes("owner") && <DeletionRow />}
        </RowGroup>
      </Section>
    </>
  );
}
