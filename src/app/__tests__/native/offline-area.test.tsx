import { fireEvent, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { downloadArea } from "@/test/download-area";
import { servePackages } from "@/test/fake-api/serve-packages";
import { GUIDE_AREA, GUIDE_PATHS, LANE_POSITION, withinPanel } from "@/test/guide/render-guide-map";
import { startNativeApp } from "@/test/native-app";
import { mockAudioSystem } from "@/test/native-modules/expo-audio";
import { getMockNetwork } from "@/test/native-modules/expo-network";
import { saveTrip } from "@/test/trip/trip-phone";

async function downloadAndRestartOffline() {
  servePackages(getMockNetwork(), GUIDE_AREA, { files: { "/media/paths.json": JSON.stringify(GUIDE_PATHS) } });
  await downloadArea(await startNativeApp(), GUIDE_AREA);
  getMockNetwork().setCondition("offline");
  return startNativeApp();
}

async function openGuideMapOffline() {
  const app = await downloadAndRestartOffline();
  const user = await app.renderScreen("/areas/le-rocher/map");
  await screen.findByTestId("MapView");
  return { ...app, user };
}

it("draws the overlay from its downloaded file", async () => {
  await openGuideMapOffline();

  const { uri } = screen.getByTestId("Overlay").props.image;

  expect(new File(uri).textSync()).toBe("Content of /media/overlay.jpg");
});

it("shows the pin of every spot and facility", async () => {
  await openGuideMapOffline();

  const pinIds = screen.getAllByTestId("Marker").map((marker) => marker.props.identifier);

  expect(pinIds).toEqual(["spot-1", "spot-2", "spot-3", "spot-4", "garden-toilets", "gate-toilets", "exit"]);
});

it("plays a tapped spot from its downloaded file", async () => {
  const { advanceSeconds, user } = await openGuideMapOffline();
  await fireEvent.press(screen.getByLabelText("Spot 2"));

  await user.press(withinPanel().getByRole("button", { name: "Play" }));
  await advanceSeconds(1);

  expect(mockAudioSystem.playedUris.map((uri) => new File(uri).textSync())).toEqual(["Content of /media/track-2.m4a"]);
});

it("gives directions over the downloaded paths", async () => {
  const { sendFix, user } = await openGuideMapOffline();
  await sendFix(LANE_POSITION);
  await fireEvent.press(screen.getByLabelText("Garden toilets"));

  await user.press(withinPanel().getByRole("button", { name: "Navigate" }));

  expect(await withinPanel().findByText("800 m")).toBeOnTheScreen();
});

it("shows Needs connection in Nearby", async () => {
  const app = await downloadAndRestartOffline();
  const trip = await saveTrip(app, [["A"]]);

  await app.renderScreen(`/trips/${trip.id}/stops/A/nearby/food`);

  expect(await screen.findByRole("heading", { name: "Needs connection" })).toBeOnTheScreen();
});
