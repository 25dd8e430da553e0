import path from "node:path";
import { colors } from "@copaviva/core/brand";
import type { Championship } from "@copaviva/core/model";
import { Eta } from "eta";
import sharp, { type OverlayOptions } from "sharp";
import { FONTS_DIRECTORY } from "../paths";

const WIDTH = 1200;
const HEIGHT = 630;
const MARGIN = 80;

const BOLD_FONT = {
  font: "Open Sans Bold",
  fontfile: path.join(FONTS_DIRECTORY, "OpenSans-Bold.ttf"),
};
const WORDMARK_FONT = {
  font: "Pacifico",
  fontfile: path.join(FONTS_DIRECTORY, "Pacifico-Regular.ttf"),
};

const markup = new Eta();

/** The text is scaled to fit `height`. */
function createTextLayer(
  text: string,
  {
    color,
    top,
    height,
    font,
  }: { color: string; top: number; height: number; font: typeof BOLD_FONT },
): OverlayOptions {
  const pangoMarkup = markup.renderString(
    '<span foreground="<%= it.color %>"><%= it.text %></span>',
    { color, text },
  );
  return {
    input: {
      text: {
        ...font,
        text: pangoMarkup,
        width: WIDTH - 2 * MARGIN,
        height,
        rgba: true,
        wrap: "word-char",
      },
    },
    left: MARGIN,
    top,
  };
}

export function renderPreviewImage({ name, city }: Championship): Promise<Buffer> {
  return sharp({
    create: { width: WIDTH, height: HEIGHT, channels: 3, background: colors.brand[600] },
  })
    .composite([
      {
        input: {
          create: { width: 24, height: HEIGHT, channels: 3, background: colors.accent[400] },
        },
        left: 0,
        top: 0,
      },
      createTextLayer(city, { color: colors.brand[100], top: 90, height: 44, font: BOLD_FONT }),
      createTextLayer(name, { color: colors.white, top: 175, height: 230, font: BOLD_FONT }),
      createTextLayer("Copaviva", {
        color: colors.accent[400],
        top: 475,
        height: 85,
        font: WORDMARK_FONT,
      }),
    ])
    .png()
    .toBuffer();
}
