import * as fc from "fast-check";
import { buildFacility, buildSpot, buildSpots } from "@/test/builders/catalog";
import { getGridPosition } from "@/test/builders/path-network";
import { layoutPins } from "../pin-layout";

const STREET_ZOOM = { zoom: 17, filter: null, highlightedIds: [] };
const CITY_ZOOM = { ...STREET_ZOOM, zoom: 12 };

const getIds = (places: { id: string }[]) => places.map(({ id }) => id);

it("shows each spot when zoomed in", () => {
  expect(getIds(layoutPins(buildSpots(3), [], STREET_ZOOM).spots)).toEqual(["spot-1", "spot-2", "spot-3"]);
});

it("merges spots into a cluster when zoomed out", () => {
  const { clusters } = layoutPins(buildSpots(3), [], CITY_ZOOM);

  expect(clusters.map((cluster) => getIds(cluster.spots))).toEqual([["spot-1", "spot-2", "spot-3"]]);
});

it("keeps the id of a cluster when a spot outside it is highlighted", () => {
  const spots = [buildSpot({ order: 100 }), ...buildSpots(3)];
  const initialIds = getIds(layoutPins(spots, [], CITY_ZOOM).clusters);

  const { clusters } = layoutPins(spots, [], { ...CITY_ZOOM, highlightedIds: ["spot-100"] });

  expect(getIds(clusters)).toEqual(initialIds);
});

it("keeps a highlighted spot out of clusters", () => {
  const layout = layoutPins(buildSpots(3), [], { ...CITY_ZOOM, highlightedIds: ["spot-2"] });

  expect(getIds(layout.spots)).toEqual(["spot-2"]);
});

it.each([STREET_ZOOM, CITY_ZOOM])("hides every other pin under a facility filter at zoom $zoom", (options) => {
  const toilet = buildFacility({ id: "toilet", kind: "toilet" });
  const exit = buildFacility({ id: "exit", kind: "exit" });

  const layout = layoutPins(buildSpots(3), [toilet, exit], { ...options, filter: "toilet" });

  expect(layout).toEqual({ spots: [], clusters: [], facilities: [toilet] });
});

it("hides a facility that a spot's pin would cover", () => {
  const covered = buildFacility({ id: "covered", ...getGridPosition(5, 0) });
  const clear = buildFacility({ id: "clear", ...getGridPosition(50, 0) });

  expect(getIds(layoutPins([buildSpot()], [covered, clear], STREET_ZOOM).facilities)).toEqual(["clear"]);
});

it("prefers a toilet to another facility beside it", () => {
  const ticketOffice = buildFacility({ id: "ticket", kind: "ticket", ...getGridPosition(0, 0) });
  const toilet = buildFacility({ id: "toilet", kind: "toilet", ...getGridPosition(5, 0) });

  expect(getIds(layoutPins([], [ticketOffice, toilet], STREET_ZOOM).facilities)).toEqual(["toilet"]);
});

it("shows a covered facility once it is highlighted", () => {
  const covered = buildFacility({ id: "covered", ...getGridPosition(5, 0) });

  const layout = layoutPins([buildSpot()], [covered], { ...STREET_ZOOM, highlightedIds: ["covered"] });

  expect(getIds(layout.facilities)).toEqual(["covered"]);
});

it("puts every spot in exactly one pin at any zoom", () => {
  const anyPoints = fc.array(fc.tuple(fc.nat(500), fc.nat(500)), { maxLength: 30 });

  const property = fc.property(anyPoints, fc.double({ min: 0, max: 21, noNaN: true }), (points, zoom) => {
    const spots = points.map((point, index) => buildSpot({ order: index + 1, ...getGridPosition(...point) }));
    const layout = layoutPins(spots, [], { ...STREET_ZOOM, zoom });
    const shownSpots = [...layout.spots, ...layout.clusters.flatMap((cluster) => cluster.spots)];
    expect(getIds(shownSpots).sort()).toEqual(getIds(spots).sort());
  });

  return fc.assert(property, { seed: 1, numRuns: 100 });
});
