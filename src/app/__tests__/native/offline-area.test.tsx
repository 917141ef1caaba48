import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { createNativeAudio } from "@/adapters/audio/native-audio";
import { createNativeFileStorage } from "@/adapters/file-storage/native-file-storage";
import { NativeMap } from "@/adapters/map/native-map";
import { createServices } from "@/app/create-services";
import { buildArea } from "@/test/builders/catalog";
import { createFakeAdapters } from "@/test/create-fake-adapters";
import { downloadArea } from "@/test/download-area";
import { fakePlatformComponents } from "@/test/fake-platform-components";
import { mockAppState } from "@/test/native-modules/app-state";
import { mockAudioSystem } from "@/test/native-modules/expo-audio";
import { mockFileDigest } from "@/test/native-modules/expo-file-system";
import { renderApp } from "@/test/render-app";
import { servePackages } from "@/test/serve-packages";

jest.mock("expo-audio", () => jest.requireActual("@/test/native-modules/expo-audio"));
jest.mock("react-native-maps", () => jest.requireActual("@/test/native-modules/react-native-maps"));
jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });

/** Downloads the area, and then starts the app again in airplane mode. */
async function openGuideMapOffline() {
  mockAppState();
  mockFileDigest();
  const area = buildArea();
  const adapters = { ...createFakeAdapters(), fileStorage: createNativeFileStorage() };
  servePackages(adapters.network, area);
  await downloadArea(await createServices(adapters), area);
  adapters.network.setCondition("offline");

  const services = await createServices({ ...adapters, audio: createNativeAudio(adapters.crashReporter.captureError) });
  return renderApp(services, "/areas/le-rocher/map?spotId=spot-1", { ...fakePlatformComponents, MapView: NativeMap });
}

it("draws the overlay from its downloaded file", async () => {
  await openGuideMapOffline();

  const overlay = await screen.findByTestId("Overlay");

  expect(new File(overlay.props.image.uri).textSync()).toBe("Content of /media/overlay.jpg");
});

it("shows the pin of every spot", async () => {
  await openGuideMapOffline();

  const map = await screen.findByTestId("MapView");

  expect(within(map).getAllByLabelText(/Spot \d/)).toHaveLength(4);
});

it("plays a tapped spot from its downloaded file", async () => {
  const user = await openGuideMapOffline();
  await fireEvent.press(within(await screen.findByTestId("MapView")).getByLabelText(/Spot 2/));

  await user.press(within(screen.getByTestId("guide-panel")).getByRole("button", { name: /^Play/ }));

  await waitFor(() => expect(mockAudioSystem.playedUris).toHaveLength(1));
  expect(new File(mockAudioSystem.playedUris[0]).textSync()).toBe("Content of /media/track-2.m4a");
});
