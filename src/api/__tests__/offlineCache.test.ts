import AsyncStorage from "@react-native-async-storage/async-storage";
import { clearOfflineCache, markScopeOpened, offlineCache, setCacheOwner } from "../offlineCache";

const MEGABYTE = "x".repeat(1_000_000);

const getKey = (scope: string, owner = "ana") =>
  `cache-${JSON.stringify([owner, scope, "listMatches", {}])}`;
const isStored = async (scope: string, owner?: string) =>
  (await offlineCache.getItem(getKey(scope, owner))) !== null;

beforeEach(async () => {
  await AsyncStorage.clear();
  setCacheOwner("ana");
});

test("the least recently opened championship is dropped first", async () => {
  for (const scope of ["first", "second", "third"])
    await offlineCache.setItem(getKey(scope), MEGABYTE);
  await markScopeOpened("first");
  await offlineCache.setItem(getKey("fourth"), MEGABYTE);
  expect(
    await Promise.all(["first", "second", "third", "fourth"].map((scope) => isStored(scope))),
  ).toEqual([true, false, true, true]);
});

test("a value over 2 MB in UTF-8 is not stored", async () => {
  await offlineCache.setItem(getKey("large"), "ç".repeat(1_100_000));
  expect(await isStored("large")).toBe(false);
});

test("an answer for a user who has signed out is not stored", async () => {
  await offlineCache.setItem(getKey("late", "bia"), "{}");
  expect(await isStored("late", "bia")).toBe(false);
});

test("neither eviction nor clearing touches a draft", async () => {
  await AsyncStorage.setItem("draft:ana:wizard", "{}");
  for (const scope of "abcde") await offlineCache.setItem(getKey(scope), MEGABYTE);
  await clearOfflineCache();
  expect(await AsyncStorage.getAllKeys()).toEqual(["draft:ana:wizard"]);
});
