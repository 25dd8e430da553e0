import type { EventType } from "@copaviva/core/model";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useChampionship } from "@/championship";
import { Icon } from "@/components/ui";

export function EventIcon({ type }: { type: EventType }): ReactElement {
  const { modality } = useChampionship();
  if (type === "own_goal") return <Icon name="arrow-undo" size={18} color="muted" />;
  if (type === "goal")
    return <Icon name={modality === "basketball" ? "basketball" : "football"} size={18} />;
  return (
    <View
      className={clsx(
        "mx-[3px] h-[17px] w-3 rounded-sm",
        type === "red" ? "bg-danger-500" : "bg-accent-400",
      )}
    />
  );
}
