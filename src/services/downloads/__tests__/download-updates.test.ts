import { entitlementAtom } from "@/atoms/entitlement-atom";
import { enterForeground } from "@/test/app-lifecycle";
import { buildArea } from "@/test/builders/catalog";
import { downloadArea } from "@/test/download-area";
import { buildBytes, createDownloadFixture, NEWER_VERSION, translateArea } from "@/test/download-fixture";
import { serveAccounts } from "@/test/fake-api/serve-accounts";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { flushPromises } from "@/test/flush-promises";

const AREA = buildArea({ narrationLanguages: ["en", "zh"] });
const FILES = { "/media/overlay.jpg": buildBytes(1_000_000), "/media/track-4.m4a": buildBytes(300_000, "paid") };
const NEW_AUDIO = buildBytes(3_000_000, "new audio");

async function createInstalledDownload() {
  const fixture = await createDownloadFixture(AREA, { files: FILES, translations: [translateArea(AREA)] });
  await downloadArea(fixture.services, AREA);
  fixture.server.takeRequestedBytes();
  return fixture;
}

async function createStaleDownload() {
  const fixture = await createInstalledDownload();
  const files = { ...FILES, "/media/track-1.m4a": NEW_AUDIO };
  fixture.server.publishArea({ ...AREA, name: "The Rock", updatedAt: NEWER_VERSION }, { files });
  await fixture.services.catalog.getArea("le-rocher", "en");
  await flushPromises();
  return fixture;
}

describe("a newer catalog version", () => {
  it("makes the download stale when the area is opened", async () => {
    const { services } = await createStaleDownload();

    expect(services.downloads.findDownload("le-rocher")).toMatchObject({ status: "stale", staleReason: "version" });
  });

  it("is found at start-up without opening the area", async () => {
    const { server, restartApp } = await createInstalledDownload();
    server.publishArea({ ...AREA, updatedAt: NEWER_VERSION });

    const { downloads } = await restartApp();
    await flushPromises();

    expect(downloads.findDownload("le-rocher").status).toBe("stale");
  });

  it.each([
    { elapsedMin: 59, expectedStatus: "done" },
    { elapsedMin: 60, expectedStatus: "stale" },
  ])(
    "leaves it $expectedStatus on a foreground $elapsedMin min after a check",
    async ({ elapsedMin, expectedStatus }) => {
      const { adapters, server, restartApp } = await createInstalledDownload();
      const { downloads } = await restartApp();
      await flushPromises();
      server.publishArea({ ...AREA, updatedAt: NEWER_VERSION });

      adapters.clock.advanceTime(elapsedMin * 60_000);
      await enterForeground(adapters);

      expect(downloads.findDownload("le-rocher").status).toBe(expectedStatus);
    },
  );
});

describe("an update", () => {
  it("fetches only the changed files", async () => {
    const { server, services } = await createStaleDownload();

    const download = await downloadArea(services, AREA);

    expect(download).toMatchObject({ status: "done", area: { name: "The Rock" } });
    expect(server.takeRequestedBytes()).toBeCloseTo(3_000_000, -5);
  });

  it("deletes the replaced files", async () => {
    const { services, hasFile } = await createStaleDownload();

    await downloadArea(services, AREA);
    await flushPromises();

    expect(hasFile(Buffer.from("Content of /media/track-1.m4a"))).toBe(false);
  });

  it("leaves only the old version's files when it is cancelled", async () => {
    const { adapters, services, blockAtOffset, readTrackAudio } = await createStaleDownload();
    const oldPaths = await adapters.fileStorage.listFiles("areas");
    await Promise.all([blockAtOffset(2_500_000), services.downloads.resumeDownload("le-rocher")]);

    await services.downloads.cancelDownload("le-rocher");

    expect(services.downloads.findDownload("le-rocher").status).toBe("stale");
    expect(await adapters.fileStorage.listFiles("areas")).toEqual(oldPaths);
    expect(await readTrackAudio("track-1")).toBe("Content of /media/track-1.m4a");
  });

  it("leaves only the old version's files when it fails", async () => {
    const { adapters, server, services, readTrackAudio } = await createStaleDownload();
    const oldPaths = await adapters.fileStorage.listFiles("areas");
    server.setBodyFactory((bytes) => {
      adapters.network.addRoute("GET", "/areas/le-rocher/package", () => buildErrorResponse(500, "internal_error"));
      return bytes;
    });

    const { status } = await downloadArea(services, AREA);
    await flushPromises();

    expect(status).toBe("failed");
    expect(await adapters.fileStorage.listFiles("areas")).toEqual(oldPaths);
    expect(await readTrackAudio("track-1")).toBe("Content of /media/track-1.m4a");
  });
});

