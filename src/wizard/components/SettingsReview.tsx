import { normalizeFormat } from "@copaviva/core/fixtures";
import { formatTieBreaker, MODALITY_NAMES } from "@copaviva/core/messages";
import type { ReactElement } from "react";
import { View } from "react-native";
import { FormCard, ListRow, Notice } from "@/components/ui";
import { useI18n } from "@/i18n";
import { describeFormat } from "../describeFormat";
import { useSettingsValues, type SettingsStep } from "../settingsForm";

export function SettingsReview({ onEdit }: { onEdit: (step: SettingsStep) => void }): ReactElement {
  const { t, language } = useI18n();
  const settings = useSettingsValues();
  const {
    name,
    modality,
    city,
    pointsWin,
    pointsDraw,
    pointsLoss,
    tieBreakers,
    registration,
    formFields,
  } = settings;
  return (
    <FormCard>
      <View>
        <ListRow
          icon="trophy-outline"
          title={name}
          subtitle={`${MODALITY_NAMES[modality][language]} · ${city}`}
          onPress={() => onEdit("basics")}
        />
        <ListRow
          icon="git-network-outline"
          title={describeFormat(normalizeFormat(settings), t, language)}
          onPress={() => onEdit("format")}
        />
        {settings.format !== "knockout" && (
          <ListRow
            icon="podium-outline"
            title={t("table.pointsRule", { pointsWin, pointsDraw, pointsLoss })}
            subtitle={tieBreakers
              .map((item) => formatTieBreaker(item, modality, language))
              .join(" › ")}
            onPress={() => onEdit("points")}
          />
        )}
        <ListRow
          icon="people-outline"
          title={t(`wizard.${registration}Mode`)}
          subtitle={t("wizard.questionCount", { count: formFields.length })}
          onPress={() => onEdit("registration")}
        />
      </View>
      <Notice message={t("wizard.reviewHint")} />
    </FormCard>
  );
}
