import type { NodeId } from "ngraph.graph";
import { getDistanceM, METERS_PER_DEGREE_LAT } from "../geo/distance";
import { getPathAfter, getPathBefore, getPathLengthM, projectOntoPath, type PathPoint } from "../geo/polyline";
import type { Position } from "../geo/position";
import type { PathEdge, PathLink } from "./path-graph";

const MAX_SNAP_DISTANCE_M = 60;

export const ORIGIN_ID = "origin";
export const DESTINATION_ID = "destination";

/** A point at which a position can join the network. */
interface EdgeSnap {
  edge: PathEdge;
  point: PathPoint;
  position: Position;
  extraOffsetM: number;
}

interface SnapLink {
  fromId: NodeId;
  toId: NodeId;
  link: PathLink;
}

function findEdgeSnaps(edges: PathEdge[], { lat, lng }: Position): EdgeSnap[] {
  const position = { lat, lng };
  const candidates: { edge: PathEdge; point: PathPoint }[] = [];
  for (const edge of edges) {
    // These two checks exclude nearly every edge at a fraction of the cost of a projection.
    const maxDistanceM = edge.lengthM + MAX_SNAP_DISTANCE_M;
    if (Math.abs(edge.start.lat - lat) * METERS_PER_DEGREE_LAT > maxDistanceM) continue;
    if (getDistanceM(edge.start, position) > maxDistanceM) continue;

    const point = projectOntoPath(position, edge.path);
    if (point.offsetM <= MAX_SNAP_DISTANCE_M) candidates.push({ edge, point });
  }
  const minOffsetM = Math.min(...candidates.map(({ point }) => point.offsetM));
  return candidates.map(({ edge, point }) => ({ edge, point, position, extraOffsetM: point.offsetM - minOffsetM }));
}

/** `edgePath` is the part of `edge` that the link follows. `from` and `to` add the ways onto and off the edge. */
function createLink(edge: PathEdge, edgePath: Position[], { from, to }: { from?: EdgeSnap; to?: EdgeSnap }): PathLink {
  const path = [from?.position, ...edgePath, to?.position].filter((position) => position !== undefined);
  return {
    path,
    lengthM: getPathLengthM(path),
    stepsLengthM: edge.hasSteps ? getPathLengthM(edgePath) : 0,
    extraOffsetM: (from?.extraOffsetM ?? 0) + (to?.extraOffsetM ?? 0),
  };
}

function linkOriginToJunctions(from: EdgeSnap): SnapLink[] {
  const { edge, point } = from;
  const forwardLink = createLink(edge, getPathAfter(edge.path, point), { from });
  const backwardLink = createLink(edge, getPathBefore(edge.path, point).reverse(), { from });
  const links = [{ fromId: ORIGIN_ID, toId: edge.end.id, link: forwardLink }];
  return edge.isOneWay ? links : [...links, { fromId: ORIGIN_ID, toId: edge.start.id, link: backwardLink }];
}

function linkJunctionsToDestination(to: EdgeSnap): SnapLink[] {
  const { edge, point } = to;
  const forwardLink = createLink(edge, getPathBefore(edge.path, point), { to });
  const backwardLink = createLink(edge, getPathAfter(edge.path, point).reverse(), { to });
  const links = [{ fromId: edge.start.id, toId: DESTINATION_ID, link: forwardLink }];
  return edge.isOneWay ? links : [...links, { fromId: edge.end.id, toId: DESTINATION_ID, link: backwardLink }];
}

function getPathBetween(path: Position[], first: PathPoint, second: PathPoint): Position[] {
  return [first.position, ...path.slice(first.vertexIndex + 1, second.vertexIndex + 1), second.position];
}

/** Two points on one edge are joined along it, without a detour to a junction. */
function linkOriginToDestination(from: EdgeSnap, to: EdgeSnap): SnapLink[] {
  const { edge } = from;
  const getDistanceFromStartM = ({ point }: EdgeSnap): number => getPathLengthM(getPathBefore(edge.path, point));
  const isForward = getDistanceFromStartM(from) <= getDistanceFromStartM(to);
  if (!isForward && edge.isOneWay) return [];

  const edgePath = isForward
    ? getPathBetween(edge.path, from.point, to.point)
    : getPathBetween(edge.path, to.point, from.point).reverse();
  return [{ fromId: ORIGIN_ID, toId: DESTINATION_ID, link: createLink(edge, edgePath, { from, to }) }];
}

/** Links both positions to every edge within 60 m of them. Returns no links when either has no such edge. */
export function createSnapLinks(edges: PathEdge[], origin: Position, destination: Position): SnapLink[] {
  const originSnaps = findEdgeSnaps(edges, origin);
  const destinationSnaps = originSnaps.length > 0 ? findEdgeSnaps(edges, destination) : [];
  if (destinationSnaps.length === 0) return [];

  const links = [
    ...originSnaps.flatMap(linkOriginToJunctions),
    ...destinationSnaps.flatMap(linkJunctionsToDestination),
  ];
  for (const from of originSnaps) {
    const to = destinationSnaps.find(({ edge }) => edge === from.edge);
    if (to) links.push(...linkOriginToDestination(from, to));
  }
  return links;
}
