import { LIMITS, MODALITY_RULES } from "@copaviva/core/model";
import { lazy, Suspense, type ReactElement } from "react";
import { View } from "react-native";
import { Spinner, Stepper, ToggleRow } from "@/components/ui";
import { useI18n } from "@/i18n";
import { useSetting } from "../settingsForm";

// Loaded on first use: it alone needs the gesture library.
const TieBreakerList = lazy(async () => ({
  default: (await import("./TieBreakerList")).TieBreakerList,
}));

function TableFields(): ReactElement {
  const { t } = useI18n();
  return (
    <>
      <View className="gap-2">
        <Stepper label={t("wizard.pointsWin")} max={LIMITS.points} {...useSetting("pointsWin")} />
        <Stepper label={t("wizard.pointsDraw")} max={LIMITS.points} {...useSetting("pointsDraw")} />
        <Stepper label={t("wizard.pointsLoss")} max={LIMITS.points} {...useSetting("pointsLoss")} />
      </View>
      <Suspense fallback={<Spinner />}>
        <TieBreakerList />
      </Suspense>
    </>
  );
}

export function PointsFields(): ReactElement {
  const { t } = useI18n();
  const { hasCards } = MODALITY_RULES[useSetting("modality").value];
  const suspensionsEnabled = useSetting("suspensionsEnabled");
  const yellowCardLimit = useSetting("yellowCardLimit");
  const hasTable = useSetting("format").value !== "knockout";
  return (
    <>
      {hasTable && <TableFields />}
      <Stepper
        label={t("wizard.walkoverScore")}
        max={LIMITS.score}
        {...useSetting("walkoverScore")}
      />
      {hasCards && (
        <ToggleRow
          label={t("wizard.suspensions")}
          hint={t("wizard.suspensionsHint")}
          {...suspensionsEnabled}
        />
      )}
      {hasCards && suspensionsEnabled.value && (
        <Stepper label={t("wizard.yellowCardLimit")} min={2} max={10} {...yellowCardLimit} />
      )}
    </>
  );
}
