import sharp from "sharp";
import { renderMapImage } from "../../src/publishing/map-rendering/render-map-image.ts";
import { buildBoundary, buildPosition } from "./map-builders.ts";

function classifyColor([red, green, blue]) {
  if (blue > red && blue > 190) return "water";
  if (green > red) return "vegetation";
  if (red - blue > 60) return "roof";
  return green > 243 ? "path" : "land";
}

/** Renders a map and places it as a phone's map view does, without the renderer's own projection. */
export async function renderTestMap({ features = [], paths = [], sideM = 1000 }) {
  const { jpeg, bounds } = await renderMapImage({ boundary: buildBoundary(sideM), paths, features });
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const getNorthing = (lat) => Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));

  function locatePixel(eastM, northM) {
    const { lat, lng } = buildPosition(eastM, northM);
    const top = getNorthing(bounds.neLat);
    return {
      x: (info.width * (lng - bounds.swLng)) / (bounds.neLng - bounds.swLng),
      y: (info.height * (top - getNorthing(lat))) / (top - getNorthing(bounds.swLat)),
    };
  }

  function getPixelColor({ x, y }) {
    const offset = (Math.floor(y) * info.width + Math.floor(x)) * 3;
    return [...data.subarray(offset, offset + 3)];
  }

  /** The centroid of the water within 40 pixels of `center`. */
  function findWaterCentroid(center) {
    const sum = { x: 0, y: 0, count: 0 };
    for (let y = Math.floor(center.y) - 39.5; y < center.y + 40; y++) {
      for (let x = Math.floor(center.x) - 39.5; x < center.x + 40; x++) {
        if (classifyColor(getPixelColor({ x, y })) !== "water") continue;
        sum.x += x;
        sum.y += y;
        sum.count += 1;
      }
    }
    return { x: sum.x / sum.count, y: sum.y / sum.count };
  }

  const getColor = (eastM, northM) => getPixelColor(locatePixel(eastM, northM));
  const getSurface = (eastM, northM) => classifyColor(getColor(eastM, northM));
  return { jpeg, locatePixel, findWaterCentroid, getColor, getSurface };
}
