import { LIMITS } from "@copaviva/core/model";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useCurrentUser, useServices } from "@/api";
import {
  AppText,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
  TrophyMark,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { PurchasePanel } from "./PurchasePanel";

function PurchaseArea(): ReactElement {
  const { t } = useI18n();
  const { billing } = useServices();
  if (useCurrentUser()?.plan === "pro")
    return <Notice tint="positive" message={t("billing.active")} />;
  return billing ? (
    <PurchasePanel billing={billing} />
  ) : (
    <Notice message={t("billing.unavailable")} />
  );
}

export function PaywallScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen title={t("billing.title")}>
      <ScrollBody>
        <View className="flex-row items-center gap-4">
          <TrophyMark size={56} />
          <AppText variant="title" className="flex-1">
            {t("billing.headline")}
          </AppText>
        </View>
        <RowGroup>
          <ListRow icon="image-outline" title={t("billing.artworkBenefit")} />
          <ListRow
            icon="people-outline"
            title={t("billing.moderatorsBenefit", { limit: LIMITS.moderators })}
          />
          <ListRow
            icon="ribbon-outline"
            title={t("billing.sponsorsBenefit", { limit: LIMITS.sponsors })}
          />
          <ListRow icon="shield-checkmark-outline" title={t("billing.badgeBenefit")} />
        </RowGroup>
        <PurchaseArea />
      </ScrollBody>
    </Screen>
  );
}
