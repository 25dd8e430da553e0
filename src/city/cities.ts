import { normalizeText } from "@copaviva/core/lib";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

export type Searchable = { name: string; searchKey: string };

export type City = Searchable & { lat: number; lng: number; timeZone: string };

export type CityList = { cities: City[]; timeZones: Searchable[] };

const MAX_RESULTS = 20;

function toSearchKey(text: string): string {
  return normalizeText(text.replace(/[-,/_()]/g, " "));
}

async function loadCityList(): Promise<CityList> {
  const { cities, timeZones } = (await import("@/assets/cities.json")).default;
  return {
    cities: cities.map((entry) => {
      const [name = "", lat, lng, timeZoneIndex] = entry.split("|");
      return {
        name,
        searchKey: toSearchKey(name),
        lat: Number(lat),
        lng: Number(lng),
        timeZone: timeZones[Number(timeZoneIndex)] ?? "UTC",
      };
    }),
    timeZones: timeZones.map((name) => ({ name, searchKey: toSearchKey(name) })),
  };
}

/** The list is large, so it is loaded on first use. */
export function useCityList(): UseQueryResult<CityList> {
  return useQuery({
    queryKey: ["cities"],
    queryFn: loadCityList,
    staleTime: "static",
    networkMode: "always",
    structuralSharing: false,
  });
}

/** Names that start with the query come first. Otherwise the order, by population, is kept. */
export function searchByName<Item extends Searchable>(items: Item[], query: string): Item[] {
  const queryKey = toSearchKey(query);
  const matches = items.filter((item) => item.searchKey.includes(queryKey));
  const isPrefixMatch = (item: Item): boolean => item.searchKey.startsWith(queryKey);
  return [
    ...matches.filter(isPrefixMatch),
    ...matches.filter((item) => !isPrefixMatch(item)),
  ].slice(0, MAX_RESULTS);
}
