const { availableParallelism } = require("node:os");

const UNCOMPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@sentry",
  "@gorhom",
  "@miblanchard",
  "@notifee",
  "jotai",
  "supercluster",
  "kdbush",
  "fast-check",
  "pure-rand",
  "geokdbush",
  "tinyqueue",
];

/** Native adapters, and the whole app on them. These run once for each platform. */
const NATIVE_TESTS = "<rootDir>/src/{adapters,app/__tests__/native}/**/*.test.{ts,tsx}";

/** Promises, streams and act() wait for these. */
const REAL_TIMER_APIS = ["nextTick", "queueMicrotask", "setImmediate", "clearImmediate"];

const sharedOptions = {
  roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/plugins", "<rootDir>/scripts"],
  clearMocks: true,
  restoreMocks: true,
  fakeTimers: { doNotFake: REAL_TIMER_APIS },
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
    "/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/",
  ],
};

function createPlatformProject(platform, testMatch) {
  const caller = { name: "metro", bundler: "jest", platform, supportsReactCompiler: true };
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { "\\.[jt]sx?$": ["babel-jest", { caller }] },
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/src/test/mock-ui-libraries.ts"],
  };
}

module.exports = {
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 8),
  randomize: true,
  testTimeout: 120_000,
  projects: [
    // Rules, services and repositories import nothing from React Native, so they run on plain Node.
    {
      ...sharedOptions,
      displayName: "node",
      // A request times out only when a test advances the timers, however slow the machine is.
      fakeTimers: { doNotFake: REAL_TIMER_APIS, enableGlobally: true },
      testMatch: ["**/__tests__/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/src/(adapters|app/__tests__/native)/"],
    },
    createPlatformProject("ios", ["**/__tests__/**/*.test.tsx", NATIVE_TESTS]),
    createPlatformProject("android", [NATIVE_TESTS]),
  ],
};
