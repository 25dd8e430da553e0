import type { CommandInput, PhotoView } from "../contract";
import { DomainError } from "../messages";
import {
  createRowBase,
  insertRows,
  LIMITS,
  type ChampionshipState,
  type CommandContext,
  type CommandResult,
  type MediaContext,
  type Photo,
} from "../model";

export function toPhotoView(
  { id, createdAt, image }: Photo,
  { mediaBaseUrl }: MediaContext,
): PhotoView {
  return {
    id,
    createdAt,
    url: mediaBaseUrl + image.path,
    thumbnailUrl: mediaBaseUrl + image.thumbnailPath,
    width: image.width,
    height: image.height,
  };
}

export function listPhotos(
  state: ChampionshipState,
  context: MediaContext,
): { items: PhotoView[] } {
  return { items: state.photos.map((photo) => toPhotoView(photo, context)).reverse() };
}

export function addPhoto(
  state: ChampionshipState,
  context: CommandContext,
  { id, file }: CommandInput<"uploadPhoto">,
): CommandResult {
  if (state.photos.length >= LIMITS.photos)
    throw new DomainError("photo_limit", { limit: LIMITS.photos });
  return {
    state: insertRows(state, "photos", [{ ...createRowBase(state, context, id), image: file }]),
  };
}
