import { act, fireEvent, screen } from "@testing-library/react-native";
import { isOnlineAtom } from "@/atoms/connectivity-atom";
import { startPlayerHarness } from "@/test/guide/player-harness";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

function getMiniPlayerImage() {
  return screen.getByTestId("mini-player").queryAll((element) => element.type.includes("ExpoImage"))[0];
}

it("mounts a failed image again when the connection returns", async () => {
  const harness = await startPlayerHarness();
  await renderApp(harness);
  await act(() => harness.store.set(isOnlineAtom, false));
  const failedImage = getMiniPlayerImage();
  await fireEvent(failedImage, "error", { nativeEvent: { error: "The network is offline" } });

  await act(() => harness.store.set(isOnlineAtom, true));

  expect(failedImage).not.toBeOnTheScreen();
  expect(getMiniPlayerImage()).toBeOnTheScreen();
});
