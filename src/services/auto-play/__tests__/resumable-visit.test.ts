import { guideModeAtom } from "@/atoms/location-atoms";
import { resumableVisitAtom } from "@/atoms/visit-atoms";
import { createRestartedAdapters } from "@/test/app-lifecycle";
import { createFakeAdapters } from "@/test/create-fake-adapters";
import { createGuideHarness } from "@/test/guide/guide-harness";
import { createWalkHarness, OUTSIDE_POSITION } from "@/test/guide/walk-harness";

async function restartApp({ adapters }) {
  return createGuideHarness(await createRestartedAdapters(adapters));
}

async function startFirstSpot() {
  const walk = await createWalkHarness();
  await walk.walkToSpots(1);
  await walk.advanceSeconds(10);
  return walk;
}

describe("a manual play on the guide's screen", () => {
  it("makes the visit resumable when location is refused", async () => {
    const adapters = createFakeAdapters();
    adapters.location.setPermissions({ foreground: "blocked" });
    const walk = await createWalkHarness({ adapters });
    await walk.playSpot(1);
    await walk.advanceSeconds(1);

    const { store } = await restartApp(walk);

    expect(store.get(resumableVisitAtom)).toMatchObject({ areaId: "le-rocher" });
  });

  it("makes no visit resumable when the user is elsewhere", async () => {
    const walk = await createWalkHarness();
    await walk.sendFix(OUTSIDE_POSITION);

    await walk.playSpot(1);
    await walk.advanceSeconds(1);

    expect(walk.store.get(resumableVisitAtom)).toBeNull();
  });
});

describe("activeSpotId", () => {
  it("survives a restart during the narration", async () => {
    const walk = await startFirstSpot();

    const { visits } = await restartApp(walk);

    expect(visits.getVisit("le-rocher").activeSpotId).toBe("spot-1");
  });

  it("is cleared when the narration ends", async () => {
    const walk = await startFirstSpot();

    walk.playback.skipTrack();

    expect(walk.visits.getVisit("le-rocher").activeSpotId).toBeNull();
  });
});

describe("stopVisit", () => {
  it("stops the guide", async () => {
    const walk = await startFirstSpot();
    walk.closeArea();

    walk.autoPlay.stopVisit();

    expect(walk.store.get(guideModeAtom)).toBeNull();
  });

  it("keeps the played spots", async () => {
    const walk = await startFirstSpot();
    walk.closeArea();

    walk.autoPlay.stopVisit();

    expect(walk.getSpotStates()).toEqual({ "spot-1": "played" });
  });
});
