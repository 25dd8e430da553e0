import type { ReactElement, ReactNode } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { Surface } from "@/theme";
import { bodyStyles } from "./ScrollBody";

/** Room for the footer that rides on top of the keyboard. */
const KEYBOARD_CLEARANCE = 130;

/** ScrollBody for forms: it keeps the focused field above the keyboard. */
export function FormBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[bodyStyles.content, bodyStyles.sections]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

export function FormCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Surface tone="light" className="gap-5 rounded-3xl bg-card p-4">
      {children}
    </Surface>
  );
}
