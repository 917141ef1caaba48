import { describe, expect, it } from "vitest";
import { parseDevelopmentConfig } from "../../dev/development-config.ts";

describe("configuration", () => {
  it.each([
    [{ DATABASE_URL: "127.0.0.1" }, "DATABASE_URL: must be mysql://USER:PASSWORD@HOST:PORT/DATABASE"],
    [{ DATABASE_URL: "mysql://root@127.0.0.1:3306/" }, "DATABASE_URL: must end with /DATABASE"],
    [{ TRUSTED_PROXIES: "true" }, "TRUSTED_PROXIES.0: must be an IP address or a CIDR range"],
    [{ CORS_ORIGINS: "https://app.example/" }, "CORS_ORIGINS.0: must be * or an origin without a path"],
    [{ RATE_LIMIT_PER_MINUTE: "many" }, "RATE_LIMIT_PER_MINUTE"],
  ])("refuses %j", (environment, expectedMessage) => {
    expect(() => parseDevelopmentConfig(environment)).toThrow(expectedMessage);
  });
});
