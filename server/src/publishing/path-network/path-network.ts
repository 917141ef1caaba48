import type { Feature, LineString } from "geojson";
import type { z } from "zod";
import { convertToPosition, getPositionKey } from "../../geo/coordinates.ts";
import type { pathNetworkSchema } from "../../modules/areas/schemas.ts";
import type { Position } from "../../schemas/position.ts";
import { hasSteps, isPaved, type OsmTags } from "./way-rules.ts";

export type OsmLine = Feature<LineString, OsmTags>;

export interface PathWay {
  /** Ways that meet hold the same `Position` object, so a node is compared by identity. */
  nodes: Position[];
  hasSteps: boolean;
  isPaved: boolean;
  isOneWay: boolean;
}

export type PathNetwork = PathWay[];

/** `lines` are the features of paths.geojson, in which every line is walkable and `oneway` binds walkers. */
export function buildPathNetwork(lines: OsmLine[]): PathNetwork {
  const nodesByKey = new Map<string, Position>();
  const network: PathNetwork = [];
  for (const { geometry, properties: tags } of lines) {
    const nodes: Position[] = [];
    for (const position of geometry.coordinates.map(convertToPosition)) {
      const key = getPositionKey(position);
      const node = nodesByKey.get(key) ?? position;
      nodesByKey.set(key, node);
      if (node !== nodes.at(-1)) nodes.push(node);
    }
    if (nodes.length < 2) continue;
    if (tags.oneway === "-1") nodes.reverse();
    const isOneWay = tags.oneway === "yes" || tags.oneway === "-1";
    network.push({ nodes, hasSteps: hasSteps(tags), isPaved: isPaved(tags), isOneWay });
  }
  return network;
}

/** Returns the content of the file over which the app finds walking directions. */
export function serializePathNetwork(network: PathNetwork): z.infer<typeof pathNetworkSchema> {
  const indexesByNode = new Map<Position, number>();

  function getNodeIndex(node: Position): number {
    const index = indexesByNode.get(node) ?? indexesByNode.size;
    indexesByNode.set(node, index);
    return index;
  }

  const ways = network.map((way) => ({
    nodeIndexes: way.nodes.map(getNodeIndex),
    hasSteps: way.hasSteps,
    isOneWay: way.isOneWay,
  }));
  return { nodes: [...indexesByNode.keys()].map(({ lat, lng }) => [lat, lng]), ways };
}
