import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "./AppText";

type CardProps = { children: ReactNode; onPress?: () => void; className?: string; testID?: string };

export function Card({ onPress, className, ...viewProps }: CardProps): ReactElement {
  const cardClassName = clsx("gap-3 rounded-card bg-card p-4", className);
  if (!onPress) return <View className={cardClassName} {...viewProps} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(cardClassName, "active:opacity-70")}
      {...viewProps}
    />
  );
}

/** A card for ListRows, which bring their own padding. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return <View className="rounded-card bg-card px-4 py-1">{children}</View>;
}

/** One row's share of a RowGroup, for virtualized lists. */
export function GroupedRow({
  index,
  rowCount,
  children,
}: {
  index: number;
  rowCount: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      className={clsx(
        "bg-card px-4",
        index === 0 && "rounded-t-card pt-1",
        index === rowCount - 1 && "rounded-b-card pb-1",
      )}
    >
      {children}
    </View>
  );
}

export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} variant="label" color="muted" className="shrink">
      {title}
    </AppText>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-3">
      <SectionLabel title={title} />
      {children}
    </View>
  );
}
