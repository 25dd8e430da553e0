import { useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useI18n } from "@/i18n";
import { IconButton } from "./IconButton";
import { ListRow, type ListRowProps } from "./ListRow";
import { Sheet } from "./Sheet";

export type MenuItem = Pick<
  ListRowProps,
  "title" | "subtitle" | "icon" | "isDestructive" | "needsConnection"
> & { onPress: () => void };

type Props = { title: string; items: (MenuItem | false)[]; variant?: "translucent" | "plain" };

/** A "more" button that opens a sheet of actions. The chosen one runs after the sheet has closed. */
export function ActionMenu({ title, items, variant = "plain" }: Props): ReactElement | null {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const chosenItem = useRef<MenuItem | null>(null);
  const availableItems = items.filter((item) => item !== false);
  if (availableItems.length === 0) return null;

  function closeMenu(item: MenuItem | null): void {
    chosenItem.current = item;
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        variant={variant}
        icon="ellipsis-horizontal"
        label={t("common.optionsFor", { name: title })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={title}
        onClose={() => closeMenu(null)}
        onClosed={() => chosenItem.current?.onPress()}
      >
        <View>
          {availableItems.map((item) => (
            <ListRow key={item.title} {...item} trailing={false} onPress={() => closeMenu(item)} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
