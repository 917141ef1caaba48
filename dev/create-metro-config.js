const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

/** A dev entry is a project of its own, so Metro must also watch the repository for `src/`. */
function createMetroConfig(entryDirectory) {
  return { ...getDefaultConfig(entryDirectory), watchFolders: [path.join(__dirname, "..")] };
}

module.exports = { createMetroConfig };
