import { buildAreaDraft } from "../../src/publishing/area-drafting/build-area-draft.ts";
import { buildLine, buildPoint, buildRing } from "./metric-grid.ts";

/** Crosses the park from west to east. */
export const AVENUE = buildLine("-50,500 100,500 500,500 900,500 1050,500");

export function buildSight(x, y, name, tags = { tourism: "attraction" }) {
  return buildPoint(x, y, { name, ...tags });
}

/** Drafts a park that covers the grid from 0,0 to 1000,1000. */
export function draftPark(features, { tags = { name: "Test Park" }, ...settings } = {}) {
  const geometry = { type: "Polygon", coordinates: [buildRing(0, 0, 1000, 1000)] };
  const boundary = { type: "Feature", id: "way/1", geometry, properties: tags, omittedPartCount: 0 };
  return buildAreaDraft(boundary, features, { directoryName: "test-park", maxSpotCount: 20, ...settings });
}

export function listIds(items) {
  return items.map((item) => item.id);
}
