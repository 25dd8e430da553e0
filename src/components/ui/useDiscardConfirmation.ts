import { usePreventRemove } from "@react-navigation/native";
import { useNavigation, type Href } from "expo-router";
import { useRef } from "react";
import { useI18n } from "@/i18n";
import { goBack } from "@/lib/navigation";
import { requestConfirmation } from "./Confirmation";

/** Asks before a screen with unsaved input is left. Returns a function that leaves without asking. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): (fallback: Href) => void {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const onConfirm = (): void => navigation.dispatch(data.action);
    if (isSaved.current) onConfirm();
    else
      requestConfirmation({
        title: t("common.discardTitle"),
        message: t("common.discardMessage"),
        confirmLabel: t("common.discard"),
        onConfirm,
      });
  });
  return (fallback) => {
    isSaved.current = true;
    goBack(fallback);
  };
}
