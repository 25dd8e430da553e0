import type { ReactElement } from "react";
import { useI18n } from "@/i18n";
import type { City } from "../cities";
import { SearchField, SearchList, type SearchFieldProps } from "./SearchList";

type Props = { onSelect: (city: City) => void };

export function CityPicker({ onSelect }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <SearchList
      searchLabel={t("city.search")}
      selectItems={(list) => list.cities}
      onSelect={onSelect}
    />
  );
}

export function CityField(props: Props & SearchFieldProps): ReactElement {
  const { t } = useI18n();
  return (
    <SearchField searchLabel={t("city.search")} selectItems={(list) => list.cities} {...props} />
  );
}
