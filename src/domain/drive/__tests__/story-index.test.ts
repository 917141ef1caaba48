import * as fc from "fast-check";
import { offsetPosition } from "@/test/builders/catalog";
import { buildRoadStory } from "@/test/builders/drive-story";
import { getDistanceM } from "../../geo/distance";
import { createStoryIndex } from "../story-index";
import { isStoryAhead } from "../story-ranking";

const PROPERTY_OPTIONS = { seed: 20270410, numRuns: 50 };
const positionArbitrary = fc.record({ lat: fc.integer({ min: -70, max: 70 }), lng: fc.constantFrom(-120, 7, 179.99) });
const bearingArbitrary = fc.integer({ min: 0, max: 359 });

it("finds the same stories in range as a full scan", () => {
  const offsetsArbitrary = fc.array(
    fc.record({
      distanceM: fc.integer({ min: 0, max: 30_000 }),
      bearingDeg: bearingArbitrary,
      radiusM: fc.integer({ min: 100, max: 20_000 }),
    }),
    { maxLength: 200, size: "max" },
  );
  const property = fc.property(positionArbitrary, offsetsArbitrary, (position, offsets) => {
    const stories = offsets.map(({ distanceM, bearingDeg, radiusM }, index) => ({
      ...buildRoadStory(`S${index}`, 0, { radiusM }),
      anchor: offsetPosition(position, distanceM, bearingDeg),
    }));
    const expectedStories = stories.filter((story) => getDistanceM(position, story.anchor) <= story.radiusM);

    const foundStories = createStoryIndex(stories).findInRange(position);

    expect(foundStories.map(({ id }) => id).sort()).toEqual(expectedStories.map(({ id }) => id).sort());
  });

  return fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  [80, true],
  [-80, true],
  [100, false],
  [180, false],
])("reports a story %i° off any heading as ahead: %s", (angleDeg, expectedIsAhead) => {
  const property = fc.property(positionArbitrary, bearingArbitrary, (position, headingDeg) => {
    const story = { ...buildRoadStory("A", 0), anchor: offsetPosition(position, 5000, headingDeg + angleDeg) };

    expect(isStoryAhead(story, { position, headingDeg })).toBe(expectedIsAhead);
  });

  return fc.assert(property, PROPERTY_OPTIONS);
});
