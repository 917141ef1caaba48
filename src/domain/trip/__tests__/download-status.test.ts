import { getTripDownloadStatus } from "../download-status";

const COMPLETE_PARTS = {
  routeTransferStatus: undefined,
  isRouteStored: true,
  isRouteStale: false,
  areaCount: 1,
  areaDownloads: [{ status: "done" }],
};

it.each([
  ["ready", {}],
  ["missing", { isRouteStored: false, areaDownloads: [] }],
  ["incomplete", { isRouteStored: false }],
  ["incomplete", { isRouteStale: true }],
  ["incomplete", { areaCount: 2 }],
  ["downloading", { routeTransferStatus: "downloading" }],
  ["downloading", { areaDownloads: [{ status: "downloading" }] }],
  ["waiting", { routeTransferStatus: "waiting" }],
  ["waiting", { areaDownloads: [{ status: "queued", waitReason: "connection" }] }],
])("is %s with %j", (expectedStatus, overrides) => {
  expect(getTripDownloadStatus({ ...COMPLETE_PARTS, ...overrides })).toBe(expectedStatus);
});
