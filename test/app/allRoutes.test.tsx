import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { queryClient } from "@/api";
import { prepareAppPaths, SIGNED_OUT_PATHS } from "../support/appPaths";
import { backend, launchApp, navigateTo } from "./launchApp";

test("every route renders without an error", async () => {
  const consoleError = jest.spyOn(console, "error");
  const { organizer, paths } = await prepareAppPaths(backend, {
    uri: "file:///photo.jpg",
    name: "photo.jpg",
    type: "image/jpeg",
  });
  await launchApp({ account: organizer });

  for (const path of paths.filter((candidate) => !SIGNED_OUT_PATHS.includes(candidate))) {
    await navigateTo(path);
    await waitFor(() =>
      expect([queryClient.isFetching(), screen.queryAllByLabelText("Loading…").length]).toEqual([
        0, 0,
      ]),
    );
    expect([path, screen.queryAllByText("This screen stopped working").length]).toEqual([path, 0]);
    await act(async () => router.canDismiss() && router.dismissAll());
  }

  const errors = consoleError.mock.calls.filter(
    ([message]) => !String(message).includes("not wrapped in act"),
  );
  expect(errors).toEqual([]);
});
