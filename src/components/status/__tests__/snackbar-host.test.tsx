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

it("keeps a snackbar until the sheet that covers it closes", async () => {
  const user = await renderSnackbar();
  await user.press(await screen.findByRole("button", { name: "Create trip" }));
  await act(() => jest.advanceTimersByTimeAsync(7000));

  await user.press(screen.getByRole("button", { name: "Close" }));

  expect(screen.getByText("Unlocked.")).toBeOnTheScreen();
});
