import { isWalkable, type OsmTags } from "../path-network/way-rules.ts";
import { streamOsmiumLines } from "./osmium.ts";
import { GATE_KEY_PATTERN, getGateKind, isBuildingWithDoors } from "./tag-rules.ts";

const MISSING_LOCATION_PATTERN = /xy/g;
const BUCKET_MASK = 2 ** 20 - 1;
const ZERO_CHAR_CODE = "0".charCodeAt(0);
const NINE_CHAR_CODE = "9".charCodeAt(0);

/** What only the ways' node lists reveal, since GeoJSON has no node ids. */
export interface WayScan {
  /** Ids of the entrance and gate nodes that can belong to an area: not doors, and not the gates of private plots. */
  gateIds: Set<string>;
  incompleteWayCount: number;
  missingNodeCount: number;
}

/** An OPL line is `n1 Tkey=value,... x7.1 y45.1`, or `w2 Tkey=value,... Nn1x7.1y45.1,n3xy` where node 3 is missing. */
function parseTags(line: string): OsmTags {
  const [, tagField = ""] = line.split(" ");
  const tags: OsmTags = {};
  for (const tag of tagField.slice(1).split(",")) {
    const [key = "", value] = tag.split("=");
    tags[key] = value;
  }
  return tags;
}

/** Reads the digits in place, because a substring for each of a region's millions of references dominates the scan. */
function parseNodeIds(nodeField: string): number[] {
  const nodeIds: number[] = [];
  for (let index = nodeField.indexOf("n"); index !== -1; index = nodeField.indexOf("n", index)) {
    const isNegative = nodeField[index + 1] === "-";
    let nodeId = 0;
    for (index += isNegative ? 2 : 1; nodeField.charCodeAt(index) <= NINE_CHAR_CODE; index += 1) {
      nodeId = nodeId * 10 + nodeField.charCodeAt(index) - ZERO_CHAR_CODE;
    }
    nodeIds.push(isNegative ? -nodeId : nodeId);
  }
  return nodeIds;
}

/** `lines` are OPL with the nodes first, and with locations on the ways. */
export async function scanWayLines(lines: AsyncIterable<string> | Iterable<string>): Promise<WayScan> {
  const gatesByNodeId = new Map<number, { isPublic: boolean; isDoor: boolean }>();
  // Rules out most nodes before the map lookup, which is slow for ids above 2^31.
  const occupiedBuckets = new Uint8Array(BUCKET_MASK + 1);
  let incompleteWayCount = 0;
  let missingNodeCount = 0;

  for await (const line of lines) {
    if (line.startsWith("n") && GATE_KEY_PATTERN.test(line)) {
      const tags = parseTags(line);
      if (!getGateKind(tags)) continue;
      const nodeId = Number.parseInt(line.slice(1));
      gatesByNodeId.set(nodeId, { isPublic: "entrance" in tags, isDoor: false });
      occupiedBuckets[nodeId & BUCKET_MASK] = 1;
    }
    if (!line.startsWith("w")) continue;

    const nodeField = line.slice(line.indexOf(" N"));
    const missingLocationCount = nodeField.match(MISSING_LOCATION_PATTERN)?.length ?? 0;
    missingNodeCount += missingLocationCount;
    if (missingLocationCount > 0) incompleteWayCount += 1;

    for (const nodeId of parseNodeIds(nodeField)) {
      const gate = occupiedBuckets[nodeId & BUCKET_MASK] ? gatesByNodeId.get(nodeId) : undefined;
      if (!gate) continue;
      const wayTags = parseTags(line);
      gate.isPublic ||= isWalkable(wayTags);
      gate.isDoor ||= isBuildingWithDoors(wayTags);
    }
  }

  const areaGates = [...gatesByNodeId].filter(([, gate]) => gate.isPublic && !gate.isDoor);
  const gateIds = new Set(areaGates.map(([nodeId]) => `node/${nodeId}`));
  return { gateIds, incompleteWayCount, missingNodeCount };
}

export function scanWays(filePath: string): Promise<WayScan> {
  const options = ["--ignore-missing-nodes", "--output-format", "opl,add_metadata=false"];
  return scanWayLines(streamOsmiumLines("add-locations-to-ways", filePath, options));
}
