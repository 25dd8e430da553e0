import { formatTieBreaker } from "@copaviva/core/messages";
import { MODALITY_RULES, TIE_BREAKERS, type TieBreaker } from "@copaviva/core/model";
import { useState, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Gesture, GestureHandlerRootView } from "react-native-gesture-handler";
import ReorderableList, { reorderItems, useReorderableDrag } from "react-native-reorderable-list";
import { AppText, Chip, Field, Icon, IconButton } from "@/components/ui";
import { useI18n } from "@/i18n";
import { useSetting } from "../settingsForm";

const HANDLE_WIDTH = 44;

function isConfigurable(tieBreaker: TieBreaker): boolean {
  return tieBreaker !== "points" && tieBreaker !== "draw_lot";
}

type RowProps = { name: string; index: number; onMoveUp: () => void; onRemove: () => void };

/** The arrow reorders without dragging, for screen readers and keyboards. */
function TieBreakerRow({ name, index, onMoveUp, onRemove }: RowProps): ReactElement {
  const { t } = useI18n();
  const startDrag = useReorderableDrag();
  return (
    <View testID="tie-breaker" className="mb-1.5 flex-row items-center rounded-2xl bg-field">
      <Pressable
        testID="drag-handle"
        accessible={false}
        tabIndex={-1}
        onPressIn={startDrag}
        className="h-12 w-11 touch-none items-center justify-center"
      >
        <Icon name="reorder-three" size={24} color="muted" />
      </Pressable>
      <AppText variant="strong" className="flex-1">
        {index + 1}. {name}
      </AppText>
      <IconButton
        icon="arrow-up"
        color="muted"
        label={t("common.moveUp", { name })}
        disabled={index === 0}
        onPress={onMoveUp}
      />
      <IconButton
        icon="close"
        color="muted"
        label={t("common.removeItem", { name })}
        onPress={onRemove}
      />
    </View>
  );
}

export function TieBreakerList(): ReactElement {
  const { t, language } = useI18n();
  const modality = useSetting("modality").value;
  const { value, onChange } = useSetting("tieBreakers");
  // On a handle it starts before the page's scroll does. From the rest of a row the page scrolls.
  const [panGesture] = useState(() =>
    Gesture.Pan().minDistance(1).hitSlop({ left: 0, width: HANDLE_WIDTH }),
  );
  const chosen = value.filter(isConfigurable);
  const available = TIE_BREAKERS.filter(
    (option) =>
      isConfigurable(option) &&
      !chosen.includes(option) &&
      (option !== "fewest_cards" || MODALITY_RULES[modality].hasCards),
  );
  const getName = (tieBreaker: TieBreaker): string =>
    formatTieBreaker(tieBreaker, modality, language);
  const setChosen = (tieBreakers: TieBreaker[]): void =>
    onChange(["points", ...tieBreakers, "draw_lot"]);

  return (
    <Field label={t("wizard.tieBreakers")} hint={t("wizard.tieBreakersHint")}>
      <GestureHandlerRootView style={{ flexGrow: 0 }}>
        <ReorderableList
          data={chosen}
          scrollEnabled={false}
          panGesture={panGesture}
          keyExtractor={(item) => item}
          onReorder={({ from, to }) => setChosen(reorderItems(chosen, from, to))}
          renderItem={({ item, index }) => (
            <TieBreakerRow
              name={getName(item)}
              index={index}
              onMoveUp={() => setChosen(reorderItems(chosen, index, index - 1))}
              onRemove={() => setChosen(chosen.filter((other) => other !== item))}
            />
          )}
        />
      </GestureHandlerRootView>
      <View className="flex-row flex-wrap gap-2">
        {available.map((option) => (
          <Chip
            key={option}
            icon="add"
            label={getName(option)}
            accessibilityLabel={t("common.addItem", { name: getName(option) })}
            onPress={() => setChosen([...chosen, option])}
          />
        ))}
      </View>
    </Field>
  );
}
