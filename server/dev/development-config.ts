import { parseServerConfig, parseStorageConfig, type ServerConfig } from "../src/config.ts";

const DEVELOPMENT_SECRETS = {
  JWT_SECRET: "development-jwt-secret-0123456789abcdef",
  MEDIA_URL_SECRET: "development-media-secret-0123456789abcdef",
};

export function parseDevelopmentConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseServerConfig({ ...DEVELOPMENT_SECRETS, ...environment, ...parseStorageConfig(environment) });
}
