// Imported ahead of its lazy load, which on a cold transform cache outlasts a query's timeout.
import "@/wizard/components/TieBreakerList";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { AppState, Modal, Platform } from "react-native";
import { applyNetworkConditions } from "../../dev/memory-api/networkConditions";
import { createAccount } from "../../dev/scenarios/accounts";
import { createRunningChampionship, submitResult } from "../../dev/scenarios/championships";
import { createLocalBilling } from "../../dev/stand-ins/billing";
import { backend, launchApp, navigateTo, pressButton } from "./launchApp";

const unreachableApi = applyNetworkConditions(backend.api, { delayMs: 0, failureRate: 1 });

async function setUpLeague() {
  const [owner, captain] = [
    await createAccount(backend, "Olivia"),
    await createAccount(backend, "Carlos"),
  ];
  const { championshipId, matches } = await createRunningChampionship(owner, {
    name: "Phone League",
    homeAway: true,
    teams: ["Lions", "Tigers"],
    captains: [captain],
  });
  await submitResult(owner, matches[0], { homeScore: 2, awayScore: 0 });
  return {
    owner,
    captain,
    championshipId,
    path: `/championship/${championshipId}`,
    openMatch: matches[1],
  };
}

test("signing in keeps the token in the secure store alone", async () => {
  await launchApp();
  await pressButton("Skip");
  fireEvent.changeText(await screen.findByLabelText("Email"), "new@copaviva.test");
  await pressButton("Send code");
  fireEvent.changeText(
    await screen.findByLabelText("Sign-in code"),
    backend.readCode("new@copaviva.test"),
  );
  fireEvent.changeText(await screen.findByLabelText("Your name"), "Nina");
  await pressButton("Continue");

  await screen.findByText("Create your first championship");
  const { token } = JSON.parse((await getItemAsync("session"))!);
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain(token);
});

describe("after a cold start without a connection", () => {
  async function visitThenRestart(
    beforeRestart: (league: Awaited<ReturnType<typeof setUpLeague>>) => Promise<void>,
  ) {
    const league = await setUpLeague();
    await launchApp({ account: league.captain });
    await beforeRestart(league);
    await waitFor(async () =>
      expect((await AsyncStorage.getAllKeys()).join()).toContain("listPhotos"),
    );
    await screen.unmountAsync();
    await launchApp({ api: unreachableApi });
    return league;
  }

  test("the table is shown with the offline banner", async () => {
    await visitThenRestart(({ path }) => navigateTo(path));

    await pressButton(/^Phone League$/);

    expect((await screen.findAllByTestId("points"))[0]).toHaveTextContent("3");
    expect(await screen.findByText("Offline: can't reach the server")).toBeVisible();
  });

  test("an unsent report is still there, and cannot be sent", async () => {
    const { path, openMatch } = await visitThenRestart(async (league) => {
      await navigateTo(`${league.path}/match/${league.openMatch.id}/report`);
      await pressButton("Increase Goals: Lions");
    });

    await navigateTo(`${path}/match/${openMatch.id}/report`);

    expect(
      await screen.findByRole("button", { name: /Send result · 1–0/, disabled: true }),
    ).toHaveTextContent(/Needs a connection/);
  });
});

test("the live stream stops in the background", async () => {
  const { captain, path } = await setUpLeague();
  const unsubscribe = jest.fn();
  const subscribe = jest.fn(() => unsubscribe);
  await launchApp({ account: captain, api: { ...backend.api, subscribe } });
  await navigateTo(path);
  await waitFor(() => expect(subscribe).toHaveBeenCalledTimes(1));
  const setAppState = (status: "background" | "active") =>
    act(async () =>
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(status)),
    );

  await setAppState("background");
  expect(unsubscribe).toHaveBeenCalledTimes(1);

  await setAppState("active");
  expect(subscribe).toHaveBeenCalledTimes(2);
});

test("the inbox works when push permission is denied", async () => {
  const { captain } = await setUpLeague();
  await launchApp({
    account: captain,
    pushGateway: {
      register: async () => null,
      onNotification: () => () => {},
      unregister: async () => {},
    },
  });

  await pressButton("Notifications, 2 unread");

  expect(await screen.findByText("Result validated: Tigers 2–0 Lions.")).toBeVisible();
});

test.each([
  ["cancelled", async () => null],
  ["failed", () => Promise.reject(new Error("Declined"))],
])("a %s purchase leaves the plan free", async (_, outcome) => {
  const { owner } = await setUpLeague();
  const purchase = jest.fn(outcome);
  await launchApp({ account: owner, billing: { ...createLocalBilling(), purchase } });
  await navigateTo("/pro");

  await pressButton("Subscribe");

  await waitFor(() => expect(purchase).toHaveBeenCalledWith("year"));
  expect((await owner.getMe({})).plan).toBe("free");
});

test("an earlier purchase can be restored", async () => {
  const { owner } = await setUpLeague();
  const billing = createLocalBilling();
  await launchApp({
    account: owner,
    billing: { ...billing, restore: () => billing.purchase("month") },
  });
  await navigateTo("/pro");

  await pressButton("Restore a purchase");

  await screen.findByText("Welcome to Copaviva Pro");
  expect((await owner.getMe({})).plan).toBe("pro");
});

test("tie-breakers can be reordered without dragging", async () => {
  const { owner, path } = await setUpLeague();
  await launchApp({ account: owner });
  await navigateTo(`${path}/admin/settings`);
  fireEvent.press(await screen.findByRole("tab", { name: "Points" }));

  await pressButton("Move up: Goal difference");

  expect(await screen.findByText("1. Goal difference")).toBeOnTheScreen();
});

test("a confirmed action runs once its sheet has been dismissed", async () => {
  const { owner } = await setUpLeague();
  await launchApp({ account: owner });
  await navigateTo("/profile");
  await pressButton("Delete account");

  await pressButton("Delete permanently");
  if (Platform.OS === "ios")
    await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());

  expect(await screen.findByLabelText("Email")).toBeVisible();
});
