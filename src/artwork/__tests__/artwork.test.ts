import type { Bracket } from "@copaviva/core/contract";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { captureArtwork } from "../capture";
import { ARTWORK_SIZES, splitBracket, splitEvenly } from "../layout";

jest.mock("react-native-view-shot", () => ({
  captureRef: jest.fn(async () => "/tmp/artwork.png"),
}));

test.each([2, 3])("a capture on a %i× screen is 1080×1350 pixels", async (pixelRatio) => {
  jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio);
  expect(await captureArtwork({} as View, ARTWORK_SIZES.feed)).toBe("file:///tmp/artwork.png");
  const pixelsPerUnit = Platform.OS === "ios" ? pixelRatio : 1;
  expect(captureRef).toHaveBeenLastCalledWith(
    {},
    { format: "png", width: 1080 / pixelsPerUnit, height: 1350 / pixelsPerUnit },
  );
});

test.each([
  [20, [20]],
  [21, [11, 10]],
  [64, [16, 16, 16, 16]],
])("a table of %i rows splits into %j", (rowCount, expectedLengths) => {
  expect(splitEvenly(Array(rowCount).fill(0), 20).map((page) => page.length)).toEqual(
    expectedLengths,
  );
});

test("a bracket of 32 splits into two halves and the last three rounds", () => {
  const rounds = [16, 8, 4, 2, 1].map((count) => ({
    nodes: Array(count).fill({}),
  })) as Bracket["rounds"];
  expect(splitBracket(rounds).map((page) => page.map(({ nodes }) => nodes.length))).toEqual([
    [8, 4],
    [8, 4],
    [4, 2, 1],
  ]);
});
