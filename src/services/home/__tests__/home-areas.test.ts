import type { Area } from "@/api/types";
import { createServices } from "@/app/create-services";
import type { Position } from "@/domain/geo/position";
import { AREA_CENTER, buildArea, offsetPosition } from "@/test/builders/catalog";
import { createCatalogAdapters } from "@/test/create-catalog-adapters";
import { loadHomeAreas } from "../home-areas";

/** The boundary has one vertex at `radiusM` in each cardinal direction, so it covers half of its bounds. */
function buildRhombusArea(id: string, center: Position, radiusM: number) {
  const boundary = [0, 90, 180, 270].map((bearingDeg) => offsetPosition(center, radiusM, bearingDeg));
  const [north, east, south, west] = boundary;
  const bounds = { swLat: south.lat, swLng: west.lng, neLat: north.lat, neLng: east.lng };
  return buildArea({ id, center, boundary, bounds });
}

async function loadAreasAt(position: Position | null, areas: Area[]) {
  const services = await createServices(createCatalogAdapters({ areas }));
  return loadHomeAreas(services, position, "en");
}

const park = buildRhombusArea("park", AREA_CENTER, 1000);

it.each([
  [900, "park"],
  [1045, "park"],
  [1055, null],
])(
  "at %i m from the center of an area with a 1,000 m radius, the current area is %s",
  async (distanceM, expectedId) => {
    const { currentAreaId } = await loadAreasAt(offsetPosition(AREA_CENTER, distanceM), [park]);

    expect(currentAreaId).toBe(expectedId);
  },
);

it("has no current area inside the bounds but outside the boundary", async () => {
  const { currentAreaId } = await loadAreasAt(offsetPosition(AREA_CENTER, 1200, 45), [park]);

  expect(currentAreaId).toBeNull();
});

it("lists the current area before an area with a nearer center", async () => {
  const museum = buildRhombusArea("museum", offsetPosition(AREA_CENTER, 540), 20);

  const { areas } = await loadAreasAt(offsetPosition(AREA_CENTER, 500), [museum, park]);

  expect(areas.map((area) => area.id)).toEqual(["park", "museum"]);
});

it("selects the nearer of two areas that contain the position", async () => {
  const museum = buildRhombusArea("museum", offsetPosition(AREA_CENTER, 500), 20);

  const { currentAreaId } = await loadAreasAt(offsetPosition(AREA_CENTER, 505), [museum, park]);

  expect(currentAreaId).toBe("museum");
});

it("has no current area without a position", async () => {
  const { currentAreaId } = await loadAreasAt(null, [park]);

  expect(currentAreaId).toBeNull();
});
