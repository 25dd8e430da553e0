import { readdirSync } from "node:fs";
import path from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { router, type Href } from "expo-router";
import { deleteItemAsync, setItemAsync } from "expo-secure-store";
import { queryClient, type Services } from "@/api";
import { usePreferences } from "@/lib/preferences";
import { App } from "@/shell";
import { createMemoryBackend } from "../../dev/memory-api";
import type { Account } from "../../dev/scenarios/accounts";

const ROUTES_DIRECTORY = path.join(__dirname, "../../app");

/** Stands for Metro's require.context. Given the same one twice, Android restores its screens. */
function createRouteContext() {
  return Object.assign((file: string) => jest.requireActual(path.join(ROUTES_DIRECTORY, file)), {
    keys: () =>
      readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: "utf8" })
        .filter((file) => file.endsWith(".tsx"))
        .map((file) => `./${file}`),
    resolve: (file: string) => file,
    id: "app",
  });
}

export const backend = createMemoryBackend();

// Garbage-collection timers would keep Jest running.
queryClient.setDefaultOptions({
  ...queryClient.getDefaultOptions(),
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
});

afterEach(async () => {
  await Promise.all([AsyncStorage.clear(), deleteItemAsync("session")]);
});

/** Starts the whole app with nothing in memory, on whatever the device's storage holds. */
export async function launchApp({
  account,
  ...services
}: Partial<Services> & { account?: Account } = {}) {
  if (account)
    await setItemAsync("session", JSON.stringify({ token: account.token, user: account.user }));
  queryClient.clear();
  usePreferences.setState(usePreferences.getInitialState());
  await renderAsync(
    <App routes={createRouteContext()} services={{ api: backend.api, ...services }} />,
  );
  await screen.findByText("Copaviva");
}

export function navigateTo(href: string) {
  return act(async () => router.push(href as Href));
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(async () => fireEvent.press(button));
}
