import { routeDownloadsAtom, tripTransfersAtom } from "@/atoms/trip-atoms";
import { getDayDestination } from "@/domain/trip/day-destination";
import { listLegEndpoints } from "@/domain/trip/legs";
import { createRestartedAdapters } from "@/test/app-lifecycle";
import { buildArea, buildTrackPlayback } from "@/test/builders/catalog";
import { buildRoadStory, getRoadPosition } from "@/test/builders/drive-story";
import type { StopInput } from "@/test/builders/trip";
import { waitUntilFinished } from "@/test/download-area";
import { servePackages } from "@/test/fake-api/serve-packages";
import { serveRoutes } from "@/test/fake-api/serve-routes";
import { serveTracks } from "@/test/fake-api/serve-tracks";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { flushPromises } from "@/test/flush-promises";
import { createDriveHarness } from "@/test/guide/drive-harness";
import { saveTrip } from "@/test/trip/trip-phone";
import { waitForAtom } from "@/test/wait-for-atom";

const STORIES = [buildRoadStory("A", 3000), buildRoadStory("B", 7000), buildRoadStory("C", 11_000, { isFree: false })];
const ROAD_DAY = ["Start", "Coffee", { name: "End", ...getRoadPosition(12_000) }];

async function createTripHarness(days: StopInput[][] = [ROAD_DAY]) {
  const harness = await createDriveHarness(STORIES);
  serveRoutes(harness.adapters.network);
  return { ...harness, trip: await saveTrip(harness, days) };
}

function waitForRouteDownloads(store) {
  return waitForAtom(store, routeDownloadsAtom, (downloads) => downloads.length > 0);
}

it("plays a downloaded trip's stories with the network off from start to finish", async () => {
  const { adapters, grantMembership, tripDownloads, trip } = await createTripHarness();
  grantMembership();
  await tripDownloads.downloadTrip(trip);
  const offlineAdapters = await createRestartedAdapters(adapters);
  offlineAdapters.network.setCondition("offline");
  const harness = await createDriveHarness(STORIES, offlineAdapters);
  harness.grantMembership();

  const legs = await Promise.all(listLegEndpoints(trip.stops).map((endpoints) => harness.legs.getLeg(endpoints, "en")));
  await harness.drive.startDrive(getDayDestination({ stops: trip.stops, legs }));
  await harness.driveFor(720);
  harness.drive.stopDrive();

  expect(harness.getSummaryIds()).toEqual({ played: ["A", "B", "C"], missed: [], locked: [] });
});

it("counts the stories that a non-member cannot download", async () => {
  const { store, tripDownloads, trip } = await createTripHarness();

  await tripDownloads.downloadTrip(trip);

  expect(store.get(routeDownloadsAtom)).toMatchObject([{ storedStoryCount: 2, lockedStoryCount: 1 }]);
});

it("stores the legs of every day", async () => {
  const { adapters, legs, tripDownloads, trip } = await createTripHarness([ROAD_DAY, ["Hotel", "Airport"]]);

  await tripDownloads.downloadTrip(trip);
  adapters.network.setCondition("offline");

  expect(await legs.getLeg(listLegEndpoints(trip.stops).at(-1), "en")).toMatchObject({ distanceM: 11_000 });
});

it("stores the stories between one day's last stop and the next day's first", async () => {
  const { store, tripDownloads, trip } = await createTripHarness([["Hotel"], [ROAD_DAY.at(-1)]]);

  await tripDownloads.downloadTrip(trip);

  expect(store.get(routeDownloadsAtom)).toMatchObject([{ storedStoryCount: 2 }]);
});

it("downloads the trip's areas", async () => {
  const harness = await createTripHarness([[{ name: "Le Rocher", kind: "area", refId: "le-rocher" }]]);
  servePackages(harness.adapters.network, buildArea());

  await harness.tripDownloads.downloadTrip(harness.trip);

  expect(await waitUntilFinished(harness)).toMatchObject({ status: "done" });
});

it("skips an area that has left the catalog", async () => {
  const { store, tripDownloads, trip } = await createTripHarness([
    [{ name: "Closed", kind: "area", refId: "closed" }, "B"],
  ]);

  await tripDownloads.downloadTrip(trip);

  expect(store.get(routeDownloadsAtom)).toMatchObject([{ removedAreaIds: ["closed"] }]);
});

it("stores the introductions of the scenery", async () => {
  const { adapters, catalog, tripDownloads, trip } = await createTripHarness();
  const { track } = buildRoadStory("intro", 0);
  serveTracks(adapters.network, [track]);
  serveRoutes(adapters.network, [buildArea({ introTrack: track })]);

  await tripDownloads.downloadTrip(trip);
  adapters.network.setCondition("offline");

  expect((await catalog.getTrackPlayback(track.id, "en")).mediaUrl).toMatch(/^file:/);
});

it("publishes an error that a retry would not fix", async () => {
  const { adapters, store, tripDownloads, trip } = await createTripHarness();
  adapters.network.addRoute("GET", "/drive-stories", () => buildErrorResponse(400, "invalid_request"));

  await tripDownloads.downloadTrip(trip);

  expect(store.get(tripTransfersAtom)[trip.id]).toMatchObject({ status: "failed", error: { code: "invalid_request" } });
});

describe("when the connection drops during the second story", () => {
  async function createInterruptedDownload(days?: StopInput[][]) {
    const harness = await createTripHarness(days);
    const { network } = harness.adapters;
    const { track } = STORIES[1];
    servePackages(network, buildArea());
    network.addRoute("GET", `/tracks/${track.id}/playback`, () => {
      network.setCondition("offline");
      return buildTrackPlayback(track);
    });
    await harness.tripDownloads.downloadTrip(harness.trip);
    serveTracks(network, [track]);
    return harness;
  }

  it("waits", async () => {
    const { store, trip } = await createInterruptedDownload();

    expect(store.get(tripTransfersAtom)[trip.id]).toEqual({ status: "waiting" });
  });

  it("continues on reconnect", async () => {
    const { adapters, store } = await createInterruptedDownload();

    adapters.network.setCondition("online");

    expect(await waitForRouteDownloads(store)).toMatchObject([{ storedStoryCount: 2 }]);
  });

  it("continues after a restart", async () => {
    const { adapters } = await createInterruptedDownload();

    const { store } = await createDriveHarness(STORIES, await createRestartedAdapters(adapters));

    expect(await waitForRouteDownloads(store)).toMatchObject([{ storedStoryCount: 2 }]);
  });

  it("does not queue again an area that the user has deleted since", async () => {
    const area = { name: "Le Rocher", kind: "area", refId: "le-rocher" } as const;
    const { adapters, downloads, store } = await createInterruptedDownload([[area, ...ROAD_DAY]]);
    await downloads.deleteDownload("le-rocher");

    adapters.network.setCondition("online");
    await waitForRouteDownloads(store);

    expect(downloads.findDownload("le-rocher")).toBeUndefined();
  });

  it("stores nothing more once the user has deleted the download", async () => {
    const { adapters, tripDownloads, trip } = await createInterruptedDownload();
    await tripDownloads.deleteRouteDownload(trip.id);

    adapters.network.setCondition("online");
    await flushPromises();

    expect(await adapters.fileStorage.listFiles("tracks")).toEqual([]);
  });
});

it("deletes the stories of a deleted trip", async () => {
  const { adapters, tripDownloads, trips, trip } = await createTripHarness();
  await tripDownloads.downloadTrip(trip);

  await trips.deleteTrip(trip.id);
  await flushPromises();

  expect(await adapters.fileStorage.listFiles("tracks")).toEqual([]);
});
