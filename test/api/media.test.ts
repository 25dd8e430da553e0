import { readdir } from "node:fs/promises";
import sharp from "sharp";
import { createJpeg, toUpload } from "../../dev/harness/images";
import {
  createCaptainedChampionship,
  getStatus,
  setUpLocalServer,
  waitUntil,
} from "../support/api";

const server = setUpLocalServer();

async function uploadPhoto(content?: Buffer) {
  const fixture = await createCaptainedChampionship(server);
  return {
    ...fixture,
    photo: await fixture.owner.uploadPhoto({
      championshipId: fixture.championshipId,
      file: toUpload(content ?? (await createJpeg())),
    }),
  };
}

test("a photo is turned upright, held to 1600 px and stripped of metadata", async () => {
  const { photo } = await uploadPhoto(
    await sharp(await createJpeg(4000, 2000))
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: "Ana" } })
      .toBuffer(),
  );
  const { width, height, exif } = await sharp(
    Buffer.from(await (await fetch(photo.url)).arrayBuffer()),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 800, height: 1600, exif: undefined });
});

test.each([
  ["empty", ""],
  ["text", "not an image"],
  ["SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])("an upload that is %s is refused", async (_, content) => {
  expect(await getStatus(uploadPhoto(Buffer.from(content)))).toBe(422);
});

test("an impossible byte range is a client error", async () => {
  const { photo } = await uploadPhoto();
  expect((await fetch(photo.url, { headers: { Range: "bytes=999999-" } })).status).toBe(422);
});

test("a repeated upload leaves no extra files", async () => {
  const { owner, championshipId, photo } = await uploadPhoto();
  await owner.uploadPhoto({ championshipId, id: photo.id, file: toUpload(await createJpeg()) });
  expect(await readdir(`${server.variables.MEDIA_DIR}/${championshipId}`)).toHaveLength(2);
});

test.each(["deletePhoto", "deleteChampionship", "deleteMe"] as const)(
  "%s removes the photo's files",
  async (name) => {
    const { owner, championshipId, photo } = await uploadPhoto();
    await owner[name]({ championshipId, photoId: photo.id });
    await waitUntil(async () =>
      expect([(await fetch(photo.url)).status, (await fetch(photo.thumbnailUrl)).status]).toEqual([
        404, 404,
      ]),
    );
  },
);

test("next season keeps its logo when the old season is deleted", async () => {
  const { owner, championshipId } = await createCaptainedChampionship(server);
  const { logoUrl } = await owner.setChampionshipLogo({
    championshipId,
    file: toUpload(await createJpeg()),
  });
  const copy = await owner.copyChampionship({ championshipId, name: "Season 2" });
  await owner.deleteChampionship({ championshipId });
  await waitUntil(async () =>
    expect([(await fetch(logoUrl!)).status, (await fetch(copy.logoUrl!)).status]).toEqual([
      404, 200,
    ]),
  );
});
