import { buildTrip } from "@/test/builders/trip";
import { listLegEndpoints } from "../legs";
import { getRouteStaleReason } from "../route-download";
import { removeStop, updateStop } from "../trip-edits";

const TRIP = buildTrip([["A", "B", "C"]]);
const DOWNLOAD = {
  tripId: TRIP.id,
  legKeys: listLegEndpoints(TRIP.stops).map(({ key }) => key),
  language: "en",
  storedStoryCount: 4,
  lockedStoryCount: 5,
  removedAreaIds: [],
};

it.each([
  ["a note is added", updateStop(TRIP, "A", { note: "Early" }), {}, null],
  ["the last stop is removed", removeStop(TRIP, "C"), {}, null],
  ["a removal joins two other stops", removeStop(TRIP, "B"), {}, "route"],
  ["a pass is bought", TRIP, { canPlayPaidStories: true }, "access"],
  ["the language changes", TRIP, { language: "zh" }, "language"],
])("decides whether a download is stale after %s", (_, trip, changes, expectedReason) => {
  const conditions = { language: "en", canPlayPaidStories: false, ...changes };

  expect(getRouteStaleReason(DOWNLOAD, trip, conditions)).toBe(expectedReason);
});
