/** Bounds both the memory of a download and the bytes that a killed process loses. */
export const MAX_RANGE_BYTES = 2_000_000;
/** Consecutive tar entries are separated by less than one 512-byte block of padding and one header block. */
const MAX_GAP_BYTES = 1024;

/** `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** The bytes of a package that the file at `path` still lacks. */
export interface Segment extends ByteRange {
  path: string;
}

export function countBytes(ranges: ByteRange[]): number {
  let byteCount = 0;
  for (const { start, end } of ranges) byteCount += end - start;
  return byteCount;
}

/** Joins consecutive segments, so that small files share a request. `segments` must be sorted by `start`. */
export function getNextRange(segments: Segment[]): ByteRange | null {
  const start = segments[0]?.start;
  if (start === undefined) return null;

  let end = start;
  for (const segment of segments) {
    if (segment.start - end > MAX_GAP_BYTES) break;
    end = Math.max(end, segment.end);
  }
  return { start, end: Math.min(end, start + MAX_RANGE_BYTES) };
}

/** Splits `segments` at the package offset up to which bytes have arrived. */
export function splitSegments(segments: Segment[], offset: number): { received: Segment[]; remaining: Segment[] } {
  return {
    received: segments
      .filter(({ start }) => start < offset)
      .map((segment) => ({ ...segment, end: Math.min(segment.end, offset) })),
    remaining: segments
      .filter(({ end }) => end > offset)
      .map((segment) => ({ ...segment, start: Math.max(segment.start, offset) })),
  };
}
