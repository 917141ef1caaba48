import { parseServerConfig, parseStorageConfig, type ServerConfig } from "../src/config.ts";

const DEVELOPMENT_DEFAULTS = {
  JWT_SECRET: "development-jwt-secret-0123456789abcdef",
  MEDIA_URL_SECRET: "development-media-secret-0123456789abcdef",
  LOG_LEVEL: "warn",
  CORS_ORIGINS: "*",
  CATALOG_REFRESH_INTERVAL_MS: "0",
  // Bundlers, test runners and debuggers stall the event loop without any overload of the server.
  MAX_EVENT_LOOP_DELAY_MS: "0",
};

export function parseDevelopmentConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseServerConfig({ ...DEVELOPMENT_DEFAULTS, ...environment, ...parseStorageConfig(environment) });
}
