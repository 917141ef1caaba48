// A cell is the 4° square of one of Valhalla's largest tiles, with the smaller tiles inside it. Tiles refer to each other
// only along lines, so a set of cells that no line leaves can be rebuilt without the others.
import assert from "node:assert";
import fs from "node:fs";
import path from "node:path";
import { range } from "es-toolkit";
import type { Bounds } from "../../geo/bounds.ts";

const CELL_SIZE_DEG = 4;
const CELL_COLUMN_COUNT = 360 / CELL_SIZE_DEG;
/** By level: the tiles measure 4°, 1° and 0.25°. */
const TILES_PER_CELL_SIDE = [1, 4, 16];
/** Valhalla can round a node on a border into either cell. */
const BORDER_MARGIN_DEG = 0.0001;

function listCellIndexes(minOffsetDeg: number, maxOffsetDeg: number): number[] {
  const firstIndex = Math.floor((minOffsetDeg - BORDER_MARGIN_DEG) / CELL_SIZE_DEG);
  const lastIndex = Math.floor((maxOffsetDeg + BORDER_MARGIN_DEG) / CELL_SIZE_DEG);
  return range(firstIndex, lastIndex + 1);
}

function listCellIds({ swLat, swLng, neLat, neLng }: Bounds): number[] {
  const columns = listCellIndexes(swLng + 180, neLng + 180);
  const rows = listCellIndexes(swLat + 90, neLat + 90);
  return rows.flatMap((row) => columns.map((column) => row * CELL_COLUMN_COUNT + column));
}

/** `2/000/774/997.gph` is tile 774997 of level 2. Tiles are numbered row by row from the south-west. */
function getTileCellId(tilePath: string): number {
  const [level, ...digitGroups] = tilePath.match(/\d+/g) ?? [];
  const tilesPerSide = TILES_PER_CELL_SIDE[Number(level)];
  assert(tilesPerSide, `tilePath must start with level 0, 1 or 2, received ${tilePath}`);

  const tileId = Number(digitGroups.join(""));
  const tileColumnCount = CELL_COLUMN_COUNT * tilesPerSide;
  const row = Math.floor(tileId / tileColumnCount / tilesPerSide);
  const column = Math.floor((tileId % tileColumnCount) / tilesPerSide);
  return row * CELL_COLUMN_COUNT + column;
}

/** Returns the cells of `changedBounds` with those that `sources` connect to them, and the sources in these cells. */
export function findAffectedCells<Source extends Bounds>(
  changedBounds: Bounds[],
  sources: Source[],
): { cellIds: Set<number>; affectedSources: Source[] } {
  const cellIds = new Set(changedBounds.flatMap(listCellIds));
  const affectedSources = sources.filter((source) => listCellIds(source).some((cellId) => cellIds.has(cellId)));
  const isComplete = affectedSources.flatMap(listCellIds).every((cellId) => cellIds.has(cellId));
  return isComplete ? { cellIds, affectedSources } : findAffectedCells([...changedBounds, ...affectedSources], sources);
}

/** Hard-links the tiles of `sourceDirectory` that are outside `cellIds` into `targetDirectory`. */
export function linkTilesOutsideCells(sourceDirectory: string, targetDirectory: string, cellIds: Set<number>): void {
  for (const tilePath of fs.readdirSync(sourceDirectory, { recursive: true, encoding: "utf8" })) {
    if (!tilePath.endsWith(".gph") || cellIds.has(getTileCellId(tilePath))) continue;
    const targetPath = path.join(targetDirectory, tilePath);
    fs.mkdirSync(path.dirname(targetPath), { recursive: true });
    fs.linkSync(path.join(sourceDirectory, tilePath), targetPath);
  }
}
