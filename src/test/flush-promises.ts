import { setImmediate } from "node:timers/promises";

/** Resolves once every promise that does not wait for a timer has settled. */
export function flushPromises() {
  return setImmediate();
}
