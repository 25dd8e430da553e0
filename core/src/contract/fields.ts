import { z } from "zod";
import { collapseWhitespace } from "../lib";
import { LIMITS } from "../model";

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

const storableText = z
  .string()
  .trim()
  .refine((text) => !UNSTORABLE_CHARACTER.test(text));
const singleLineText = storableText.overwrite(collapseWhitespace).normalize();

export const idField = z.guid().toLowerCase();
export const nameField = singleLineText.min(1).max(LIMITS.nameLength);
export const titleField = singleLineText.min(1).max(LIMITS.titleLength);
export const venueField = singleLineText.max(LIMITS.titleLength);
export const noteField = storableText.max(LIMITS.noteLength);
export const longTextField = storableText.min(1).max(LIMITS.announcementLength);
export const emailField = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const latitudeField = z.number().min(-90).max(90);
export const longitudeField = z.number().min(-180).max(180);
export const scoreField = z.int().min(0).max(LIMITS.score);
export const matchMinutesField = z.int().min(5).max(600);

const SUPPORTED_CENTURIES = /^(19|20|21)/;
export const dateField = z.iso.date().regex(SUPPORTED_CENTURIES);
export const timeField = z.iso.time({ precision: -1 });
export const instantField = z.iso
  .datetime({ offset: true })
  .regex(SUPPORTED_CENTURIES)
  .transform((text) => new Date(text).toISOString());

/** People type "example.com"; only http and https are kept. */
export const webAddressField = noteField
  .overwrite((text) => (/^[a-z][a-z+-]*:/i.test(text) ? text : `https://${text}`))
  .pipe(z.url({ protocol: /^https?$/, hostname: z.regexes.domain }));

/** Codes are read aloud and retyped, so case, spaces and dashes do not matter. */
function normalizeCode(text: string): string {
  return text.replace(/[\s-]/g, "").toUpperCase();
}

export const codeField = storableText.max(LIMITS.nameLength).overwrite(normalizeCode);

/** Query strings carry numbers as text. An empty value is missing, not zero. */
export function acceptNumericText(schema: z.ZodNumber): z.ZodType<number, unknown> {
  return z.preprocess(
    (value) => (typeof value === "string" && value.trim() ? Number(value) : value),
    schema,
  );
}
