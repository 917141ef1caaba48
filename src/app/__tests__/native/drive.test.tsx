import { screen } from "@testing-library/react-native";
import { buildRoadStory, getRoadPosition } from "@/test/builders/drive-story";
import { serveStories } from "@/test/fake-api/serve-stories";
import { SPEED_60_KMH_MPS } from "@/test/guide/drive-harness";
import { startNativeApp } from "@/test/native-app";
import { mockLocationSystem } from "@/test/native-modules/expo-location";
import { getMockNetwork } from "@/test/native-modules/expo-network";

/** One minute apart at 60 km/h. The car enters the first radius after 9.6 s. */
const STORIES = [buildRoadStory("A", 2160), buildRoadStory("B", 3160)];

async function startDrive() {
  serveStories(getMockNetwork(), STORIES);
  const app = await startNativeApp();
  const user = await app.renderScreen("/drive");
  await user.press(await screen.findByRole("button", { name: "Start drive" }));
  let distanceM = 0;

  async function driveFor(durationSec: number, coords: object = { speed: SPEED_60_KMH_MPS, heading: 90 }) {
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
      distanceM += SPEED_60_KMH_MPS;
      await app.sendFix(getRoadPosition(distanceM), coords);
    }
  }

  return { ...app, driveFor, user };
}

describe.each([
  ["the foreground", true],
  ["the background", false],
])("with two anchors one minute apart, in %s", (_, isAppActive) => {
  /** The next fix arrives 1 s after the first story's end. */
  async function driveThroughFirstStory() {
    const app = await startDrive();
    await app.driveFor(1);
    await app.setAppActive(isAppActive);
    await app.driveFor(11);
    await app.finishNarration();
    return app;
  }

  it("does not start the second story 89 s after the first ends", async () => {
    const app = await driveThroughFirstStory();

    await app.driveFor(89);

    expect(app.getPlayedFileNames()).toEqual(["track-A.m4a"]);
  });

  it("starts the second story 90 s after the first ends", async () => {
    const app = await driveThroughFirstStory();

    await app.driveFor(90);

    expect(app.getPlayedFileNames()).toEqual(["track-A.m4a", "track-B.m4a"]);
    expect(screen.getByRole("heading", { name: "B" })).toBeOnTheScreen();
  });

  it("repeats neither story while the car is within both radii", async () => {
    const app = await driveThroughFirstStory();
    await app.driveFor(90);
    await app.finishNarration();

    await app.driveFor(95);

    expect(app.getPlayedFileNames()).toEqual(["track-A.m4a", "track-B.m4a"]);
  });
});

describe("with background location refused", () => {
  async function startForegroundOnlyDrive() {
    mockLocationSystem.permissions.background = "undetermined";
    mockLocationSystem.promptAnswers.background = "denied";
    const app = await startDrive();
    await app.user.press(await screen.findByRole("button", { name: "Continue" }));
    return app;
  }

  it("explains the foreground-only mode in a banner", async () => {
    await startForegroundOnlyDrive();

    const message = await screen.findByText("Background location is off, so stories start only while Waytale is open.");

    expect(message).toBeOnTheScreen();
  });

  it("plays a story while the app is open", async () => {
    const app = await startForegroundOnlyDrive();

    await app.driveFor(12);

    expect(app.getPlayedFileNames()).toEqual(["track-A.m4a"]);
  });

  it("plays no story while the phone is locked", async () => {
    const app = await startForegroundOnlyDrive();
    await app.setAppActive(false);

    await app.driveFor(12);

    expect(app.getPlayedFileNames()).toEqual([]);
  });
});

it("plays a story when the system reports neither speed nor heading", async () => {
  const app = await startDrive();

  await app.driveFor(12, {});

  expect(app.getPlayedFileNames()).toEqual(["track-A.m4a"]);
});
