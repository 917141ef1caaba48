import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { isOnlineAtom } from "@/atoms/connectivity-atom";
import { renderGuideMap, withinList, withinPanel } from "@/test/guide/render-guide-map";

jest.useFakeTimers();

function setWindow(width: number, fontScale: number) {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
}

it.each([
  { width: 320, fontScale: 1, imageCount: 1 },
  { width: 390, fontScale: 1.5, imageCount: 1 },
  { width: 320, fontScale: 1.5, imageCount: 0 },
  { width: 390, fontScale: 2, imageCount: 0 },
])("shows $imageCount images in a row at $width points and font scale $fontScale", async (testCase) => {
  setWindow(testCase.width, testCase.fontScale);
  const { user } = await renderGuideMap();

  await user.press(screen.getByRole("button", { name: "Show the list" }));

  const row = withinList().getByRole("button", { name: /^Spot 1/ });
  expect(row.queryAll((element) => element.type.includes("ExpoImage"))).toHaveLength(testCase.imageCount);
});

it("moves the Guide Map's offline banner into the sheet at 200% text", async () => {
  setWindow(320, 2);
  const { store } = await renderGuideMap();

  await act(() => store.set(isOnlineAtom, false));

  expect(withinPanel().getByText(/^You’re offline/)).toBeOnTheScreen();
});
