import AsyncStorage from "@react-native-async-storage/async-storage";

export async function readStoredValue<Value>(key: string): Promise<Value | null> {
  const text = await AsyncStorage.getItem(key);
  return text === null ? null : (JSON.parse(text) as Value);
}

export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function removeStoredValues(shouldRemove: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(shouldRemove);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
