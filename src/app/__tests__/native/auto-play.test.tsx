import { screen } from "@testing-library/react-native";
import { buildArea, offsetPosition } from "@/test/builders/catalog";
import { serveArea } from "@/test/fake-api/serve-area";
import { startNativeApp } from "@/test/native-app";
import { mockLocationSystem } from "@/test/native-modules/expo-location";
import { getMockNetwork } from "@/test/native-modules/expo-network";

const area = buildArea();
const [firstSpot, secondSpot] = area.spots;
const POSITION_AT_40_M = offsetPosition(firstSpot, 40, 270);
const POSITION_AT_20_M = offsetPosition(firstSpot, 20, 270);

async function openGuideMapAt(position) {
  serveArea(getMockNetwork(), area);
  const app = await startNativeApp();
  const user = await app.renderScreen("/areas/le-rocher/map");
  await screen.findByTestId("MapView");
  await app.sendFix(position);
  return { ...app, user };
}

describe("a spot with a radius of 30 m", () => {
  it("does not play at 40 m", async () => {
    const app = await openGuideMapAt(POSITION_AT_40_M);

    expect(screen.getByTestId("guide-panel")).toHaveTextContent(/Next · 40 m away/);
    expect(app.getPlayedFileNames()).toEqual([]);
  });

  it("plays when the user walks from 40 m to 20 m", async () => {
    const app = await openGuideMapAt(POSITION_AT_40_M);

    await app.sendFix(POSITION_AT_20_M);

    expect(screen.getByTestId("mini-player")).toHaveTextContent(/Spot 1/);
    expect(app.getPlayedFileNames()).toEqual(["track-1.m4a"]);
  });

  it("does not play again when the user re-enters it", async () => {
    const app = await openGuideMapAt(POSITION_AT_20_M);
    await app.finishNarration();
    await app.sendFix(POSITION_AT_40_M);

    await app.sendFix(POSITION_AT_20_M);

    expect(app.getPlayedFileNames()).toEqual(["track-1.m4a"]);
  });
});

describe("a spot entered while another one plays", () => {
  it("is queued", async () => {
    const app = await openGuideMapAt(firstSpot);

    await app.sendFix(secondSpot);
    await app.user.press(screen.getByRole("button", { name: "Open the player: Spot 1" }));

    expect(await screen.findByRole("tab", { name: "Up next · 1" })).toBeOnTheScreen();
    expect(app.getPlayedFileNames()).toEqual(["track-1.m4a"]);
  });

  it("plays after the other one ends", async () => {
    const app = await openGuideMapAt(firstSpot);
    await app.sendFix(secondSpot);

    await app.finishNarration();

    expect(screen.getByTestId("mini-player")).toHaveTextContent(/Spot 2/);
    expect(app.getPlayedFileNames()).toEqual(["track-1.m4a", "track-2.m4a"]);
  });
});

describe("the background permission", () => {
  async function answerBackgroundPrompt(answer) {
    mockLocationSystem.permissions.background = "undetermined";
    mockLocationSystem.promptAnswers.background = answer;
    const app = await openGuideMapAt(POSITION_AT_40_M);
    await app.user.press(await screen.findByRole("button", { name: "Continue" }));
    await app.sendFix(POSITION_AT_40_M);
    return app;
  }

  it.each([
    ["granted", ["track-1.m4a"]],
    ["denied", []],
  ])("when %s, lets a locked phone play %j", async (answer, expectedFileNames) => {
    const app = await answerBackgroundPrompt(answer);
    await app.setAppActive(false);

    await app.sendFix(POSITION_AT_20_M);

    expect(app.getPlayedFileNames()).toEqual(expectedFileNames);
  });
});

it("continues a visit with one press after process death, and does not repeat a played spot", async () => {
  await openGuideMapAt(firstSpot);
  await screen.unmount();
  const app = await startNativeApp();
  const user = await app.renderScreen("/");

  await user.press(await screen.findByRole("button", { name: "Continue" }));
  await screen.findByTestId("MapView");
  await app.sendFix(firstSpot);
  await app.sendFix(secondSpot);

  expect(app.getPlayedFileNames()).toEqual(["track-1.m4a", "track-2.m4a"]);
});
