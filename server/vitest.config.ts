import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

/** These files mock a package, so each needs a process of its own. The others reuse the modules already loaded. */
const ISOLATED_FILES = ["test/routing/unavailable-engine.test.ts"];

export default defineConfig({
  test: {
    // Each worker opens connection pools, and MySQL accepts 151 connections by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    sequence: { shuffle: { tests: true } },
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: "isolated", include: ISOLATED_FILES } },
      {
        extends: true,
        test: {
          name: "shared",
          include: ["test/**/*.test.ts"],
          exclude: ["test/real-data/**", ...ISOLATED_FILES],
          isolate: false,
        },
      },
    ],
  },
});
