import path from "node:path";

/** Saves a third of the CPU time that each child process needs to start. */
const COMPILE_CACHE_DIRECTORY = path.join(import.meta.dirname, "../../node_modules/.cache/node-compile-cache");

/** The environment of a child process that runs on the given storage. */
export function buildProcessEnvironment({ databaseUrl, dataDirectory }) {
  return { DATABASE_URL: databaseUrl, DATA_DIRECTORY: dataDirectory, NODE_COMPILE_CACHE: COMPILE_CACHE_DIRECTORY };
}
