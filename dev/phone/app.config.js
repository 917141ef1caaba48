const path = require("node:path");
const { getConfig } = require("expo/config");

// The development build is made from the root project. This entry needs only the fields that apply at run time.
const { exp: rootConfig } = getConfig(path.join(__dirname, "..", ".."), { skipPlugins: true });
const { name, slug, version, scheme, platforms, orientation, userInterfaceStyle, experiments } = rootConfig;

module.exports = { name, slug, version, scheme, platforms, orientation, userInterfaceStyle, experiments };
