import { getNextRange, splitSegments } from "../range-plan";

function buildSegment(start: number, end: number, path = "first") {
  return { path, start, end };
}

it("joins segments that only a tar header separates", () => {
  expect(getNextRange([buildSegment(512, 513), buildSegment(1536, 2000)])).toEqual({ start: 512, end: 2000 });
});

it("ends a range before a file that is already stored", () => {
  expect(getNextRange([buildSegment(512, 1000), buildSegment(2560, 3000)])).toEqual({ start: 512, end: 1000 });
});

it("limits a range to 2 MB", () => {
  expect(getNextRange([buildSegment(512, 9_000_000)])).toEqual({ start: 512, end: 2_000_512 });
});

it("splits the segment that contains the offset", () => {
  const segments = [buildSegment(0, 100), buildSegment(600, 900, "second")];

  expect(splitSegments(segments, 700)).toEqual({
    received: [buildSegment(0, 100), buildSegment(600, 700, "second")],
    remaining: [buildSegment(700, 900, "second")],
  });
});

it.each([100, 300, 600])("creates no empty segment at offset %i", (offset) => {
  const segments = [buildSegment(0, 100), buildSegment(600, 900, "second")];

  expect(splitSegments(segments, offset)).toEqual({ received: [segments[0]], remaining: [segments[1]] });
});
