import { impactAsync } from "expo-haptics";
import { Platform } from "react-native";
import { nativeAppState } from "@/adapters/app-state/native-app-state";
import { createNativeAudio } from "@/adapters/audio/native-audio";
import { systemClock } from "@/adapters/clock";
import { nativeHaptics } from "@/adapters/haptics/native-haptics";
import { createNativeLocation } from "@/adapters/location/native-location";
import { nativeNotification } from "@/adapters/notification/native-notification";
import { createServices } from "@/app/create-services";
import { buildArea } from "@/test/builders/catalog";
import { createFakeAdapters } from "@/test/create-fake-adapters";
import { flushPromises } from "@/test/guide/guide-harness";
import { INSIDE_POSITION, OUTSIDE_POSITION } from "@/test/guide/walk-harness";
import { mockAppState } from "@/test/native-modules/app-state";
import { getMockPlayers, mockAudioSystem } from "@/test/native-modules/expo-audio";
import { emitMockLocation, mockLocationSystem } from "@/test/native-modules/expo-location";
import { mockNotificationSystem, pressMockAction } from "@/test/native-modules/notifee";
import { serveArea } from "@/test/serve-area";

jest.mock("@notifee/react-native", () => jest.requireActual("@/test/native-modules/notifee"));
jest.mock("expo-audio", () => jest.requireActual("@/test/native-modules/expo-audio"));
jest.mock("expo-haptics", () => jest.requireActual("@/test/native-modules/expo-haptics"));
jest.mock("expo-location", () => jest.requireActual("@/test/native-modules/expo-location"));
jest.mock("expo-task-manager", () => jest.requireActual("@/test/native-modules/expo-task-manager"));
jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
afterEach(() => jest.clearAllTimers());

const area = buildArea();
const [firstSpot, secondSpot] = area.spots;
const FIRST_URI = "https://api.waytale.test/media/track-1.m4a";
const SECOND_URI = "https://api.waytale.test/media/track-2.m4a";

/** On Android only the date moves: no timer ever runs. */
async function advanceSeconds(durationSec: number) {
  await flushPromises();
  if (Platform.OS === "android") jest.setSystemTime(Date.now() + durationSec * 1000);
  else await jest.advanceTimersByTimeAsync(durationSec * 1000);
}

async function moveTo(position) {
  await emitMockLocation(position);
  await advanceSeconds(1);
}

async function finishChime() {
  await advanceSeconds(1);
  getMockPlayers().cuePlayer.finishPlayback();
  await flushPromises();
}

/** Starts auto-play with no React tree, closes the guide and locks the phone. */
async function startWalkAndLockPhone() {
  const setAppState = mockAppState();
  const fakeAdapters = createFakeAdapters();
  serveArea(fakeAdapters.network, area);
  const services = await createServices({
    ...fakeAdapters,
    appState: nativeAppState,
    audio: createNativeAudio(fakeAdapters.crashReporter.captureError),
    clock: systemClock,
    haptics: nativeHaptics,
    location: createNativeLocation(),
    notification: nativeNotification,
  });
  const closeArea = services.autoPlay.openArea(area, null);
  await flushPromises();
  await moveTo(INSIDE_POSITION);
  await finishChime();
  closeArea();
  setAppState("background");
  return services;
}

it("starts narration from a fix that arrives through the location task", async () => {
  await startWalkAndLockPhone();

  await moveTo(firstSpot);
  await finishChime();

  expect(mockAudioSystem.playedUris).toEqual([FIRST_URI]);
});

it("vibrates on arrival", async () => {
  await startWalkAndLockPhone();

  await moveTo(firstSpot);

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

it("plays a queued spot when the first one finishes", async () => {
  await startWalkAndLockPhone();
  await moveTo(firstSpot);
  await finishChime();
  await moveTo(secondSpot);

  getMockPlayers().narrationPlayer.finishPlayback();
  await finishChime();

  expect(mockAudioSystem.playedUris).toEqual([FIRST_URI, SECOND_URI]);
});

it("lists a spot as missed when the system refuses its audio", async () => {
  const { visits } = await startWalkAndLockPhone();
  mockAudioSystem.isFocusRefused = true;
  await moveTo(firstSpot);
  await advanceSeconds(15);

  await moveTo(firstSpot);

  expect(visits.getVisit(area.id).spotStates).toEqual({ "spot-1": "missed" });
});

it("stops the location task after 30 minutes outside the area", async () => {
  await startWalkAndLockPhone();
  await moveTo(OUTSIDE_POSITION);
  jest.setSystemTime(Date.now() + 30 * 60_000);

  await moveTo(OUTSIDE_POSITION);

  expect(mockLocationSystem.optionsByTaskName.size).toBe(0);
});

if (Platform.OS === "android") {
  it("names the next spot in the notification", async () => {
    await startWalkAndLockPhone();

    await moveTo(firstSpot);

    expect(mockNotificationSystem.notification).toMatchObject({ title: "Le Rocher", body: "Next: Spot 2" });
  });

  it("stops the location task from the notification", async () => {
    await startWalkAndLockPhone();

    await pressMockAction("Stop");
    await flushPromises();

    expect(mockLocationSystem.optionsByTaskName.size).toBe(0);
  });
}
