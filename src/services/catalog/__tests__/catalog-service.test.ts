import { NetworkError } from "@/api/errors";
import { QUERY_KEYS } from "@/constants/query-keys";
import { buildArea, buildFacility, buildRoute } from "@/test/builders/catalog";
import { downloadArea } from "@/test/download-area";
import { createDownloadFixture, NEWER_VERSION, translateArea } from "@/test/download-fixture";
import { flushPromises } from "@/test/flush-promises";

const PATH_NETWORK = { nodes: [[43.731, 7.423]], ways: [] };
const AREA = buildArea({
  facilities: [buildFacility()],
  routes: [buildRoute()],
  narrationLanguages: ["en", "zh"],
  pathNetworkUrl: "/media/paths.json",
});

async function createInstalledDownload() {
  const files = { "/media/paths.json": JSON.stringify(PATH_NETWORK) };
  const fixture = await createDownloadFixture(AREA, { files, translations: [translateArea(AREA)] });
  await downloadArea(fixture.services, AREA);
  return { ...fixture, catalog: fixture.services.catalog };
}

async function restartWithNetwork(condition: string) {
  const fixture = await createInstalledDownload();
  fixture.adapters.network.setCondition(condition);
  const services = await fixture.restartApp();
  return { ...fixture, services, catalog: services.catalog };
}

describe.each(["offline", "unresponsive", "captive-portal"])("after a cold start with the network %s", (condition) => {
  it("returns the downloaded area with its spots, facilities and routes", async () => {
    const { catalog } = await restartWithNetwork(condition);

    expect(await catalog.getArea("le-rocher", "en")).toEqual(AREA);
  });

  it("returns a track's audio and transcript", async () => {
    const { adapters, catalog } = await restartWithNetwork(condition);

    const { mediaUrl, transcript } = await catalog.getTrackPlayback("track-1", "en");

    expect(adapters.fileStorage.readUri(mediaUrl)).toBe("Content of /media/track-1.m4a");
    expect(transcript).toBe("The story of Spot 1.");
  });

  it.each(["/media/overlay.jpg", "/media/spot-4.jpg"])("resolves %s to its file", async (url) => {
    const { adapters, services } = await restartWithNetwork(condition);

    expect(adapters.fileStorage.readUri(services.api.resolveMediaUrl(url))).toBe(`Content of ${url}`);
  });

  it("returns the path network", async () => {
    const { catalog } = await restartWithNetwork(condition);

    expect(await catalog.getPathNetwork(AREA)).toEqual(PATH_NETWORK);
  });
});

it("finds the audio after the document directory has moved", async () => {
  const { adapters, readTrackAudio, restartApp } = await createInstalledDownload();
  adapters.fileStorage.setRootUri("file:///new-container/documents");

  await restartApp();

  expect(await readTrackAudio("track-1")).toBe("Content of /media/track-1.m4a");
});

it("streams a track that the download lacks", async () => {
  const { catalog } = await createInstalledDownload();

  expect(await catalog.getTrackPlayback("track-4", "en")).toMatchObject({ mediaUrl: "/media/track-4.m4a" });
});

it("keeps returning the downloaded version until it is updated", async () => {
  const { catalog, server } = await createInstalledDownload();
  server.publishArea({ ...AREA, name: "The Rock", updatedAt: NEWER_VERSION });
  await catalog.getArea("le-rocher", "en");
  await flushPromises();

  expect(await catalog.getArea("le-rocher", "en")).toMatchObject({ name: "Le Rocher" });
});

describe("in a language other than the download's", () => {
  it("returns the download at once", async () => {
    const { catalog } = await createInstalledDownload();

    const area = await catalog.getArea("le-rocher", "zh");

    expect(area.name).toBe("Le Rocher");
  });

  it("puts the translation in the area's query", async () => {
    const { catalog, services } = await createInstalledDownload();

    await catalog.getArea("le-rocher", "zh");
    await flushPromises();

    expect(services.queryClient.getQueryData(QUERY_KEYS.area("le-rocher", "zh")).name).toBe("摩纳哥岩");
  });

  it("streams the audio, duration and transcript of that language together", async () => {
    const { catalog } = await createInstalledDownload();

    expect(await catalog.getTrackPlayback("track-1", "zh")).toMatchObject({
      mediaUrl: "/media/track-1-zh.m4a",
      track: { durationSec: 45 },
      transcript: "The story of 讲解.",
    });
  });

  it.each(["offline", "unresponsive"])("plays the downloaded language within 2 s when %s", async (condition) => {
    const { readTrackAudio } = await restartWithNetwork(condition);

    const audio = readTrackAudio("track-1", "zh");
    await jest.advanceTimersByTimeAsync(2000);

    expect(await audio).toBe("Content of /media/track-1.m4a");
  });
});

describe("the path network of an area that is not downloaded", () => {
  it("is fetched and parsed once", async () => {
    const { adapters, services } = await createDownloadFixture(AREA);
    adapters.network.addRoute("GET", "/media/paths.json", () => PATH_NETWORK);

    const firstNetwork = await services.catalog.getPathNetwork(AREA);
    const secondNetwork = await services.catalog.getPathNetwork(AREA);

    expect(secondNetwork).toBe(firstNetwork);
    expect(adapters.network.requestLog).toEqual(["GET /media/paths.json"]);
  });

  it("is requested again after a failure", async () => {
    const { adapters, services } = await createDownloadFixture(AREA);
    await services.catalog.getPathNetwork(AREA).catch(() => null);
    adapters.network.addRoute("GET", "/media/paths.json", () => PATH_NETWORK);

    expect(await services.catalog.getPathNetwork(AREA)).toEqual(PATH_NETWORK);
  });
});

describe("search", () => {
  it("returns the API's results when it answers", async () => {
    const { adapters, catalog } = await createInstalledDownload();
    adapters.network.addRoute("GET", "/search", () => ({ areas: [], cities: [{ id: "monaco" }] }));

    expect(await catalog.searchCatalog("rocher", "en")).toEqual({ areas: [], cities: [{ id: "monaco" }] });
  });

  it.each(["offline", "unresponsive"])("finds a downloaded area within 2 s when %s", async (condition) => {
    const { catalog } = await restartWithNetwork(condition);

    const results = catalog.searchCatalog("roch", "en");
    await jest.advanceTimersByTimeAsync(2000);

    expect(await results).toEqual({ areas: [AREA], cities: [] });
  });

  it("rejects offline when no download matches", async () => {
    const { catalog } = await restartWithNetwork("offline");

    await expect(catalog.searchCatalog("louvre", "en")).rejects.toThrow(NetworkError);
  });
});
