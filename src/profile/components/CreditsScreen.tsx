import Constants from "expo-constants";
import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { ListRow, RowGroup, Screen, ScrollBody } from "@/components/ui";
import { useI18n } from "@/i18n";

const CREDITS = [
  { name: "GeoNames", use: "cityData", licence: "CC BY 4.0", url: "https://www.geonames.org/" },
  {
    name: "Open Sans",
    use: "typeface",
    licence: "SIL OFL 1.1",
    url: "https://github.com/googlefonts/opensans",
  },
  {
    name: "Pacifico",
    use: "typeface",
    licence: "SIL OFL 1.1",
    url: "https://github.com/googlefonts/Pacifico",
  },
  { name: "Ionicons", use: "icons", licence: "MIT", url: "https://ionic.io/ionicons" },
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen
      title={t("profile.credits")}
      subtitle={`Copaviva ${Constants.expoConfig?.version ?? ""}`}
    >
      <ScrollBody>
        <RowGroup>
          {CREDITS.map(({ name, use, licence, url }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={`${t(`profile.${use}`)} · ${licence}`}
              onPress={() => void openURL(url)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
