import { measureDistanceM, readRecording, runReplayCommand, type RecordedFix } from "./recordings";

const RECORDINGS = [
  { name: "drive_bristol_bus", sparseAnchorCount: 1 },
  { name: "drive_glasgow_urban", sparseAnchorCount: 2 },
  { name: "drive_loch_lomond", sparseAnchorCount: 5 },
  { name: "drive_scotland_motorway", sparseAnchorCount: 20 },
];

const STORY_SEC = 60;

/** Puts an anchor every `intervalM` of the distance driven, from half that on. `timeSec` is when the car passes it. */
function createAnchors(fixes: RecordedFix[], intervalM: number) {
  const anchors = [];
  let drivenM = 0;
  for (const [index, { lat, lng, timeSec }] of fixes.entries()) {
    if (index > 0) drivenM += measureDistanceM(fixes[index - 1], fixes[index]);
    if (drivenM < (anchors.length + 0.5) * intervalM) continue;
    anchors.push({ id: `story-${anchors.length}`, lat, lng, radiusM: 2000, durationSec: STORY_SEC, timeSec });
  }
  return anchors;
}

/** The reported speed or, where the recording has none, the speed since the previous fix. */
function getSpeedKmh(fixes: RecordedFix[], timeSec: number) {
  const index = fixes.findIndex((fix) => fix.timeSec === timeSec);
  const [previousFix, fix] = [fixes[index - 1], fixes[index]];
  if (fix.speedMps >= 0) return fix.speedMps * 3.6;
  return (measureDistanceM(previousFix, fix) / (fix.timeSec - previousFix.timeSec)) * 3.6;
}

describe.each(RECORDINGS)("$name", ({ name, sparseAnchorCount }) => {
  const fixes = readRecording(name);

  describe("with an anchor every 500 m, so that a story is always waiting", () => {
    let starts;
    beforeAll(async () => {
      ({ starts } = await runReplayCommand("drive", name, createAnchors(fixes, 500)));
    });

    it("plays several stories", () => {
      expect(starts.length).toBeGreaterThanOrEqual(5);
    });

    it("repeats no story", () => {
      expect(new Set(starts.map(({ id }) => id)).size).toBe(starts.length);
    });

    it("starts no story within 90 s of the previous one's end", () => {
      const silencesMs = starts
        .slice(1)
        .map(({ timeSec }, index) => Math.round((timeSec - starts[index].timeSec - STORY_SEC) * 1000));

      expect(Math.min(...silencesMs)).toBeGreaterThanOrEqual(90_000);
    });

    it("starts no story at 15 km/h or less", () => {
      expect(Math.min(...starts.map(({ timeSec }) => getSpeedKmh(fixes, timeSec)))).toBeGreaterThan(15);
    });
  });

  describe("with an anchor every 5 km from 2.5 km on", () => {
    const anchors = createAnchors(fixes, 5000);
    let starts;
    beforeAll(async () => {
      ({ starts } = await runReplayCommand("drive", name, anchors));
    });

    it("plays every story once, in road order", () => {
      expect(starts).toHaveLength(sparseAnchorCount);
      expect(starts.map(({ id }) => id)).toEqual(anchors.map(({ id }) => id));
    });

    it("starts every story before its anchor", () => {
      const lateStarts = starts.filter(
        ({ id, timeSec }) => timeSec >= anchors.find((anchor) => anchor.id === id).timeSec,
      );

      expect(lateStarts).toEqual([]);
    });
  });
});
