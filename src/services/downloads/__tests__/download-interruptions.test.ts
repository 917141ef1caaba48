import { isOnlineAtom } from "@/atoms/connectivity-atom";
import { buildArea } from "@/test/builders/catalog";
import { downloadArea, waitUntilFinished, waitUntilInterrupted } from "@/test/download-area";
import { buildBytes, createDownloadFixture, createInterruptedBody, NEWER_VERSION } from "@/test/download-fixture";
import { buildCaptivePortalResponse, buildErrorResponse } from "@/test/fakes/fake-network";

const AUDIO = buildBytes(5_000_000);
const NEW_AUDIO = buildBytes(5_000_000, "new audio");

function createLargeFixture() {
  return createDownloadFixture(buildArea(), { files: { "/media/track-1.m4a": AUDIO } });
}

async function createInterruptedDownload(offset: number) {
  const fixture = await createLargeFixture();
  fixture.disconnectAtOffset(offset);
  await fixture.services.downloads.startDownload(fixture.area);
  await waitUntilInterrupted(fixture.services);
  fixture.server.takeRequestedBytes();
  return fixture;
}

it.each([
  { offset: 2_000_000, expectedBytes: 3_000_000 },
  { offset: 3_500_000, expectedBytes: 1_500_000 },
])("resumes at byte $offset when the connection returns", async ({ offset, expectedBytes }) => {
  const { adapters, server, services, hasFile } = await createInterruptedDownload(offset);

  adapters.network.setCondition("online");
  await waitUntilFinished(services);

  expect(server.takeRequestedBytes()).toBeCloseTo(expectedBytes, -5);
  expect(hasFile(AUDIO)).toBe(true);
});

it("resumes at 40% after the process dies there", async () => {
  const { area, server, services, blockAtOffset, hasFile, restartApp } = await createLargeFixture();
  await Promise.all([blockAtOffset(2_000_000), services.downloads.startDownload(area)]);
  server.takeRequestedBytes();

  await waitUntilFinished(await restartApp());

  expect(server.takeRequestedBytes()).toBeCloseTo(3_000_000, -5);
  expect(hasFile(AUDIO)).toBe(true);
});

it("continues with a new request when a response stalls", async () => {
  const { area, server, services } = await createDownloadFixture();
  const createBody = jest.fn((bytes) => bytes);
  createBody.mockImplementationOnce((bytes) => createInterruptedBody(bytes.subarray(0, 3000), "stall"));
  server.setBodyFactory(createBody);
  await services.downloads.startDownload(area);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await waitUntilFinished(services)).toMatchObject({ status: "done" });
});

it("does not time out a slow response that keeps delivering bytes", async () => {
  const { adapters, area, server, services } = await createDownloadFixture();
  async function* generateDelayedChunks(bytes: Buffer) {
    for (let offset = 0; offset < bytes.length; offset += 1000) {
      await new Promise((resolve) => setTimeout(resolve, 8000));
      yield bytes.subarray(offset, offset + 1000);
    }
  }
  server.setBodyFactory((bytes) => ReadableStream.from(generateDelayedChunks(bytes)));
  await services.downloads.startDownload(area);

  await jest.advanceTimersByTimeAsync(300_000);

  expect(services.downloads.findDownload("le-rocher").status).toBe("done");
  expect(adapters.network.requestLog).toHaveLength(2);
});

it("waits for a connection when the server never answers", async () => {
  const { adapters, area, services } = await createDownloadFixture();
  adapters.network.setCondition("unresponsive");
  await services.downloads.startDownload(area);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(services.downloads.findDownload("le-rocher")).toMatchObject({ status: "queued", waitReason: "connection" });
});

it("retries after 15 s when the server was overloaded", async () => {
  const { adapters, area, server, services } = await createDownloadFixture();
  adapters.network.addRoute("GET", "/areas/le-rocher/package", () => buildErrorResponse(503, "service_unavailable"));
  await services.downloads.startDownload(area);
  await waitUntilInterrupted(services);
  server.publishArea(area);

  adapters.clock.advanceTime(15_000);

  expect(await waitUntilFinished(services)).toMatchObject({ status: "done" });
});

it.each(["/areas/le-rocher/package/manifest", "/areas/le-rocher/package"])(
  "counts a Wi-Fi login page at %s as no connection, and stores nothing",
  async (pathname) => {
    const { adapters, area, services } = await createDownloadFixture();
    adapters.network.addRoute("GET", pathname, buildCaptivePortalResponse);

    await services.downloads.startDownload(area);
    await waitUntilInterrupted(services);

    expect(services.store.get(isOnlineAtom)).toBe(false);
    expect(adapters.fileStorage.contentsByPath.size).toBe(0);
  },
);

it("never joins old and new bytes when the package changes between two ranges", async () => {
  const { area, server, services, hasFile } = await createLargeFixture();
  server.setBodyFactory((bytes) => {
    server.publishArea({ ...area, updatedAt: NEWER_VERSION }, { files: { "/media/track-1.m4a": NEW_AUDIO } });
    return bytes;
  });

  const { installed } = await downloadArea(services, area);

  expect(installed.manifest.version).toBe(NEWER_VERSION);
  expect(hasFile(NEW_AUDIO)).toBe(true);
  expect(server.takeRequestedBytes()).toBeCloseTo(7_000_000, -5);
});

it("removes the partial files of a version that was replaced while offline", async () => {
  const { adapters, area, server, services } = await createInterruptedDownload(2_000_000);
  server.publishArea({ ...area, updatedAt: NEWER_VERSION }, { files: { "/media/track-1.m4a": NEW_AUDIO } });

  adapters.network.setCondition("online");
  const { installed } = await waitUntilFinished(services);

  expect(adapters.fileStorage.contentsByPath.size).toBe(installed.manifest.entries.length);
});
