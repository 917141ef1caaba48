/** These tests read recordings from REAL_DATA_DIRECTORY. Their file suffix keeps them out of `npm test`. */
module.exports = {
  roots: ["<rootDir>/scripts"],
  testMatch: ["**/__tests__/**/*.real-data.ts"],
  testTimeout: 300_000,
};
