import { MODALITY_NAMES } from "@copaviva/core/messages";
import { LIMITS, MODALITIES, type Modality } from "@copaviva/core/model";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useCurrentUser } from "@/api";
import { CityPicker, type City } from "@/city";
import {
  Button,
  ChipGroup,
  FormBody,
  Notice,
  Sheet,
  Spinner,
  TabScreen,
  TextField,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { useDebouncedValue } from "@/lib/useDebouncedValue";
import { InboxButton } from "@/notifications";
import { useDevicePosition } from "../hooks";
import { NameSearchList, NearbyList } from "./ResultLists";

const RADII_KM = [10, 25, 50];
const SEARCH_DELAY_MS = 300;

type Origin = Pick<City, "name" | "lat" | "lng">;

function OriginPicker({
  notice,
  onSelect,
}: {
  notice?: string;
  onSelect: (city: Origin | null) => void;
}): ReactElement {
  const { t } = useI18n();
  const { city = null, lat = null, lng = null } = useCurrentUser() ?? {};
  const locateButton = (
    <Button
      isCompact
      variant="secondary"
      icon="navigate-outline"
      label={t("discovery.useLocation")}
      onPress={() => onSelect(null)}
    />
  );
  return (
    <View className="gap-3">
      {notice && <Notice icon="location" message={notice} />}
      {city !== null && lat !== null && lng !== null && (
        <Button
          isCompact
          variant="secondary"
          icon="home-outline"
          label={t("discovery.useProfileCity", { city })}
          onPress={() => onSelect({ name: city, lat, lng })}
        />
      )}
      {!notice && locateButton}
      <CityPicker onSelect={onSelect} />
      {notice && locateButton}
    </View>
  );
}

export function DiscoverScreen(): ReactElement {
  const { t, language } = useI18n();
  const { position, locateAgain } = useDevicePosition();
  const [city, setCity] = useState<Origin | null>(null);
  const [isPickingOrigin, setIsPickingOrigin] = useState(false);
  const [radiusKm, setRadiusKm] = useState(25);
  const [modality, setModality] = useState<Modality>();
  const [searchText, setSearchText] = useState("");
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const origin = city ?? position;

  function handleOrigin(selectedCity: Origin | null): void {
    setCity(selectedCity);
    setIsPickingOrigin(false);
    if (!selectedCity) locateAgain();
  }

  function renderResults(): ReactElement {
    if (query) return <NameSearchList query={query} modality={modality} />;
    if (origin)
      return (
        <NearbyList lat={origin.lat} lng={origin.lng} radiusKm={radiusKm} modality={modality} />
      );
    if (origin === undefined) return <Spinner />;
    return (
      <FormBody>
        <OriginPicker notice={t("discovery.noLocation")} onSelect={handleOrigin} />
      </FormBody>
    );
  }

  return (
    <TabScreen title={t("discovery.title")} action={<InboxButton />}>
      <View className="gap-2 px-5 pt-4">
        <TextField
          label={t("discovery.search")}
          inputMode="search"
          maxLength={LIMITS.nameLength}
          value={searchText}
          onChangeText={setSearchText}
        />
        {(query !== "" || origin !== null) && (
          <ChipGroup
            isScrollable
            label={t("wizard.modality")}
            options={[undefined, ...MODALITIES]}
            value={modality}
            onChange={setModality}
            getLabel={(option) =>
              option ? MODALITY_NAMES[option][language] : t("discovery.allSports")
            }
          />
        )}
        {!query && origin !== null && (
          <View className="flex-row flex-wrap items-center justify-between">
            <ChipGroup
              label={t("discovery.radius")}
              options={RADII_KM}
              value={radiusKm}
              onChange={setRadiusKm}
              getLabel={(radius) => `${radius} km`}
            />
            <Button
              isCompact
              variant="ghost"
              icon="location"
              label={city?.name.split(",")[0] ?? t("discovery.nearMe")}
              onPress={() => setIsPickingOrigin(true)}
            />
          </View>
        )}
      </View>
      {renderResults()}
      <Sheet
        isOpen={isPickingOrigin}
        title={t("discovery.chooseOrigin")}
        onClose={() => setIsPickingOrigin(false)}
      >
        <OriginPicker onSelect={handleOrigin} />
      </Sheet>
    </TabScreen>
  );
}
