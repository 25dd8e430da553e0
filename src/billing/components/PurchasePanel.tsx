import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import type { Billing, Offer } from "@/api";
import {
  AppText,
  Button,
  FormCard,
  Notice,
  OptionCards,
  QueryView,
  SubmitButton,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { goBack } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import { usePurchaseFlow } from "../hooks";

export function PurchasePanel({ billing }: { billing: Billing }): ReactElement {
  const { t } = useI18n();
  const offersQuery = useQuery({ queryKey: ["offers"], queryFn: () => billing.getOffers() });
  const [period, setPeriod] = useState<Offer["period"]>("annual");
  const flow = usePurchaseFlow(() => {
    showToast(t("billing.welcome"));
    goBack();
  });
  const findOffer = (offerPeriod: Offer["period"]): Offer | undefined =>
    offersQuery.data?.find((offer) => offer.period === offerPeriod);
  const selectedOffer = findOffer(period);

  return (
    <FormCard>
      <QueryView query={offersQuery}>
        {(offers) => (
          <OptionCards
            label={t("billing.title")}
            options={offers.map((offer) => offer.period)}
            value={period}
            onChange={setPeriod}
            getTitle={(option) => t(`billing.${option}`)}
            getDescription={(option) =>
              t(`billing.${option}Price`, { price: findOffer(option)?.price })
            }
          />
        )}
      </QueryView>
      {flow.hasStoreFailed && <Notice tint="negative" message={t("billing.failed")} />}
      {selectedOffer && (
        <SubmitButton
          mutation={flow.redemption}
          isLoading={flow.isPending}
          label={t("billing.subscribe")}
          onPress={() => flow.start(() => billing.purchase(selectedOffer.id))}
        />
      )}
      <Button
        isCompact
        needsConnection
        variant="ghost"
        disabled={flow.isPending}
        label={t("billing.restore")}
        onPress={() =>
          flow.start(
            () => billing.restore(),
            () => showToast(t("billing.nothingToRestore"), { isError: true }),
          )
        }
      />
      <AppText variant="caption" color="muted" className="text-center">
        {t("billing.terms")}
      </AppText>
    </FormCard>
  );
}
