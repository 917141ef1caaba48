import path from "node:path";
import { z } from "zod";
import { OperatorError } from "./operator-error.ts";

const DEVELOPMENT_DATABASE_URL = "mysql://root@127.0.0.1:3306/waytale";
const DEFAULT_DATA_DIRECTORY = path.join(import.meta.dirname, "..", "data");
const MIN_SECRET_LENGTH = 32;

const databaseUrlSchema = z
  .url({ protocol: /^mysql$/, error: "must be mysql://USER:PASSWORD@HOST:PORT/DATABASE", abort: true })
  .refine((url) => new URL(url).pathname.length > 1, "must end with /DATABASE");

export const secretSchema = z
  .string(`must be set to at least ${MIN_SECRET_LENGTH} random characters`)
  .min(MIN_SECRET_LENGTH);

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  "must be an IP address or a CIDR range",
);

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((list) => list.split(",").map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

const storageConfigSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default(DEVELOPMENT_DATABASE_URL),
  DATA_DIRECTORY: z
    .string()
    .default(DEFAULT_DATA_DIRECTORY)
    .transform((directory) => path.resolve(directory)),
});

const serverConfigSchema = storageConfigSchema.extend({
  DATABASE_URL: databaseUrlSchema,
  HOST: z.string().default("0.0.0.0"),
  PORT: z.coerce.number("must be an integer between 0 and 65535").int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  JWT_SECRET: secretSchema,
  MEDIA_URL_SECRET: secretSchema,
  /** X-Forwarded-For is trusted only when it comes from one of these addresses. */
  TRUSTED_PROXIES: createListSchema(proxyAddressSchema),
  /** The phone app sends no Origin and needs none. `*` allows every origin. */
  CORS_ORIGINS: createListSchema(z.string().regex(/^(\*|https?:\/\/[^/]+)$/, "must be * or an origin without a path")),
  /** Per client address and instance. The default gives each of 60 people on one Wi-Fi network 100 requests. */
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(6000),
  /** Above this mean delay, requests are refused with 503. 0 disables the check. */
  MAX_EVENT_LOOP_DELAY_MS: z.coerce.number().int().min(0).default(1000),
  /** How often an instance checks for a new catalog version. With 0, every catalog request checks and waits. */
  CATALOG_REFRESH_INTERVAL_MS: z.coerce.number().int().min(0).default(1000),
});

const productionConfigSchema = serverConfigSchema.extend({
  /** A request gets 503 after waiting this long for a MySQL connection or for one query. */
  DATABASE_TIMEOUT_MS: z.coerce.number().int().min(1).default(5000),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be smtps://USER:PASSWORD@HOST:PORT or smtp://..." }),
  MAIL_FROM: z.string("must be a sender such as Waytale <hello@example.com>").includes("@"),
});

export type StorageConfig = z.infer<typeof storageConfigSchema>;
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** An empty variable counts as unset. The error omits values, since they can be secrets. */
export function parseEnvironment<Config>(schema: z.ZodType<Config>, environment: NodeJS.ProcessEnv): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ""));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
  throw new OperatorError(`Invalid configuration. ${problems.join("; ")}`);
}

/** The subset that operator commands need: they run without the server's secrets. */
export function parseStorageConfig(environment: NodeJS.ProcessEnv): StorageConfig {
  return parseEnvironment(storageConfigSchema, environment);
}

export function parseServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}

export function parseProductionConfig(environment: NodeJS.ProcessEnv): z.infer<typeof productionConfigSchema> {
  return parseEnvironment(productionConfigSchema, environment);
}
