import { bytesDoneByAreaIdAtom, downloadsAtom } from "@/atoms/download-atoms";
import { isOnlineAtom } from "@/atoms/connectivity-atom";
import { buildArea } from "@/test/builders/catalog";
import { downloadArea, waitUntilFinished } from "@/test/download-area";
import { buildBytes, createDownloadFixture } from "@/test/download-fixture";
import { servePackages } from "@/test/fake-api/serve-packages";

const AUDIO = buildBytes(5_000_000);
const OTHER_AREA = buildArea({ id: "central-park", name: "Central Park" });

async function createRunningDownload() {
  const fixture = await createDownloadFixture(buildArea(), { files: { "/media/track-1.m4a": AUDIO } });
  const blockedRequest = fixture.blockAtOffset(2_000_000);
  await fixture.services.downloads.startDownload(fixture.area);
  await blockedRequest;
  fixture.server.takeRequestedBytes();
  return fixture;
}

it("is done once every file is stored", async () => {
  const { area, server, services } = await createDownloadFixture();

  const download = await downloadArea(services, area);

  expect(download).toMatchObject({ status: "done", bytesTotal: server.freeManifest.packageBytes });
});

it("fetches small files in one request", async () => {
  const { adapters, area, services } = await createDownloadFixture();

  await downloadArea(services, area);

  expect(adapters.network.requestLog).toEqual([
    "GET /areas/le-rocher/package/manifest",
    "GET /areas/le-rocher/package",
  ]);
});

it("sends no request when a complete download is started again", async () => {
  const { adapters, area, services } = await createDownloadFixture();
  await downloadArea(services, area);

  await downloadArea(services, area);

  expect(adapters.network.requestLog).toHaveLength(2);
});

it("starts one download for a double tap", async () => {
  const { adapters, area, services } = await createDownloadFixture();

  await Promise.all([downloadArea(services, area), downloadArea(services, area)]);

  expect(adapters.network.requestLog).toHaveLength(2);
});

it("stores two entries with identical content", async () => {
  const files = { "/media/track-1.m4a": "Same audio", "/media/track-2.m4a": "Same audio" };
  const { area, services, readTrackAudio } = await createDownloadFixture(buildArea(), { files });

  await downloadArea(services, area);

  expect([await readTrackAudio("track-1"), await readTrackAudio("track-2")]).toEqual(["Same audio", "Same audio"]);
});

it("reports progress while downloading", async () => {
  const { services } = await createRunningDownload();

  const { status, bytesTotal } = services.downloads.findDownload("le-rocher");

  expect(status).toBe("downloading");
  expect(services.store.get(bytesDoneByAreaIdAtom)["le-rocher"] / bytesTotal).toBeCloseTo(0.4);
});

it("queues a second download behind the first", async () => {
  const { services } = await createRunningDownload();

  await services.downloads.startDownload(OTHER_AREA);

  expect(services.downloads.findDownload("central-park")).toMatchObject({
    status: "queued",
    waitReason: "other-download",
  });
});

it("starts the next download when the first is paused", async () => {
  const { adapters, services } = await createRunningDownload();
  servePackages(adapters.network, OTHER_AREA);
  await services.downloads.startDownload(OTHER_AREA);

  await services.downloads.pauseDownload("le-rocher");

  expect(await waitUntilFinished(services, "central-park")).toMatchObject({ status: "done" });
});

it("does not report a pause as a lost connection", async () => {
  const { services } = await createRunningDownload();

  await services.downloads.pauseDownload("le-rocher");

  expect(services.store.get(isOnlineAtom)).toBe(true);
});

it("stays paused after a restart", async () => {
  const { services, restartApp } = await createRunningDownload();
  await services.downloads.pauseDownload("le-rocher");

  const { downloads } = await restartApp();

  expect(downloads.findDownload("le-rocher")).toMatchObject({ status: "queued", waitReason: "paused" });
});

it("keeps the progress of a paused download after a restart", async () => {
  const { services, restartApp } = await createRunningDownload();
  await services.downloads.pauseDownload("le-rocher");

  const { store } = await restartApp();

  expect(store.get(bytesDoneByAreaIdAtom)["le-rocher"]).toBeCloseTo(2_000_000, -5);
});

it("resumes a paused download where it stopped", async () => {
  const { server, services, hasFile } = await createRunningDownload();
  await services.downloads.pauseDownload("le-rocher");

  await services.downloads.resumeDownload("le-rocher");
  await waitUntilFinished(services);

  expect(server.takeRequestedBytes()).toBeCloseTo(3_000_000, -5);
  expect(hasFile(AUDIO)).toBe(true);
});

it("removes the record of a cancelled download", async () => {
  const { services } = await createRunningDownload();

  await services.downloads.cancelDownload("le-rocher");

  expect(services.store.get(downloadsAtom)).toEqual([]);
});

it("removes the partial files of a cancelled download", async () => {
  const { adapters, services } = await createRunningDownload();

  await services.downloads.cancelDownload("le-rocher");

  expect(adapters.fileStorage.contentsByPath.size).toBe(0);
});

it("removes the files of a deleted download", async () => {
  const { adapters, area, services } = await createDownloadFixture();
  await downloadArea(services, area);

  await services.downloads.deleteDownload("le-rocher");

  expect(adapters.fileStorage.contentsByPath.size).toBe(0);
});

it("removes the stored record of a deleted download", async () => {
  const { area, services, restartApp } = await createDownloadFixture();
  await downloadArea(services, area);

  await services.downloads.deleteDownload("le-rocher");

  expect((await restartApp()).store.get(downloadsAtom)).toEqual([]);
});

it("resolves media to the server again after a deletion", async () => {
  const { area, services } = await createDownloadFixture();
  await downloadArea(services, area);

  await services.downloads.deleteDownload("le-rocher");

  expect(services.api.resolveMediaUrl(area.coverUrl)).toBe("https://api.waytale.test/media/cover.jpg");
});

it("keeps a file that another download shares", async () => {
  const { adapters, area, services } = await createDownloadFixture();
  servePackages(adapters.network, OTHER_AREA);
  await downloadArea(services, area);
  await downloadArea(services, OTHER_AREA);

  await services.downloads.deleteDownload("le-rocher");

  const coverUri = services.api.resolveMediaUrl(OTHER_AREA.coverUrl);
  expect(adapters.fileStorage.readUri(coverUri)).toBe("Content of /media/cover.jpg");
});
