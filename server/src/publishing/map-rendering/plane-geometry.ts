/** A point or a direction in scene units, x east and y south. */
export type Vector = [x: number, y: number];

export interface Segment {
  start: Vector;
  end: Vector;
  length: number;
  direction: Vector;
  /** The unit vector to the right of `direction`. */
  normal: Vector;
}

interface LineSample {
  point: Vector;
  normal: Vector;
}

export function translatePoint(point: Vector, direction: Vector, distance: number): Vector {
  return [point[0] + direction[0] * distance, point[1] + direction[1] * distance];
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1];
}

/** Omits segments of zero length. */
export function getSegments(points: Vector[]): Segment[] {
  const segments: Segment[] = [];
  for (const [index, start] of points.entries()) {
    const end = points[index + 1] ?? start;
    const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
    if (length === 0) continue;
    const direction: Vector = [(end[0] - start[0]) / length, (end[1] - start[1]) / length];
    segments.push({ start, end, length, direction, normal: [-direction[1], direction[0]] });
  }
  return segments;
}

/** Positive if `ring` runs clockwise on the image, which puts its interior on the right. */
export function getSignedArea(ring: Vector[]): number {
  let area = 0;
  for (const [index, start] of ring.entries()) {
    const end = ring[(index + 1) % ring.length] ?? start;
    area += (start[0] * end[1] - end[0] * start[1]) / 2;
  }
  return area;
}

export function sampleLine(points: Vector[], spacing: number): LineSample[] {
  const samples: LineSample[] = [];
  let offset = spacing / 2;
  for (const { start, length, direction, normal } of getSegments(points)) {
    for (; offset < length; offset += spacing) {
      samples.push({ point: translatePoint(start, direction, offset), normal });
    }
    offset -= length;
  }
  return samples;
}
