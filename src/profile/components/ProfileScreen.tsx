import { LANGUAGES, type Language } from "@copaviva/core/model";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { updateSessionUser, useApiAction, useCurrentUser } from "@/api";
import { ProfileForm } from "@/auth";
import {
  AppText,
  Button,
  Card,
  ChipGroup,
  Crest,
  Field,
  IconButton,
  ScrollBody,
  Section,
  Sheet,
  TabScreen,
  ToggleRow,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { updatePreferences, usePreferences } from "@/lib/preferences";
import { InboxButton } from "@/notifications";
import { AccountSection } from "./AccountSection";
import { PlanSection } from "./PlanSection";

const LANGUAGE_NAMES: Record<Language, string> = { en: "English", "pt-BR": "Português" };

export function ProfileScreen(): ReactElement | null {
  const { t } = useI18n();
  const user = useCurrentUser();
  const chosenLanguage = usePreferences((preferences) => preferences.language);
  const updateMe = useApiAction("updateMe", updateSessionUser);
  const [isEditing, setIsEditing] = useState(false);
  if (!user) return null;

  return (
    <TabScreen title={t("profile.title")} action={<InboxButton />}>
      <ScrollBody>
        <Card className="flex-row items-center">
          <Crest subject={{ name: user.displayName }} size={56} />
          <View className="flex-1">
            <AppText variant="header">{user.displayName}</AppText>
            <AppText variant="caption" color="muted">
              {user.email}
            </AppText>
            {user.city !== null && (
              <AppText variant="caption" color="muted">
                {user.city}
              </AppText>
            )}
          </View>
          <IconButton
            variant="filled"
            icon="pencil"
            label={t("profile.edit")}
            onPress={() => setIsEditing(true)}
          />
        </Card>
        <PlanSection user={user} />
        <Section title={t("profile.preferences")}>
          <Card>
            <Field label={t("profile.language")}>
              <ChipGroup
                label={t("profile.language")}
                options={[null, ...LANGUAGES]}
                value={chosenLanguage}
                getLabel={(language) =>
                  language ? LANGUAGE_NAMES[language] : t("profile.deviceLanguage")
                }
                onChange={(language) => updatePreferences({ language })}
              />
            </Field>
            <ToggleRow
              label={t("profile.emailReminders")}
              hint={t("profile.emailRemindersHint")}
              value={user.emailReminders}
              onChange={(emailReminders) => updateMe.submit({ emailReminders })}
            />
          </Card>
        </Section>
        <AccountSection />
        <Button
          isCompact
          variant="ghost"
          label={t("profile.credits")}
          onPress={() => router.push("/credits")}
        />
      </ScrollBody>
      <Sheet isOpen={isEditing} title={t("profile.edit")} onClose={() => setIsEditing(false)}>
        <ProfileForm
          user={user}
          submitLabel={t("common.save")}
          onSaved={() => setIsEditing(false)}
        />
      </Sheet>
    </TabScreen>
  );
}
