import { uniqBy } from "es-toolkit";
import type { OsmFeature } from "../osm-import/osmium.ts";
import { buildPathNetwork, type OsmLine } from "../path-network/path-network.ts";
import { inferAreaIdentity, type AreaIdentity } from "./area-identity.ts";
import { findFacilities, type DraftFacility } from "./draft-facilities.ts";
import type { AreaBoundary } from "./draft-input.ts";
import { planRoutes, type DraftRoute } from "./draft-routes.ts";
import { rankSights, selectSpots, type DraftSpot, type Sight } from "./draft-spots.ts";
import { findMainNetwork } from "./graph-components.ts";
import { extractWalkablePaths } from "./walkable-paths.ts";

interface DraftSettings {
  directoryName: string;
  maxSpotCount: number;
  cityId?: string;
}

export interface AreaDraft extends AreaIdentity {
  boundary: AreaBoundary;
  paths: OsmLine[];
  spots: DraftSpot[];
  facilities: DraftFacility[];
  routes: DraftRoute[];
  unreachableSights: Sight[];
  steppedSpots: DraftSpot[];
}

/** The catalog keeps only an area's outer ring. */
function removeHoles(boundary: AreaBoundary): AreaBoundary {
  return { ...boundary, geometry: { type: "Polygon", coordinates: boundary.geometry.coordinates.slice(0, 1) } };
}

export function buildAreaDraft(
  inputBoundary: AreaBoundary,
  features: OsmFeature[],
  settings: DraftSettings,
): AreaDraft {
  const boundary = removeHoles(inputBoundary);
  const identity = inferAreaIdentity(boundary, features, settings.directoryName);
  const { paths, boundaryCrossings } = extractWalkablePaths(features, boundary.geometry);
  const network = buildPathNetwork(paths);
  const mainNetwork = findMainNetwork(network);

  const sights = rankSights(features, boundary);
  const { spots, unreachableSights } = selectSpots(sights, { boundary, mainNetwork }, settings.maxSpotCount);
  const facilities = findFacilities(features, { boundary, network, boundaryCrossings });
  const { routes, steppedSpots } = planRoutes(network, spots, facilities);

  return {
    ...identity,
    cityId: settings.cityId ?? identity.cityId,
    boundary,
    paths,
    spots,
    facilities: uniqBy([...facilities, ...routes.map((route) => route.exit)], (facility) => facility.id),
    routes,
    unreachableSights,
    steppedSpots,
  };
}
