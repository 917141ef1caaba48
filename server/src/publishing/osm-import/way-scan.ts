import { isWalkable, type OsmTags } from "../path-network/way-rules.ts";
import { streamOsmiumLines } from "./osmium.ts";
import { getGateKind, isBuildingWithDoors } from "./tag-rules.ts";

const MISSING_LOCATION_PATTERN = /xy/g;
const NODE_REFERENCE_PATTERN = /n-?\d+/g;

/** What only the ways' node lists reveal, since GeoJSON has no node ids. */
export interface WayScan {
  /** Ids of the entrance and gate nodes that can belong to an area: not doors, and not the gates of private plots. */
  gateIds: Set<string>;
  incompleteWayCount: number;
  missingNodeCount: number;
}

/** An OPL line is `n1 Tkey=value,... x7.1 y45.1`, or `w2 Tkey=value,... Nn1x7.1y45.1,n3xy` where node 3 is missing. */
function parseTags(tagField: string): OsmTags {
  const tags: OsmTags = {};
  for (const tag of tagField.slice(1).split(",")) {
    const [key = "", value] = tag.split("=");
    tags[key] = value;
  }
  return tags;
}

/** `lines` are OPL with the nodes first, and with locations on the ways. */
export async function scanWayLines(lines: AsyncIterable<string> | Iterable<string>): Promise<WayScan> {
  const gatesByReference = new Map<string, { isPublic: boolean; isDoor: boolean }>();
  let incompleteWayCount = 0;
  let missingNodeCount = 0;

  for await (const line of lines) {
    const [objectId = "", tagField = "", nodeField = ""] = line.split(" ");
    if (objectId.startsWith("n")) {
      const tags = parseTags(tagField);
      if (getGateKind(tags)) gatesByReference.set(objectId, { isPublic: "entrance" in tags, isDoor: false });
    }
    if (!objectId.startsWith("w")) continue;

    const missingLocationCount = nodeField.match(MISSING_LOCATION_PATTERN)?.length ?? 0;
    missingNodeCount += missingLocationCount;
    if (missingLocationCount > 0) incompleteWayCount += 1;

    for (const reference of nodeField.match(NODE_REFERENCE_PATTERN) ?? []) {
      const gate = gatesByReference.get(reference);
      if (!gate) continue;
      const wayTags = parseTags(tagField);
      gate.isPublic ||= isWalkable(wayTags);
      gate.isDoor ||= isBuildingWithDoors(wayTags);
    }
  }

  const areaGates = [...gatesByReference].filter(([, gate]) => gate.isPublic && !gate.isDoor);
  const gateIds = new Set(areaGates.map(([reference]) => `node/${reference.slice(1)}`));
  return { gateIds, incompleteWayCount, missingNodeCount };
}

export function scanWays(filePath: string): Promise<WayScan> {
  const options = ["--ignore-missing-nodes", "--output-format", "opl,add_metadata=false"];
  return scanWayLines(streamOsmiumLines("add-locations-to-ways", filePath, options));
}
