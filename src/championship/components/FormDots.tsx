import { TERMS } from "@copaviva/core/messages";
import type { MatchResult } from "@copaviva/core/model";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui";
import { useI18n } from "@/i18n";

const RESULT_STYLES = {
  win: { className: "bg-brand-400", letter: TERMS.wonShort },
  draw: { className: "bg-night-500", letter: TERMS.drawnShort },
  loss: { className: "border border-night-500", letter: TERMS.lostShort },
};

/** Recent results, oldest first. */
export function FormDots({ form }: { form: MatchResult[] }): ReactElement {
  const { language } = useI18n();
  return (
    <View className="flex-row gap-0.5">
      {form.map((result, index) => (
        <View
          key={index}
          className={clsx(
            "h-5 w-5 items-center justify-center rounded-md",
            RESULT_STYLES[result].className,
          )}
        >
          <AppText variant="tag" allowFontScaling={false}>
            {RESULT_STYLES[result].letter[language]}
          </AppText>
        </View>
      ))}
    </View>
  );
}
