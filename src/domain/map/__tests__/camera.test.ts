import { getFocusCamera } from "../camera";

const NO_PADDING = { top: 0, bottom: 0 };
/** 256 points at zoom 10. */
const TILE_SPAN_DEG = 360 / 1024;
const EQUATOR_TILE = { swLat: 0, swLng: 0, neLat: TILE_SPAN_DEG, neLng: TILE_SPAN_DEG };
const TILE_CORNERS = [
  { lat: 0, lng: 0 },
  { lat: TILE_SPAN_DEG, lng: TILE_SPAN_DEG },
];

it("fits positions inside a 40-point margin", () => {
  const camera = getFocusCamera({ type: "fit", positions: TILE_CORNERS }, { width: 336, height: 800 }, NO_PADDING);

  expect(camera).toEqual({
    center: { lat: expect.closeTo(0.1758, 4), lng: expect.closeTo(0.1758, 4) },
    zoom: expect.closeTo(10),
  });
});

it("fits positions into the part of the map that padding leaves visible", () => {
  const camera = getFocusCamera(
    { type: "fit", positions: TILE_CORNERS },
    { width: 336, height: 508 },
    { top: 100, bottom: 200 },
  );

  expect(camera.zoom).toBeCloseTo(9);
});

it("reduces the margin to a fifth of a short map's height", () => {
  const focus = { type: "fit" as const, positions: TILE_CORNERS, margin: 80 };

  expect(getFocusCamera(focus, { width: 390, height: 213 }, NO_PADDING).zoom).toBeCloseTo(9);
});

it("limits the zoom for a single position", () => {
  const focus = { type: "fit" as const, positions: [{ lat: 43.7, lng: 7.4 }], maxZoom: 17 };

  expect(getFocusCamera(focus, { width: 390, height: 800 }, NO_PADDING).zoom).toBe(17);
});

it("covers the longer side of the viewport with bounds", () => {
  const focus = { type: "cover" as const, bounds: EQUATOR_TILE, position: { lat: 0, lng: 0 } };

  expect(getFocusCamera(focus, { width: 512, height: 1024 }, NO_PADDING).zoom).toBeCloseTo(12);
});

it("moves toward a position only until an edge of the covering bounds would show", () => {
  const focus = { type: "cover" as const, bounds: EQUATOR_TILE, position: { lat: 0, lng: 0 } };

  const { center } = getFocusCamera(focus, { width: 512, height: 1024 }, NO_PADDING);

  expect(center).toEqual({ lat: expect.closeTo(0.1758, 4), lng: expect.closeTo(0.0879, 4) });
});
