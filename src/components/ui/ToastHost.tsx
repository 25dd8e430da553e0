import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import type { ToastOptions } from "@/lib/toast";
import { Surface } from "@/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";

function renderToast({
  text1: message,
  isVisible,
  hide,
  props: { isError, action },
}: ToastConfigParams<ToastOptions>): ReactElement | null {
  if (!isVisible) return null;
  function handleAction(): void {
    hide();
    action?.onPress();
  }
  return (
    <View className="w-full max-w-column px-5" style={{ pointerEvents: action ? "auto" : "none" }}>
      <Surface
        tone="light"
        role="alert"
        aria-live="polite"
        className="min-h-14 flex-row items-center gap-3 rounded-2xl border border-line bg-card px-4 py-2"
      >
        <Icon
          name={isError ? "alert-circle" : "checkmark-circle"}
          size={22}
          color={isError ? "negative" : "positive"}
        />
        <AppText variant="strong" className="flex-1">
          {message}
        </AppText>
        {action && <Button isCompact variant="ghost" label={action.label} onPress={handleAction} />}
      </Surface>
    </View>
  );
}

/** Toasts appear below the header, so that they never cover the back button. */
const HEADER_HEIGHT = 64;

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={{ app: renderToast }}
      type="app"
      topOffset={useSafeAreaInsets().top + HEADER_HEIGHT}
    />
  );
}