describe("access", () => {
  it("gives a non-member the map and the free tracks", async () => {
    const { services, hasFile } = await createInstalledDownload();

    expect(services.downloads.findDownload("le-rocher")).toMatchObject({ status: "done", isFreePartOnly: true });
    expect([hasFile(FILES["/media/overlay.jpg"]), hasFile(FILES["/media/track-4.m4a"])]).toEqual([true, false]);
  });

  it.each([
    { areaId: "le-rocher", expectedState: { status: "stale", staleReason: "access" } },
    { areaId: "central-park", expectedState: { status: "done" } },
  ])("is $expectedState.status after a purchase of $areaId", async ({ areaId, expectedState }) => {
    const { adapters, services } = await createInstalledDownload();
    serveAccounts(adapters);

    await services.purchases.purchasePlan("area-unlock", areaId);

    expect(services.downloads.findDownload("le-rocher")).toMatchObject(expectedState);
  });

  it("fetches only the paid tracks after a purchase", async () => {
    const { adapters, server, services } = await createInstalledDownload();
    serveAccounts(adapters);
    await services.purchases.purchasePlan("area-unlock", "le-rocher");

    const download = await downloadArea(services, AREA);

    expect(download).toMatchObject({ status: "done", isFreePartOnly: false });
    expect(server.takeRequestedBytes()).toBeCloseTo(300_000, -4);
  });

  it("falls back to the free package when the server no longer grants access", async () => {
    const { adapters, area, server, services } = await createDownloadFixture();
    serveAccounts(adapters);
    await services.purchases.purchasePlan("area-unlock", "central-park");
    services.store.set(entitlementAtom, (entitlement) => ({ ...entitlement, areaIds: ["le-rocher"] }));
    adapters.network.addRoute("GET", "/areas/le-rocher/package/manifest", ({ query }) =>
      query.access === "full" ? buildErrorResponse(403, "content_locked") : server.freeManifest,
    );

    const download = await downloadArea(services, area);

    expect(download).toMatchObject({ status: "done", isFreePartOnly: true });
  });
});

describe("a language change", () => {
  it("makes the download stale", async () => {
    const { services } = await createInstalledDownload();

    await services.settings.updateSettings({ language: "zh" });

    expect(services.downloads.findDownload("le-rocher")).toMatchObject({ status: "stale", staleReason: "language" });
  });

  it("replaces the narration", async () => {
    const { services, readTrackAudio } = await createInstalledDownload();
    await services.settings.updateSettings({ language: "zh" });

    await downloadArea(services, AREA);

    expect(await readTrackAudio("track-1", "zh")).toBe("Content of /media/track-1-zh.m4a");
  });

  it("does not fetch the images again", async () => {
    const { server, services } = await createInstalledDownload();
    await services.settings.updateSettings({ language: "zh" });

    await downloadArea(services, AREA);

    expect(server.takeRequestedBytes()).toBeLessThan(20_000);
  });

  it("is done after an update although the area lacks the language", async () => {
    const { area, services } = await createDownloadFixture();
    await downloadArea(services, area);
    await services.settings.updateSettings({ language: "zh" });

    const { status } = await downloadArea(services, area);

    expect(status).toBe("done");
  });
});
