import { entitlementAtom } from "@/atoms/entitlement-atom";
import { buildArea } from "@/test/builders/catalog";
import { buildEntitlement } from "@/test/builders/membership";
import { downloadArea } from "@/test/download-area";
import { buildBytes, createDownloadFixture } from "@/test/download-fixture";
import { buildErrorResponse } from "@/test/fakes/fake-network";

const AUDIO = buildBytes(5_000_000);

function corruptCover(bytes: Buffer) {
  return Buffer.from(
    bytes.toString("latin1").replace("Content of /media/cover.jpg", "Corrupt of /media/cover.jpg"),
    "latin1",
  );
}

describe("free space", () => {
  it.each([
    { freeBytes: 54_199_999, expectedStatus: "failed" },
    { freeBytes: 54_200_000, expectedStatus: "done" },
  ])("a 4.2 MB package is $expectedStatus with $freeBytes bytes free", async ({ freeBytes, expectedStatus }) => {
    const { adapters, area, services } = await createDownloadFixture(buildArea({ packageBytes: 4_200_000 }));
    services.store.set(entitlementAtom, buildEntitlement(adapters.clock.getNowMs()));
    adapters.fileStorage.setFreeBytes(freeBytes);

    const { status } = await downloadArea(services, area);

    expect(status).toBe(expectedStatus);
  });

  it("refuses the second of two 200 MB areas with 300 MB free, and states the space needed", async () => {
    const { adapters, area, services } = await createDownloadFixture(buildArea({ freePackageBytes: 200_000_000 }));
    adapters.fileStorage.setFreeBytes(300_000_000);
    adapters.network.setCondition("offline");
    await services.downloads.startDownload(area);

    await services.downloads.startDownload({ ...area, id: "central-park" });

    expect(services.downloads.findDownload("le-rocher").status).toBe("queued");
    expect(services.downloads.findDownload("central-park").failure).toEqual({
      reason: "space",
      missingBytes: 150_000_000,
    });
  });

  it("stops when another app fills the disk during a download", async () => {
    const files = { "/media/track-1.m4a": AUDIO };
    const { adapters, area, server, services } = await createDownloadFixture(buildArea(), { files });
    server.setBodyFactory((bytes) => {
      adapters.fileStorage.setFreeBytes(17_500_000);
      return bytes;
    });

    const { failure } = await downloadArea(services, area);

    expect(failure).toEqual({ reason: "space", missingBytes: 38_000_000 });
  });

  it("succeeds on a retry after space has been freed", async () => {
    const { adapters, area, services } = await createDownloadFixture();
    adapters.fileStorage.setFreeBytes(0);
    await downloadArea(services, area);
    adapters.fileStorage.setFreeBytes(100_000_000);

    const { status } = await downloadArea(services, area);

    expect(status).toBe("done");
  });

  it("does not send a refusal to the crash reporter", async () => {
    const { adapters, area, services } = await createDownloadFixture();
    adapters.fileStorage.setFreeBytes(0);

    await downloadArea(services, area);

    expect(adapters.crashReporter.capturedErrors).toEqual([]);
  });
});

describe("integrity", () => {
  it("fetches only the corrupt file again", async () => {
    const { area, server, services } = await createDownloadFixture();
    const createBody = jest.fn((bytes) => bytes).mockImplementationOnce(corruptCover);
    server.setBodyFactory(createBody);

    const { status } = await downloadArea(services, area);

    expect(status).toBe("done");
    expect(createBody).toHaveBeenLastCalledWith(Buffer.from("Content of /media/cover.jpg"));
  });

  it("fails when a file is corrupt three times", async () => {
    const { area, server, services } = await createDownloadFixture();
    const createBody = jest.fn(corruptCover);
    server.setBodyFactory(createBody);

    const download = await downloadArea(services, area);

    expect(download).toMatchObject({ status: "failed", failure: { reason: "corrupt" }, installed: null });
    expect(createBody).toHaveBeenCalledTimes(3);
  });

  it("refuses a package with an entry named ../x", async () => {
    const { adapters, area, server, services } = await createDownloadFixture();
    const { entries } = server.freeManifest;
    const manifest = { ...server.freeManifest, entries: [...entries, { ...entries[0], name: "../x" }] };
    adapters.network.addRoute("GET", "/areas/le-rocher/package/manifest", () => manifest);

    const { failure } = await downloadArea(services, area);

    expect(failure).toEqual({ reason: "corrupt" });
    expect(adapters.fileStorage.contentsByPath.size).toBe(0);
  });

  it("is no longer complete when its files are missing at start-up", async () => {
    const { adapters, area, services, restartApp } = await createDownloadFixture();
    await downloadArea(services, area);
    adapters.fileStorage.contentsByPath.clear();

    const { downloads } = await restartApp();

    expect(downloads.findDownload("le-rocher")).toMatchObject({ failure: { reason: "corrupt" }, installed: null });
  });
});

it.each([
  { status: 404, code: "not_found", expectedReason: "removed" },
  { status: 500, code: "internal_error", expectedReason: "unknown" },
])("fails as $expectedReason when the server answers $status", async ({ status, code, expectedReason }) => {
  const { adapters, area, services } = await createDownloadFixture();
  adapters.network.addRoute("GET", "/areas/le-rocher/package/manifest", () => buildErrorResponse(status, code));

  const { failure } = await downloadArea(services, area);

  expect(failure).toEqual({ reason: expectedReason });
});
