import type { ReactElement } from "react";
import { useI18n } from "@/i18n";
import { SearchField } from "./SearchList";

export function TimeZoneField({
  value,
  onChange,
}: {
  value: string;
  onChange: (timeZone: string) => void;
}): ReactElement {
  const { t } = useI18n();
  return (
    <SearchField
      label={t("city.timeZone")}
      hint={t("city.timeZoneHint")}
      searchLabel={t("city.searchTimeZone")}
      value={value}
      selectItems={(list) => list.timeZones}
      onSelect={({ name }) => onChange(name)}
    />
  );
}
