import { guideModeAtom } from "@/atoms/location-atoms";
import { buildArea, buildSpot, offsetPosition } from "@/test/builders/catalog";
import { buildFix } from "@/test/builders/fix";
import { flushPromises } from "@/test/flush-promises";
import { createGuideHarness } from "@/test/guide/guide-harness";
import { createWalkHarness, INSIDE_POSITION, OUTSIDE_POSITION } from "@/test/guide/walk-harness";

async function startWalk() {
  const walk = await createWalkHarness();
  await walk.sendFix(INSIDE_POSITION);
  return walk;
}

it("does not start outside the area", async () => {
  const walk = await createWalkHarness();

  await walk.sendFix(OUTSIDE_POSITION);

  expect(walk.store.get(guideModeAtom)).toBeNull();
});

it("plays with the screen closed and the phone locked", async () => {
  const walk = await startWalk();
  walk.closeArea();
  await walk.setAppActive(false);

  await walk.walkToSpots(1);

  expect(walk.getPlayedTitles()).toEqual(["Spot 1"]);
});

it("handles a batch of fixes in time order", async () => {
  const walk = await startWalk();
  await walk.advanceSeconds(10);
  const nowMs = walk.adapters.clock.getNowMs();
  const batch = [2, 1].map((order) => buildFix({ ...walk.getSpot(order), timestampMs: nowMs - 3000 + order * 1000 }));

  walk.adapters.location.emitBackgroundFixes(batch);

  expect(walk.getQueuedTitles()).toEqual(["Spot 2"]);
});

describe("when the phone locks before updates have started", () => {
  async function startDriveAndLockPhone() {
    const guide = await createGuideHarness();
    void guide.drive.startDrive(null);
    await guide.setAppActive(false);
    return guide;
  }

  it("does not start them in the background", async () => {
    const guide = await startDriveAndLockPhone();

    expect(guide.adapters.location.getBackgroundMode()).toBeNull();
  });

  it("starts them on the next foreground, with one subscription", async () => {
    const guide = await startDriveAndLockPhone();

    for (const isActive of [true, false, true]) await guide.setAppActive(isActive);

    expect(guide.adapters.location.getBackgroundMode()).toBe("drive");
    expect(guide.adapters.location.getWatchCount()).toBe(1);
  });
});

it("stops a location task that runs with no visit or drive", async () => {
  const { adapters } = await createGuideHarness();
  await flushPromises();
  await adapters.location.startBackgroundUpdates("walk");

  adapters.location.emitBackgroundFixes([buildFix()]);
  await flushPromises();

  expect(adapters.location.getBackgroundMode()).toBeNull();
});

it.each([
  [20, null],
  [200, "walk"],
])("after 2 hours and a movement of %i m has the background mode %s", async (distanceM, expectedMode) => {
  const walk = await startWalk();
  await walk.advanceSeconds(3600);
  await walk.sendFix(offsetPosition(INSIDE_POSITION, distanceM, 0));

  await walk.advanceSeconds(3600);

  expect(walk.adapters.location.getBackgroundMode()).toBe(expectedMode);
});

it("plays nothing when auto-play is turned off", async () => {
  const walk = await startWalk();

  await walk.autoPlay.setAutoPlay(false);
  await walk.walkToSpots(1);

  expect(walk.getPlayedTitles()).toEqual([]);
});

it("stops location updates when auto-play is turned off", async () => {
  const walk = await startWalk();

  await walk.autoPlay.setAutoPlay(false);
  await walk.walkToSpots(1);

  expect(walk.adapters.location.getBackgroundMode()).toBeNull();
});

describe("auto-play and Drive", () => {
  it("stops auto-play when a drive starts", async () => {
    const walk = await startWalk();

    await walk.drive.startDrive(null);
    await walk.walkToSpots(1);

    expect(walk.getPlayedTitles()).toEqual([]);
    expect(walk.getStatus()).toEqual({ kind: "drive-active" });
  });

  it("keeps the drive when auto-play is turned on with no area on screen", async () => {
    const guide = await createGuideHarness();
    await guide.drive.startDrive(null);

    await guide.autoPlay.setAutoPlay(true);

    expect(guide.store.get(guideModeAtom)).toBe("drive");
  });

  it("ends the drive when auto-play is turned on from an area's guide", async () => {
    const walk = await startWalk();
    await walk.drive.startDrive(null);

    await walk.autoPlay.setAutoPlay(true);
    await walk.walkToSpots(1);

    expect(walk.adapters.location.getBackgroundMode()).toBe("walk");
  });
});

describe("the notification", () => {
  it("names the next spot", async () => {
    const walk = await startWalk();
    await walk.setAppActive(false);

    await walk.walkToSpots(1);

    expect(walk.adapters.notification.getNotification()).toMatchObject({ title: "Le Rocher", body: "Next: Spot 2" });
  });

  it("says that location has been switched off", async () => {
    const walk = await startWalk();
    walk.adapters.location.setPermissions({ areServicesEnabled: false });

    await walk.advanceSeconds(10);
    await walk.advanceSeconds(1);

    expect(walk.adapters.notification.getNotification()).toMatchObject({
      body: "Stories can’t start while the phone’s location is off.",
    });
  });

  it("follows a change of language", async () => {
    const walk = await startWalk();
    const chineseArea = buildArea({ name: "摩纳哥岩", spots: [buildSpot({ name: "亲王宫" })] });
    walk.adapters.network.addRoute("GET", "/areas/le-rocher", () => chineseArea);

    await walk.settings.updateSettings({ language: "zh" });
    await walk.sendFix(INSIDE_POSITION);

    expect(walk.adapters.notification.getNotification()).toMatchObject({ body: "下一站：亲王宫", stopLabel: "停止" });
  });

  it("ends the narration on Stop, even with the map open", async () => {
    const walk = await startWalk();
    await walk.walkToSpots(1);

    walk.adapters.notification.pressStop();
    await walk.walkToSpots(2);

    expect(walk.adapters.audio.getState()).toMatchObject({ uri: null, lockScreen: null });
  });

  it("ends the location service on Stop, even with the map open", async () => {
    const walk = await startWalk();
    await walk.walkToSpots(1);

    walk.adapters.notification.pressStop();
    await walk.walkToSpots(2);

    expect(walk.adapters.location.getBackgroundMode()).toBeNull();
    expect(walk.adapters.notification.getNotification()).toBeNull();
  });
});
