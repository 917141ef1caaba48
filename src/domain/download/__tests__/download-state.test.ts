import { getDownloadActionName } from "../download-state";

it.each([
  [{ status: "queued", waitReason: "connection" }, "pause"],
  [{ status: "queued", waitReason: "paused" }, "resume"],
  [{ status: "downloading" }, "pause"],
  [{ status: "failed", failure: { reason: "corrupt" } }, "retry"],
  [{ status: "failed", failure: { reason: "removed" } }, null],
  [{ status: "stale", staleReason: "access" }, "getRest"],
  [{ status: "stale", staleReason: "version" }, "update"],
  [{ status: "done" }, null],
] as const)("gives the state %j the action %s", (state, expectedName) => {
  expect(getDownloadActionName(state)).toBe(expectedName);
});
