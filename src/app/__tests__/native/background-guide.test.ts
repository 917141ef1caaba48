import { Platform, Vibration } from "react-native";
import { buildArea } from "@/test/builders/catalog";
import { serveArea } from "@/test/fake-api/serve-area";
import { flushPromises } from "@/test/flush-promises";
import { INSIDE_POSITION, OUTSIDE_POSITION } from "@/test/guide/walk-harness";
import { startNativeApp } from "@/test/native-app";
import { mockAppState } from "@/test/native-modules/app-state";
import { mockAudioSystem } from "@/test/native-modules/expo-audio";
import { emitMockLocation, mockLocationSystem } from "@/test/native-modules/expo-location";
import { getMockNetwork } from "@/test/native-modules/expo-network";
import { mockNotificationSystem, pressMockAction } from "@/test/native-modules/notifee";

const area = buildArea();
const [firstSpot, secondSpot] = area.spots;

/** Starts auto-play with no React tree, closes the guide and locks the phone, which suspends Android's timers. */
async function startWalkAndLockPhone() {
  serveArea(getMockNetwork(), area);
  const app = await startNativeApp();
  const closeArea = app.autoPlay.openArea(area, null);
  await flushPromises();
  await app.sendFix(INSIDE_POSITION);
  closeArea();
  await app.setAppActive(false);
  return app;
}

it("starts narration from a fix that arrives through the location task", async () => {
  const app = await startWalkAndLockPhone();

  await app.sendFix(firstSpot);

  expect(app.getPlayedFileNames()).toEqual(["track-1.m4a"]);
});

it("vibrates on arrival", async () => {
  const app = await startWalkAndLockPhone();

  await app.sendFix(firstSpot);

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

it("plays a queued spot when the first one finishes", async () => {
  const app = await startWalkAndLockPhone();
  await app.sendFix(firstSpot);
  await app.sendFix(secondSpot);

  await app.finishNarration();

  expect(app.getPlayedFileNames()).toEqual(["track-1.m4a", "track-2.m4a"]);
});

it("lists a spot as missed when the system refuses its audio", async () => {
  const app = await startWalkAndLockPhone();
  // iOS rejects the activation, and the Sentry mock prints each reported error.
  jest.spyOn(console, "error").mockImplementation();
  mockAudioSystem.isFocusRefused = true;
  await app.sendFix(firstSpot);
  await app.advanceSeconds(15);

  await app.sendFix(firstSpot);

  expect(app.visits.getVisit(area.id).spotStates).toEqual({ "spot-1": "missed" });
});

it("lists a spot as missed when the server never answers", async () => {
  const app = await startWalkAndLockPhone();
  getMockNetwork().setCondition("unresponsive");
  await app.sendFix(firstSpot);
  await app.advanceSeconds(15);

  await app.sendFix(firstSpot);

  expect(app.visits.getVisit(area.id).spotStates).toEqual({ "spot-1": "missed" });
});

it("stops the location task after 30 minutes outside the area", async () => {
  const app = await startWalkAndLockPhone();
  await app.sendFix(OUTSIDE_POSITION);
  jest.setSystemTime(Date.now() + 30 * 60_000);

  await app.sendFix(OUTSIDE_POSITION);

  expect(mockLocationSystem.optionsByTaskName.size).toBe(0);
});

it("stops the location task when the system launches the entry point for it after process death", async () => {
  const setAppState = mockAppState();
  setAppState("background");
  mockLocationSystem.optionsByTaskName.set("guide-location", {});

  jest.requireActual("../../../../index");
  await emitMockLocation(firstSpot);
  await flushPromises();

  expect(mockLocationSystem.optionsByTaskName.size).toBe(0);
});

if (Platform.OS === "android") {
  it("names the next spot in the notification", async () => {
    const app = await startWalkAndLockPhone();

    await app.sendFix(firstSpot);

    expect(mockNotificationSystem.notification).toMatchObject({ title: "Le Rocher", body: "Next: Spot 2" });
  });

  it("stops the location task from the notification", async () => {
    await startWalkAndLockPhone();

    await pressMockAction("Stop");
    await flushPromises();

    expect(mockLocationSystem.optionsByTaskName.size).toBe(0);
  });
}
