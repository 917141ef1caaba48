import { AREA_CENTER, buildArea, buildSpot, offsetPosition } from "@/test/builders/catalog";
import { createWalkHarness, INSIDE_POSITION } from "@/test/guide/walk-harness";

const WEST_GATE = { lat: AREA_CENTER.lat, lng: buildArea().bounds.swLng };

describe("a guide that is opened outside the gate", () => {
  it.each([
    [45, ["Spot 1"]],
    [55, []],
  ])("at %i m plays %j after the phone is locked", async (distanceM, expectedTitles) => {
    const walk = await createWalkHarness();
    await walk.sendFix(offsetPosition(WEST_GATE, distanceM, 270));
    await walk.setAppActive(false);

    await walk.walkToSpots(1);

    expect(walk.getPlayedTitles()).toEqual(expectedTitles);
  });

  it("stops location updates when a locked phone stays there for 30 minutes with timers suspended", async () => {
    const position = offsetPosition(WEST_GATE, 45, 270);
    const walk = await createWalkHarness();
    jest.spyOn(walk.adapters.clock, "startInterval").mockReturnValue(jest.fn());
    await walk.sendFix(position);
    await walk.setAppActive(false);
    await walk.advanceSeconds(30 * 60);

    await walk.sendFix(position);

    expect(walk.adapters.location.getBackgroundMode()).toBeNull();
  });
});

describe("a museum inside the area of a running walk", () => {
  const museum = buildArea({
    id: "museum",
    name: "Sea Museum",
    type: "museum",
    boundary: [0, 90, 180, 270].map((bearingDeg) => offsetPosition(INSIDE_POSITION, 40, bearingDeg)),
    spots: [buildSpot({ order: 9, ...INSIDE_POSITION })],
  });

  async function enterMuseumAndLockPhone() {
    const walk = await createWalkHarness();
    await walk.sendFix(INSIDE_POSITION);
    walk.closeArea();
    walk.autoPlay.openArea(museum, null);
    await walk.sendFix(INSIDE_POSITION);
    await walk.setAppActive(false);
    return walk;
  }

  it("takes over auto-play when its guide is opened", async () => {
    const walk = await enterMuseumAndLockPhone();

    expect(walk.adapters.notification.getNotification()).toMatchObject({ title: "Sea Museum" });
  });

  it("returns auto-play to the walk when the user leaves", async () => {
    const walk = await enterMuseumAndLockPhone();

    await walk.walkToSpots(1);

    expect(walk.getPlayedTitles()).toEqual(["Spot 1"]);
  });

  it("returns auto-play to the walk when its visit ends just outside its door", async () => {
    const walk = await enterMuseumAndLockPhone();
    await walk.sendFix(offsetPosition(INSIDE_POSITION, 60));

    await walk.advanceSeconds(30 * 60);

    expect(walk.adapters.notification.getNotification()).toMatchObject({ title: "Le Rocher" });
  });

  it("keeps auto-play after an inaccurate fix outside it", async () => {
    const walk = await enterMuseumAndLockPhone();

    await walk.sendFix(AREA_CENTER, { accuracyM: 300 });

    expect(walk.adapters.notification.getNotification()).toMatchObject({ title: "Sea Museum" });
  });
});
