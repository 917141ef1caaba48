import Supercluster from "supercluster";
import { FACILITY_KINDS, type FacilityKind } from "@/constants/facilities";
import type { Position } from "../geo/position";
import { MAX_ZOOM, projectPosition, WORLD_SIZE } from "./camera";

// Distances on the screen, in points.
const CLUSTER_RADIUS = 30;
const MIN_FACILITY_GAP = 36;

interface Place extends Position {
  id: string;
}

interface SpotCluster<Spot> extends Place {
  spots: Spot[];
}

export interface PinLayout<Spot, Facility> {
  spots: Spot[];
  clusters: SpotCluster<Spot>[];
  facilities: Facility[];
}

interface PinLayoutOptions {
  zoom: number;
  filter: FacilityKind | null;
  /** These places are never merged into a cluster or hidden by another pin. */
  highlightedIds: (string | null)[];
}

function clusterSpots<Spot extends Place>(spots: Spot[], zoom: number): SpotCluster<Spot>[] {
  if (zoom >= MAX_ZOOM) return [];

  // Supercluster has integer zoom levels, so the radius is scaled to the fractional part.
  const level = Math.max(0, Math.floor(zoom));
  const radius = CLUSTER_RADIUS / 2 ** (zoom - level);
  const index = new Supercluster<{ spot: Spot }, object>({
    minZoom: level,
    maxZoom: level,
    extent: WORLD_SIZE,
    radius,
  });
  index.load(
    spots.map((spot) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [spot.lng, spot.lat] },
      properties: { spot },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], level).flatMap(({ geometry, properties }) => {
    if (!("cluster_id" in properties)) return [];
    const [lng = 0, lat = 0] = geometry.coordinates;
    const members = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.spot);
    // `cluster_id` depends on the number of spots, so as a key it would remount every cluster for each highlight.
    return { id: `cluster-${members.map(({ id }) => id).join()}`, lat, lng, spots: members };
  });
}

function removeCoveredFacilities<Facility extends Place>(
  facilities: Facility[],
  otherPins: Position[],
  zoom: number,
): Facility[] {
  const occupiedPoints = otherPins.map((pin) => projectPosition(pin, zoom));
  const visibleFacilities: Facility[] = [];
  for (const facility of facilities) {
    const point = projectPosition(facility, zoom);
    if (occupiedPoints.some(({ x, y }) => Math.hypot(x - point.x, y - point.y) < MIN_FACILITY_GAP)) continue;
    occupiedPoints.push(point);
    visibleFacilities.push(facility);
  }
  return visibleFacilities;
}

/** Selects what the map shows. A facility filter hides every other pin, spots and clusters included. */
export function layoutPins<Spot extends Place, Facility extends Place & { kind: FacilityKind }>(
  spots: Spot[],
  facilities: Facility[],
  { zoom, filter, highlightedIds }: PinLayoutOptions,
): PinLayout<Spot, Facility> {
  if (filter) return { spots: [], clusters: [], facilities: facilities.filter(({ kind }) => kind === filter) };

  const isHighlighted = ({ id }: Place): boolean => highlightedIds.includes(id);
  const isPlain = (place: Place): boolean => !isHighlighted(place);

  const clusters = clusterSpots(spots.filter(isPlain), zoom);
  const clusteredSpots = new Set(clusters.flatMap((cluster) => cluster.spots));
  const singleSpots = spots.filter((spot) => !clusteredSpots.has(spot));

  const highlightedFacilities = facilities.filter(isHighlighted);
  const otherPins = [...singleSpots, ...clusters, ...highlightedFacilities];
  // Of two close facilities the first remains, and `FACILITY_KINDS` starts with toilets.
  const facilitiesByKind = FACILITY_KINDS.flatMap((kind) => facilities.filter((facility) => facility.kind === kind));
  const plainFacilities = removeCoveredFacilities(facilitiesByKind.filter(isPlain), otherPins, zoom);
  return { spots: singleSpots, clusters, facilities: [...plainFacilities, ...highlightedFacilities] };
}
