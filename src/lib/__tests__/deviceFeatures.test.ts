import { ImageManipulator } from "expo-image-manipulator";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { printHtml, shareTextFile } from "../files";
import { prepareImageUpload } from "../images";

const mockWrite = jest.fn();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}`, write: mockWrite })),
}));

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])(
  "a %i×%i photo becomes a JPEG file reference with a long edge of at most 1600",
  async (width, height, expectedResizes) => {
    const context = {
      resize: jest.fn().mockReturnThis(),
      release() {},
      renderAsync: async () => ({
        width,
        height,
        release() {},
        saveAsync: async () => ({ uri: "file:///resized.jpg" }),
      }),
    };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
    expect(await prepareImageUpload("file:///photo.heic", "photo")).toEqual({
      uri: "file:///resized.jpg",
      name: "image.jpeg",
      type: "image/jpeg",
    });
    expect(context.resize.mock.calls).toEqual(expectedResizes);
  },
);

test("a CSV is written to the cache and handed to the share sheet", async () => {
  await shareTextFile("a,b", "table.csv", "text/csv");
  expect(mockWrite).toHaveBeenCalledWith("a,b");
  expect(shareAsync).toHaveBeenCalledWith(
    "file:///cache/table.csv",
    expect.objectContaining({ mimeType: "text/csv" }),
  );
});

test("closing the print dialog is not an error", async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" });
  await expect(printHtml("<p>Sheet</p>")).resolves.toBeUndefined();
});
