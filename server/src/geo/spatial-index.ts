import { around } from "geokdbush";
import KDBush from "kdbush";
import type { Position } from "../schemas/position.ts";
import { getCircleBoxes } from "./bounds.ts";
import { getDistanceM } from "./distance.ts";
import { interpolatePosition, listSegments, projectOntoSegment } from "./segments.ts";

/** A nearest search measures and queues every item of each leaf that it visits. The default is 64. */
const LEAF_SIZE = 8;

interface Circle {
  center: Position;
  radiusM: number;
}

interface IndexEntry<Item> extends Circle {
  item: Item;
}

interface NearestOptions<Item> {
  maxCount: number;
  maxDistanceM?: number;
  isMatch: (item: Item) => boolean;
}

/** An immutable index of items that each cover a circle. */
export class SpatialIndex<Item> {
  readonly #entries: IndexEntry<Item>[];
  readonly #tree: KDBush;
  readonly #maxRadiusM: number = 0;

  constructor(items: Item[], getCircle: (item: Item) => Circle) {
    this.#entries = items.map((item) => ({ item, ...getCircle(item) }));
    this.#tree = new KDBush(items.length, LEAF_SIZE);
    for (const { center, radiusM } of this.#entries) {
      this.#tree.add(center.lng, center.lat);
      this.#maxRadiusM = Math.max(this.#maxRadiusM, radiusM);
    }
    this.#tree.finish();
  }

  /** Nearest center first. */
  findNearest({ lat, lng }: Position, { maxCount, maxDistanceM = Infinity, isMatch }: NearestOptions<Item>): Item[] {
    const getItem = (index: number): Item => this.#getEntry(index).item;
    return around(this.#tree, lng, lat, maxCount, maxDistanceM / 1000, (index) => isMatch(getItem(index))).map(getItem);
  }

  /** Returns the items whose circle is within `marginM` of `path`, ordered by where `path` comes closest to each. */
  findAlongPath(path: Position[], marginM: number): Item[] {
    const closestApproaches = new Map<Item, { distanceM: number; pathOffsetM: number }>();
    let segmentOffsetM = 0;

    for (const segment of listSegments(path)) {
      const midpoint = interpolatePosition(segment, 0.5);
      const halfLengthM = Math.max(getDistanceM(midpoint, segment.start), getDistanceM(midpoint, segment.end));

      for (const { item, center, radiusM } of this.#findCandidates(midpoint, halfLengthM + marginM)) {
        const closestPoint = projectOntoSegment(center, segment);
        const distanceM = getDistanceM(center, closestPoint);
        const closestDistanceM = closestApproaches.get(item)?.distanceM ?? radiusM + marginM;
        if (distanceM >= closestDistanceM) continue;

        const pathOffsetM = segmentOffsetM + getDistanceM(segment.start, closestPoint);
        closestApproaches.set(item, { distanceM, pathOffsetM });
      }
      segmentOffsetM += getDistanceM(segment.start, segment.end);
    }

    return [...closestApproaches]
      .sort(([, first], [, second]) => first.pathOffsetM - second.pathOffsetM)
      .map(([item]) => item);
  }

  /** Returns a superset of the entries whose circle overlaps the given one. */
  #findCandidates(center: Position, radiusM: number): IndexEntry<Item>[] {
    return getCircleBoxes(center, radiusM + this.#maxRadiusM)
      .flatMap((box) => this.#tree.range(box.swLng, box.swLat, box.neLng, box.neLat))
      .map((index) => this.#getEntry(index));
  }

  #getEntry(index: number): IndexEntry<Item> {
    const entry = this.#entries[index];
    if (!entry) throw new RangeError(`index must be less than ${this.#entries.length}, received ${index}`);
    return entry;
  }
}
