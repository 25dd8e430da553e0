import { useState, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { AppText, Field, Icon, ListRow, QueryView, Sheet, TextField } from "@/components/ui";
import { useI18n } from "@/i18n";
import { searchByName, useCityList, type CityList, type Searchable } from "../cities";

type SearchListProps<Item> = {
  searchLabel: string;
  selectItems: (list: CityList) => Item[];
  onSelect: (item: Item) => void;
};

function formatName(name: string): string {
  return name.replace(/_/g, " ");
}

export function SearchList<Item extends Searchable>({
  searchLabel,
  selectItems,
  onSelect,
}: SearchListProps<Item>): ReactElement {
  const { t } = useI18n();
  const [query, setQuery] = useState("");
  return (
    <View className="min-h-[480px]">
      <TextField label={searchLabel} value={query} onChangeText={setQuery} autoCorrect={false} />
      <QueryView query={useCityList()}>
        {(list) => {
          const items = searchByName(selectItems(list), query);
          if (items.length === 0)
            return (
              <AppText color="muted" className="py-6 text-center">
                {t("city.noResults")}
              </AppText>
            );
          return items.map((item) => (
            <ListRow
              key={item.name}
              icon="location-outline"
              title={formatName(item.name)}
              onPress={() => onSelect(item)}
            />
          ));
        }}
      </QueryView>
    </View>
  );
}

export type SearchFieldProps = {
  label: string;
  value: string | null | undefined;
  hint?: string;
  error?: string;
};

/** A form field whose value is chosen from a SearchList in a sheet. */
export function SearchField<Item extends Searchable>({
  label,
  value,
  hint,
  error,
  onSelect,
  ...listProps
}: SearchFieldProps & SearchListProps<Item>): ReactElement {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ? formatName(value) : t("common.choose");
  function handleSelect(item: Item): void {
    setIsOpen(false);
    onSelect(item);
  }
  return (
    <Field label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        className="min-h-[52px] flex-row items-center gap-2 rounded-2xl bg-field px-4 active:opacity-70"
      >
        <AppText variant="button" color={value ? "ink" : "muted"} className="flex-1">
          {valueText}
        </AppText>
        <Icon name="chevron-down" color="muted" />
      </Pressable>
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <SearchList {...listProps} onSelect={handleSelect} />
      </Sheet>
    </Field>
  );
}
