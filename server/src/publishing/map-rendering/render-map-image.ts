import { createCanvas } from "@napi-rs/canvas";
import type { Polygon } from "geojson";
import sharp from "sharp";
import type { Bounds } from "../../geo/bounds.ts";
import type { DrawingContext } from "./drawing.ts";
import { drawCliffs, drawGround } from "./layers/ground.ts";
import { drawCableways, drawWalls, drawWays } from "./layers/lines.ts";
import { createMountains, drawMountainBases, drawMountains } from "./layers/mountains.ts";
import { createWaterBodies, drawFountains, drawWater } from "./layers/water.ts";
import type { TaggedFeature } from "./map-features.ts";
import { getOverlayBounds } from "./overlay-bounds.ts";
import { COLORS } from "./palette.ts";
import { createProjection } from "./projection.ts";
import { createScene, type Scene } from "./scene.ts";
import { createBuildingSymbols } from "./symbols/buildings.ts";
import { createTowerSymbols } from "./symbols/towers.ts";
import { createTreeSymbols } from "./symbols/trees.ts";

/** Chroma subsampling would blur the thin, colored lines. */
const JPEG_OPTIONS = { quality: 84, chromaSubsampling: "4:4:4" };

interface MapSource {
  boundary: Polygon;
  paths: TaggedFeature[];
  features: TaggedFeature[];
}

function drawScene(context: DrawingContext, scene: Scene): void {
  const mountains = createMountains(scene);
  const waterBodies = createWaterBodies(scene);
  const symbols = [
    ...createBuildingSymbols(scene),
    ...createTreeSymbols(scene, mountains, waterBodies),
    ...createTowerSymbols(scene),
  ];

  context.fillStyle = COLORS.land;
  context.fillRect(0, 0, scene.width, scene.height);
  drawMountainBases(context, mountains);
  drawGround(context, scene);
  drawMountains(context, mountains);
  drawWater(context, scene, waterBodies);
  drawCliffs(context, scene);
  drawWays(context, scene);
  drawWalls(context, scene);
  drawFountains(context, scene);
  for (const symbol of symbols.toSorted((first, second) => first.sortY - second.sortY)) symbol.draw(context);
  drawCableways(context, scene);
}

export async function renderMapImage(source: MapSource): Promise<{ jpeg: Buffer; bounds: Bounds }> {
  const bounds = getOverlayBounds(source.boundary);
  const projection = createProjection(bounds);
  const { widthPx: width, heightPx: height, pixelsPerUnit } = projection;
  const roads = source.paths.map((path) => ({ ...path, properties: { ...path.properties, kind: "road" } }));

  const context = createCanvas(width, height).getContext("2d");
  context.scale(pixelsPerUnit, pixelsPerUnit);
  drawScene(context, createScene([...source.features, ...roads], source.boundary, projection));

  const { data } = context.getImageData(0, 0, width, height);
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
  return { jpeg, bounds };
}
