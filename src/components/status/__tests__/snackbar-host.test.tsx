import { act, screen } from "@testing-library/react-native";
import { createServices } from "@/app/create-services";
import { snackbarAtom } from "@/atoms/snackbar-atom";
import { createFakeAdapters } from "@/test/create-fake-adapters";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

async function renderSnackbar() {
  const services = await createServices(createFakeAdapters());
  services.store.set(snackbarAtom, { text: "Unlocked." });
  return renderApp(services, "/trips");
}

it("hides a snackbar after 7 s", async () => {
  await renderSnackbar();

  await act(() => jest.advanceTimersByTimeAsync(7000));

  expect(screen.queryByText("Unlocked.")).not.toBeOnTheScreen();
});

it("does not restart the 7 s on another screen", async () => {
  const user = await renderSnackbar();
  await act(() => jest.advanceTimersByTimeAsync(4000));
  await user.press(screen.getByRole("tab", { name: "Me" }));

  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(screen.queryByText("Unlocked.")).not.toBeOnTheScreen();
});

it("keeps a snackbar until the sheet that covers it closes", async () => {
  const user = await renderSnackbar();
  await user.press(await screen.findByRole("button", { name: "Create trip" }));
  await act(() => jest.advanceTimersByTimeAsync(7000));

  await user.press(screen.getByRole("button", { name: "Close" }));

  expect(screen.getByText("Unlocked.")).toBeOnTheScreen();
});

it.each([
  { isRunning: true, expectedCount: 1 },
  { isRunning: false, expectedCount: 0 },
])("shows $expectedCount action after 20 s when screenReader.isRunning is $isRunning", async (testCase) => {
  const services = await createServices(createFakeAdapters());
  services.adapters.screenReader.isRunning = async () => testCase.isRunning;
  services.store.set(snackbarAtom, { text: "Nice deleted.", action: { label: "Undo", onPress: jest.fn() } });
  await renderApp(services, "/trips");

  await act(() => jest.advanceTimersByTimeAsync(20_000));

  expect(screen.queryAllByRole("button", { name: "Undo" })).toHaveLength(testCase.expectedCount);
});
