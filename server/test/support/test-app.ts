import { parseDevelopmentConfig } from "../../dev/development-config.ts";
import type { App, AppDependencies } from "../../src/app-types.ts";
import { buildApp } from "../../src/app.ts";
import { createTestStorage } from "./test-storage.ts";

type TestAppOptions = Partial<AppDependencies> & { environment?: NodeJS.ProcessEnv };

/** The real app on empty storage. The result is also a valid `storage` argument for the publishing functions. */
export async function createTestApp(options: TestAppOptions = {}) {
  const storage = await createTestStorage();
  const instances: App[] = [];

  /** Builds another app on the same storage. */
  async function startInstance({ environment, ...overrides }: TestAppOptions = {}) {
    const instance = await buildApp({
      config: parseDevelopmentConfig({ DATA_DIRECTORY: storage.dataDirectory, LOG_LEVEL: "silent", ...environment }),
      database: storage.database,
      mailer: { sendMail: () => Promise.resolve() },
      ...overrides,
    });
    instances.push(instance);
    return instance;
  }

  const app = await startInstance(options);

  /** Returns the body of a GET request that must succeed. */
  async function getJson(url: string, headers = {}) {
    const response = await app.inject({ url, headers });
    if (response.statusCode !== 200) throw new Error(`GET ${url} returned ${response.statusCode}: ${response.body}`);
    return response.json();
  }

  async function destroyApp() {
    await Promise.all(instances.map((instance) => instance.close()));
    await storage.destroyStorage();
  }

  return { ...storage, app, startInstance, getJson, destroyApp };
}
