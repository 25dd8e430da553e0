import { clsx } from "clsx";
import { useEffect, useRef, type ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { AppText } from "./AppText";

type Props<Tab> = {
  tabs: readonly Tab[];
  activeTab: Tab;
  getLabel: (tab: Tab) => string;
  onChange: (tab: Tab) => void;
};

export function TabStrip<Tab extends string>({
  tabs,
  activeTab,
  getLabel,
  onChange,
}: Props<Tab>): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const isInSecondHalf = tabs.indexOf(activeTab) >= tabs.length / 2;
  useEffect(() => {
    if (isInSecondHalf) scrollView.current?.scrollToEnd();
    else scrollView.current?.scrollTo({ x: 0 });
  }, [isInSecondHalf]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0 border-b border-line"
      contentContainerClassName="grow"
    >
      <View role="tablist" className="grow flex-row px-3">
        {tabs.map((tab) => (
          <Pressable
            key={tab}
            role="tab"
            aria-selected={tab === activeTab}
            onPress={() => onChange(tab)}
            className={clsx(
              "min-h-11 min-w-11 grow items-center justify-center border-b-2 px-1.5 active:opacity-60",
              tab === activeTab ? "border-action" : "border-transparent",
            )}
          >
            <AppText variant="strong" color={tab === activeTab ? "action" : "muted"}>
              {getLabel(tab)}
            </AppText>
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}
