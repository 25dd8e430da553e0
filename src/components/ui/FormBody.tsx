import { createContext, use, type ReactElement, type ReactNode } from "react";
import { KeyboardAwareScrollView } from "@/lib/keyboard";
import { Surface } from "@/theme";
import { bodyStyles } from "./ScrollBody";

/** Room for the hint, error or button under the focused field. */
const FIELD_CLEARANCE = 72;

/** The height of the screen's footer, which rides on top of the keyboard. */
export const FooterHeightContext = createContext(0);

/** ScrollBody for forms: it keeps the focused field above the keyboard. */
export function FormBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={use(FooterHeightContext) + FIELD_CLEARANCE}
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
