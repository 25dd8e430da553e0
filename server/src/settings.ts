import { z } from "zod";

const positiveInteger = z.coerce.number().int().positive();

/** Express takes a boolean, a hop count or a list of addresses. */
function parseTrustProxy(value: string): boolean | number | string {
  if (value === "true" || value === "false") return value === "true";
  return /^\d+$/.test(value) ? Number(value) : value;
}

const settingsSchema = z.object({
  DATABASE_URL: z.string(),

  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  MEDIA_DIR: z.string(),
  CODE_SECRET: z.string(),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUST_PROXY: z.string().transform(parseTrustProxy).default(false),
  WRITES_PER_MINUTE: positiveInteger.default(300),
  CODES_PER_HOUR: positiveInteger.default(300),
  LOG_LEVEL: z.enum(["silent", "fatal", "error", "warn", "info", "debug", "trace"]).default("info"),
});

export type ServerSettings = z.output<typeof settingsSchema>;

const productionSchema = settingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
});

type Environment = Record<string, string | undefined>;

/** For an entry point that supplies its own mailer. */
export function parseSettings(environment: Environment): ServerSettings {
  return parseEnvironment(settingsSchema, environment);
}

export function parseProductionSettings(
  environment: Environment,
): z.output<typeof productionSchema> {
  return parseEnvironment(productionSchema, environment);
}

function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = schema.safeParse(nonEmptyVariables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in nonEmptyVariables ? `${name} is invalid (${message})` : `${name} is required`;
  });
  throw new Error(problems.join("; "));
}
