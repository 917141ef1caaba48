// This file is JavaScript and imports no package, so that it runs on an old Node and before `npm ci`.
const { existsSync } = require("node:fs");

const MIN_NODE_MAJOR_VERSION = 24;

/** npm writes this lock file last, so an interrupted installation counts as missing. */
function hasPackages(directory) {
  return existsSync(`${directory}/node_modules/.package-lock.json`);
}

function findMissingPrerequisite() {
  if (parseInt(process.versions.node, 10) < MIN_NODE_MAJOR_VERSION) {
    return `Node ${process.versions.node} is too old. Install Node ${MIN_NODE_MAJOR_VERSION}, then run the README's commands again.`;
  }
  if (!hasPackages("server")) return "The server's packages are missing. Run `npm ci --prefix server`.";
  if (!hasPackages(".")) return "The app's packages are missing. Run `npm ci`.";
  return null;
}

const errorMessage = findMissingPrerequisite();
if (errorMessage) {
  console.error(errorMessage);
  process.exitCode = 1;
}
