import type { Language } from "@copaviva/core/model";
import { create } from "zustand";
import { readStoredValue, writeStoredValue } from "./storage";

type Preferences = {
  hasSeenIntro: boolean;
  /** Null follows the device. */
  language: Language | null;
};

const STORAGE_KEY = "preferences";

export const usePreferences = create<Preferences>(() => ({ hasSeenIntro: false, language: null }));

export async function restorePreferences(): Promise<void> {
  usePreferences.setState((await readStoredValue<Preferences>(STORAGE_KEY)) ?? {});
}

export function updatePreferences(patch: Partial<Preferences>): void {
  usePreferences.setState(patch);
  void writeStoredValue(STORAGE_KEY, usePreferences.getState());
}
