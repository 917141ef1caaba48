import { fireEvent, screen } from "@testing-library/react-native";
import { convertToPosition } from "@/adapters/map/map-coordinates";
import { formatGridPath } from "@/test/builders/path-network";
import { serveArea } from "@/test/fake-api/serve-area";
import { GUIDE_AREA, GUIDE_PATHS, LANE_POSITION, withinPanel } from "@/test/guide/render-guide-map";
import { startNativeApp } from "@/test/native-app";
import { getMockNetwork } from "@/test/native-modules/expo-network";

async function filterToToilets() {
  serveArea(getMockNetwork(), GUIDE_AREA);
  getMockNetwork().addRoute("GET", "/media/paths.json", () => GUIDE_PATHS);
  const app = await startNativeApp();
  const user = await app.renderScreen("/areas/le-rocher/map");
  await screen.findByTestId("MapView");
  await app.sendFix(LANE_POSITION);
  await user.press(screen.getByRole("radio", { name: /Toilets/ }));
  return user;
}

async function navigateToGardenToilets() {
  const user = await filterToToilets();
  await fireEvent.press(screen.getByLabelText("Garden toilets"));
  await user.press(withinPanel().getByRole("button", { name: "Navigate" }));
  await withinPanel().findByText("to Garden toilets");
}

it("shows only the toilets and the user under the toilet filter", async () => {
  await filterToToilets();

  const pinIds = screen.getAllByTestId("Marker").map((marker) => marker.props.identifier);

  expect(pinIds).toEqual(["garden-toilets", "gate-toilets", "user"]);
});

it("draws the walking path to a tapped toilet", async () => {
  await navigateToGardenToilets();

  const { coordinates } = screen.getAllByTestId("Polyline").at(-1).props;

  expect(formatGridPath(coordinates.map(convertToPosition))).toBe("-100,0 300,0 300,100 0,100");
});

it("shows the walking distance to a tapped toilet", async () => {
  await navigateToGardenToilets();

  expect(withinPanel().getByText("800 m")).toBeOnTheScreen();
});
