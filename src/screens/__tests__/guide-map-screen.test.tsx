import { fireEvent, screen } from "@testing-library/react-native";
import { getGridPosition } from "@/test/builders/path-network";
import {
  getMapProps,
  getPin,
  getPinLabels,
  GUIDE_AREA,
  LANE_POSITION,
  renderGuideMap,
  withinList,
  withinPanel,
} from "@/test/guide/render-guide-map";

jest.useFakeTimers();

describe("pins", () => {
  it("marks played and locked spots", async () => {
    const guide = await renderGuideMap();

    await guide.sendFix(GUIDE_AREA.spots[0]);
    await guide.advanceSeconds(2);

    expect(getPinLabels().slice(0, 4)).toEqual(["Spot 1 · Heard", "Spot 2", "Spot 3", "Spot 4 · Locked"]);
  });

  it("marks a played spot in its sheet", async () => {
    const guide = await renderGuideMap({ query: "?spotId=spot-1" });

    await guide.sendFix(GUIDE_AREA.spots[0]);
    await guide.advanceSeconds(2);

    expect(withinPanel().getByText(/· Heard$/)).toBeOnTheScreen();
  });

  it("shows only toilets under the toilet filter", async () => {
    const { user } = await renderGuideMap();

    await user.press(screen.getByRole("radio", { name: /Toilets/ }));

    expect(getPinLabels()).toEqual(["Garden toilets", "Gate toilets"]);
  });

  it("plays a spot from its pin", async () => {
    const guide = await renderGuideMap();
    await guide.user.press(getPin("Spot 2"));

    await guide.user.press(withinPanel().getByRole("button", { name: "Play" }));
    await guide.advanceSeconds(1);

    expect(guide.getPlayedTitles()).toEqual(["Spot 2"]);
  });

  it("numbers a linked spot by the active route", async () => {
    await renderGuideMap({ query: "?routeId=route-1&spotId=spot-3" });

    expect(withinPanel().getByText("Spot 1 of 2 · The highlights")).toBeOnTheScreen();
  });

  it("hides the base map in mainland China", async () => {
    await renderGuideMap({ area: { ...GUIDE_AREA, countryCode: "CN" } });

    expect(getMapProps().hasBaseMap).toBe(false);
  });

  it("selects the same spot again for a second link from the Player", async () => {
    const { user } = await renderGuideMap({ query: "?spotId=spot-2" });
    await user.press(withinPanel().getByRole("button", { name: "Play" }));
    await user.press(withinPanel().getByRole("button", { name: "Close" }));
    await user.press(screen.getByRole("button", { name: /^Open the player/ }));

    await user.press(await screen.findByRole("button", { name: "Show on the map" }));

    expect(await withinPanel().findByText("Spot 2 of 4")).toBeOnTheScreen();
  });
});

describe("camera", () => {
  it("follows a user who is in the area", async () => {
    const guide = await renderGuideMap();

    await guide.sendFix(LANE_POSITION);

    expect(getMapProps().camera.center).toMatchObject(LANE_POSITION);
  });

  it("stays on the area when the user is far away", async () => {
    const guide = await renderGuideMap();

    await guide.sendFix({ lat: 51.5, lng: -0.1 });

    expect(getMapProps().camera.center.lat).toBeCloseTo(43.731);
  });

  it("stops following after a gesture", async () => {
    const guide = await renderGuideMap();
    await fireEvent(screen.getByTestId("map"), "gestureStart");

    await guide.sendFix(LANE_POSITION);

    expect(getMapProps().camera).toBeNull();
  });

  it("follows again after the recenter button", async () => {
    const guide = await renderGuideMap();
    await guide.sendFix(LANE_POSITION);
    await fireEvent(screen.getByTestId("map"), "gestureStart");

    await guide.user.press(screen.getByRole("button", { name: "Follow my location" }));

    expect(getMapProps().camera.center).toMatchObject(LANE_POSITION);
  });

  it("follows again when a pin's sheet is closed", async () => {
    const guide = await renderGuideMap();
    await guide.sendFix(LANE_POSITION);
    await guide.user.press(getPin("Spot 3"));

    await guide.user.press(withinPanel().getByRole("button", { name: "Close" }));

    expect(getMapProps().camera.center).toMatchObject(LANE_POSITION);
  });
});

describe("directions", () => {
  it("shows the time and the distance that remain", async () => {
    const guide = await renderGuideMap();
    await guide.sendFix(LANE_POSITION);
    await guide.user.press(getPin("Garden toilets"));
    await guide.user.press(withinPanel().getByRole("button", { name: "Navigate" }));

    await guide.sendFix(getGridPosition(-50, 0));

    expect(screen.getByTestId("guide-panel")).toHaveTextContent(/10 min\s*750 m\s*to Garden toilets/);
  });

  it("finds the nearest toilet by walking distance in one tap", async () => {
    const guide = await renderGuideMap();
    await guide.sendFix(LANE_POSITION);

    await guide.user.press(screen.getByRole("button", { name: "Nearest toilet" }));

    expect(await withinPanel().findByText("to Gate toilets")).toBeOnTheScreen();
  });

  it("shows a bearing and Needs connection when offline and away from the paths", async () => {
    const guide = await renderGuideMap();
    await guide.sendFix(getGridPosition(300, 400));
    guide.adapters.network.setCondition("captive-portal");

    await guide.user.press(screen.getByRole("button", { name: "Nearest exit" }));

    expect(await withinPanel().findByText(/^Needs connection/)).toBeOnTheScreen();
    expect(screen.getByTestId("guide-panel")).toHaveTextContent(/300 m\s*south/);
  });

  it("says when the signal is too weak to follow the user", async () => {
    const guide = await renderGuideMap();
    await guide.sendFix(LANE_POSITION);
    await guide.user.press(screen.getByRole("button", { name: "Nearest exit" }));

    await guide.sendFix(LANE_POSITION, 80);

    expect(withinPanel().getByText("Weak GPS signal. Directions carry on when it improves.")).toBeOnTheScreen();
  });

  it("removes the path on End", async () => {
    const guide = await renderGuideMap();
    await guide.sendFix(LANE_POSITION);
    await guide.user.press(screen.getByRole("button", { name: "Nearest exit" }));
    await withinPanel().findByText("to Exit");

    await guide.user.press(screen.getByRole("button", { name: "End" }));

    expect(getMapProps().strokes).toEqual([]);
  });
});

describe("list", () => {
  it("navigates to a facility", async () => {
    const guide = await renderGuideMap();
    await guide.sendFix(LANE_POSITION);
    await guide.user.press(screen.getByRole("radio", { name: /Toilets/ }));
    await guide.user.press(screen.getByRole("button", { name: "Show the list" }));

    await guide.user.press(withinList().getByRole("button", { name: "Navigate to Garden toilets" }));

    expect(await withinPanel().findByText("to Garden toilets")).toBeOnTheScreen();
  });

  it("draws the chosen route", async () => {
    const { user } = await renderGuideMap();
    await user.press(screen.getByRole("button", { name: "Show the list" }));

    await user.press(withinList().getByRole("radio", { name: /The highlights/ }));

    expect(getMapProps().strokes).toMatchObject([{ id: "route-casing" }, { id: "route" }]);
  });
});
