import { escapeUTF8 } from "entities";
import { convertToPosition, getPositionKey } from "../../geo/coordinates.ts";
import type { OsmLine } from "../path-network/path-network.ts";
import type { OsmTags } from "../path-network/way-rules.ts";

function formatTags(tags: OsmTags): string {
  return Object.entries(tags)
    .map(([key, value]) => (value === undefined ? "" : `<tag k="${escapeUTF8(key)}" v="${escapeUTF8(value)}"/>`))
    .join("")
    .replaceAll(/\p{Control}/gu, " ");
}

/** Yields an OSM XML document in which lines that share a coordinate share a node. */
export async function* generateOsmXml(lines: AsyncIterable<OsmLine>): AsyncGenerator<string> {
  const nodeIdsByKey = new Map<string, number>();
  const wayElements: string[] = [];

  yield '<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">\n';
  for await (const { geometry, properties: tags } of lines) {
    let nodeElements = "";
    let referenceElements = "";
    for (const position of geometry.coordinates.map(convertToPosition)) {
      const key = getPositionKey(position);
      const nodeId = nodeIdsByKey.get(key) ?? nodeIdsByKey.size + 1;
      if (!nodeIdsByKey.has(key)) {
        nodeElements += `<node id="${nodeId}" lat="${position.lat}" lon="${position.lng}"/>\n`;
      }
      nodeIdsByKey.set(key, nodeId);
      referenceElements += `<nd ref="${nodeId}"/>`;
    }
    yield nodeElements;
    wayElements.push(`<way id="${wayElements.length + 1}">${referenceElements}${formatTags(tags)}</way>\n`);
  }
  // The format requires every node before the first way.
  yield* wayElements;
  yield "</osm>\n";
}
