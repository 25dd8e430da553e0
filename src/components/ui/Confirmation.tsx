import type { ReactElement } from "react";
import { create } from "zustand";
import { useI18n } from "@/i18n";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

type Confirmation = { title: string; message: string; confirmLabel: string; onConfirm: () => void };

const useConfirmation = create<{ pending: Confirmation | null; accepted: Confirmation | null }>(
  () => ({ pending: null, accepted: null }),
);

/** Asks before a destructive action. Not to be called while a Sheet is open. */
export function requestConfirmation(confirmation: Confirmation): void {
  useConfirmation.setState({ pending: confirmation, accepted: null });
}

export function ConfirmationHost(): ReactElement {
  const { t } = useI18n();
  const pending = useConfirmation((state) => state.pending);
  const closeSheet = (accepted: Confirmation | null): void =>
    useConfirmation.setState({ pending: null, accepted });
  return (
    <Sheet
      isOpen={pending !== null}
      title={pending?.title ?? ""}
      onClose={() => closeSheet(null)}
      onClosed={() => useConfirmation.getState().accepted?.onConfirm()}
    >
      <AppText>{pending?.message}</AppText>
      <Button
        variant="danger"
        label={pending?.confirmLabel ?? ""}
        onPress={() => closeSheet(pending)}
      />
      <Button variant="secondary" label={t("common.cancel")} onPress={() => closeSheet(null)} />
    </Sheet>
  );
}
