import { decode } from "@googlemaps/polyline-codec";
import { nextStoryAtom } from "@/atoms/drive-atoms";
import type { DriveStory } from "@/domain/drive/drive-story";
import { buildRoadStory, getRoadPosition } from "@/test/builders/drive-story";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { createDriveHarness } from "@/test/guide/drive-harness";

const DESTINATION = { name: "Menton", ...getRoadPosition(90_000) };

/** The API lists `routeStories` along any route, and both lists around any position. */
async function createRouteHarness(routeStories: DriveStory[], otherStories: DriveStory[]) {
  const stories = [...routeStories, ...otherStories];
  const harness = await createDriveHarness(stories);
  const { network } = harness.adapters;
  network.addRoute("GET", "/route", () => ({ path: [getRoadPosition(0), DESTINATION] }));
  network.addRoute("GET", "/drive-stories", ({ query }) => ({
    stories: query.route ? routeStories : stories,
    nextCursor: null,
  }));
  return { ...harness, network };
}

it("prefers a story along the route to a nearer one", async () => {
  const harness = await createRouteHarness([buildRoadStory("route", 1500)], [buildRoadStory("near", 1000)]);
  await harness.drive.startDrive(DESTINATION);

  await harness.driveFor(5);

  expect(harness.getPlayedTitles()).toEqual(["route"]);
});

it("prefers a story along the straight line outside routing coverage", async () => {
  const harness = await createRouteHarness([buildRoadStory("route", 1500)], [buildRoadStory("near", 1000)]);
  harness.network.addRoute("GET", "/route", () => buildErrorResponse(422, "route_not_covered"));
  await harness.drive.startDrive(DESTINATION);

  await harness.driveFor(5);

  expect(harness.getPlayedTitles()).toEqual(["route"]);
});

it("prefers a story ahead to one behind on the route", async () => {
  const harness = await createRouteHarness([buildRoadStory("behind", -500)], [buildRoadStory("ahead", 1000)]);
  await harness.drive.startDrive(DESTINATION);

  await harness.driveFor(5);

  expect(harness.getPlayedTitles()).toEqual(["ahead"]);
});

it("names the route's story as next, although six others are nearer", async () => {
  const otherStories = Array.from({ length: 6 }, (_, index) => buildRoadStory(`other-${index}`, 5000));
  const harness = await createRouteHarness([buildRoadStory("route", 9000)], otherStories);
  await harness.drive.startDrive(DESTINATION);

  await harness.driveFor(5);

  expect(harness.store.get(nextStoryAtom)?.story.id).toBe("route");
});

it("plays a story 35 km along the route after the signal is lost", async () => {
  const harness = await createRouteHarness([buildRoadStory("route", 35_000)], []);
  await harness.drive.startDrive(DESTINATION);
  await harness.driveFor(5);
  harness.network.setCondition("offline");

  await harness.driveFor(830, 40);

  expect(harness.getPlayedTitles()).toEqual(["route"]);
});

it("requests the route again after 10 km", async () => {
  const harness = await createRouteHarness([], []);
  await harness.drive.startDrive(DESTINATION);

  await harness.driveFor(260, 40);

  expect(harness.network.requestLog.filter((request) => request === "GET /route")).toHaveLength(2);
});

it("stops preferring the previous route when the destination changes offline", async () => {
  const harness = await createRouteHarness([buildRoadStory("route", 1500)], [buildRoadStory("near", 1000)]);
  await harness.drive.startDrive(DESTINATION);
  await harness.driveFor(5, 0);
  harness.network.setCondition("offline");

  harness.drive.setDestination({ name: "Nice", ...getRoadPosition(-20_000) });
  await harness.driveFor(5);

  expect(harness.getPlayedTitles()).toEqual(["near"]);
});

it("finds stories from the car to the start of a planned path, then along it", async () => {
  const { driveStories, network } = await createRouteHarness([], []);
  const requestedLongitudes = [];
  network.addRoute("GET", "/route", () => buildErrorResponse(422, "route_not_covered"));
  network.addRoute("GET", "/drive-stories", ({ query }) => {
    requestedLongitudes.push(decode(query.route).map(([, lng]) => lng));
    return { stories: [], nextCursor: null };
  });
  const [carPosition, firstStop, lastStop] = [7, 8, 9].map((lng) => ({ lat: 43, lng }));

  await driveStories.findStoriesToDestination(carPosition, { name: "Genoa", ...lastStop, path: [firstStop, lastStop] });

  expect(requestedLongitudes).toEqual([
    [7, 8],
    [8, 9],
  ]);
});

it("repeats no story when the destination changes", async () => {
  const harness = await createRouteHarness([buildRoadStory("A", 1000)], []);
  await harness.drive.startDrive(null);
  await harness.driveFor(5);

  await harness.drive.startDrive(DESTINATION);
  await harness.driveFor(160, 5);

  expect(harness.getPlayedTitles()).toEqual(["A"]);
});
