import { Fragment, type ComponentType, type ReactNode } from "react";
import { Platform, ScrollView, View } from "react-native";
import type {
  KeyboardAvoidingViewProps,
  KeyboardAwareScrollViewProps,
  KeyboardStickyViewProps,
} from "react-native-keyboard-controller";

type KeyboardComponents = {
  KeyboardProvider: ComponentType<{ children: ReactNode }>;
  KeyboardAvoidingView: ComponentType<KeyboardAvoidingViewProps>;
  KeyboardAwareScrollView: ComponentType<KeyboardAwareScrollViewProps>;
  KeyboardStickyView: ComponentType<KeyboardStickyViewProps>;
};

// A browser keeps the focused field above its keyboard by itself. The library does nothing there,
// yet importing it would add Reanimated, about 150 kB gzipped, to the first load.
export const {
  KeyboardProvider,
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
}: KeyboardComponents =
  Platform.OS === "web"
    ? {
        KeyboardProvider: Fragment,
        KeyboardAvoidingView: View,
        KeyboardAwareScrollView: ScrollView,
        KeyboardStickyView: View,
      }
    : // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import cannot be conditional
      require("react-native-keyboard-controller");
