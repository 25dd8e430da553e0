import Toast from "react-native-toast-message";
import { announceMessage } from "./announcements";

export type ToastOptions = { isError?: boolean; action?: { label: string; onPress: () => void } };

export function showToast(message: string, options: ToastOptions = {}): void {
  announceMessage(message);
  const visibilityTime = options.isError || options.action ? 7000 : 2500;
  // Deferred, so that a sheet closed in the same step has handed toasts back to the app's host.
  setTimeout(() => Toast.show({ type: "app", text1: message, props: options, visibilityTime }), 50);
}
