import { uniqBy } from "es-toolkit";
import type { OsmFeature } from "../osm-import/osmium.ts";
import { buildPathNetwork, type OsmLine } from "../path-network/path-network.ts";
import { inferAreaIdentity, type AreaIdentity } from "./area-identity.ts";
import { findFacilities, type DraftFacility } from "./draft-facilities.ts";
import type { AreaBoundary } from "./draft-input.ts";
import { planRoutes, type DraftRoute } from "./draft-routes.ts";
import { selectExhibits, selectSpots, type DraftSpot } from "./draft-spots.ts";
import { findMainNetwork } from "./graph-components.ts";
import { convertAreaToSight, rankSights, type Sight } from "./sights.ts";
import { extractWalkablePaths } from "./walkable-paths.ts";

interface DraftSettings {
  directoryName: string;
  maxSpotCount: number;
  cityId?: string;
}

interface DraftContent {
  paths: OsmLine[];
  spots: DraftSpot[];
  facilities: DraftFacility[];
  routes: DraftRoute[];
  unreachableSights: Sight[];
  steppedSpots: DraftSpot[];
}

interface AreaOutline extends AreaIdentity {
  boundary: AreaBoundary;
}

export type AreaDraft = AreaOutline & DraftContent;

/** The catalog keeps only an area's outer ring. */
function removeHoles(boundary: AreaBoundary): AreaBoundary {
  return { ...boundary, geometry: { type: "Polygon", coordinates: boundary.geometry.coordinates.slice(0, 1) } };
}

function draftScenicContent(
  { name, boundary }: AreaOutline,
  features: OsmFeature[],
  maxSpotCount: number,
): DraftContent {
  const { paths, boundaryCrossings } = extractWalkablePaths(features, boundary.geometry);
  const network = buildPathNetwork(paths);
  const layout = { boundary, mainNetwork: findMainNetwork(network) };

  const { spots: sightSpots, unreachableSights } = selectSpots(rankSights(features, boundary), layout, maxSpotCount);
  const spots = sightSpots.length > 0 ? sightSpots : selectSpots([convertAreaToSight(boundary, name)], layout, 1).spots;
  const mappedFacilities = findFacilities(features, { boundary, network, boundaryCrossings });
  const { routes, steppedSpots } = planRoutes(network, spots, mappedFacilities);
  const facilities = uniqBy([...mappedFacilities, ...routes.map((route) => route.exit)], (facility) => facility.id);
  return { paths, spots, facilities, routes, unreachableSights, steppedSpots };
}

/** The mapped paths of a museum end at its doors, or lie on several floors, so it gets neither paths nor routes. */
function draftMuseumContent(
  { name, boundary }: AreaOutline,
  features: OsmFeature[],
  maxSpotCount: number,
): DraftContent {
  const sights = rankSights(features, boundary);
  const spots = selectExhibits(sights.length > 0 ? sights : [convertAreaToSight(boundary, name)], maxSpotCount);
  const facilities = findFacilities(features, { boundary, network: [], boundaryCrossings: [] });
  return { paths: [], spots, facilities, routes: [], unreachableSights: [], steppedSpots: [] };
}

export function buildAreaDraft(
  inputBoundary: AreaBoundary,
  features: OsmFeature[],
  settings: DraftSettings,
): AreaDraft {
  const boundary = removeHoles(inputBoundary);
  const identity = inferAreaIdentity(boundary, features, settings.directoryName);
  const outline = { ...identity, cityId: settings.cityId ?? identity.cityId, boundary };
  const draftContent = identity.type === "museum" ? draftMuseumContent : draftScenicContent;
  return { ...outline, ...draftContent(outline, features, settings.maxSpotCount) };
}
