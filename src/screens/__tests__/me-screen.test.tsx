import { act, screen, waitFor } from "@testing-library/react-native";
import { settingsAtom } from "@/atoms/settings-atom";
import { createHistoryRepository } from "@/db/history-repository";
import { createAccountFixture } from "@/test/account-fixture";
import { buildHistoryEntry } from "@/test/builders/history";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

describe("settings", () => {
  it.each([
    ["Auto-play distance", "Nearest", { radiusScale: 0.5 }],
    ["Auto-play distance", "Farthest", { radiusScale: 2 }],
    ["Narration language", "简体中文", { language: "zh" }],
    ["Appearance", "Dark", { appearance: "dark" }],
    ["Distances", "Miles", { distanceUnit: "miles" }],
  ])("sets %s to %s", async (rowTitle, optionLabel, expectedSettings) => {
    const { services, store } = await createAccountFixture();
    const user = await renderApp(services, "/me");

    await user.press(screen.getByText(rowTitle));
    await user.press(await screen.findByText(optionLabel));

    await waitFor(() => expect(store.get(settingsAtom)).toMatchObject(expectedSettings));
  });

  it.each([
    ["Auto-play", { autoPlay: false }],
    ["Play with the screen off", { backgroundLocation: false }],
    ["Avoid steps", { avoidSteps: true }],
  ])("toggles %s", async (rowTitle, expectedSettings) => {
    const { services, store } = await createAccountFixture();
    const user = await renderApp(services, "/me");

    await user.press(screen.getByText(rowTitle));

    await waitFor(() => expect(store.get(settingsAtom)).toMatchObject(expectedSettings));
  });
});

describe("account", () => {
  async function openDeletionSheet() {
    const fixture = await createAccountFixture();
    await fixture.signIn();
    const user = await renderApp(fixture.services, "/me");
    await user.press(screen.getByText("Delete account"));
    return { ...fixture, user, confirmButton: await screen.findByRole("button", { name: "Delete for good" }) };
  }

  it("warns of unsynced changes before sign-out", async () => {
    const { database, services, signIn } = await createAccountFixture();
    await signIn();
    await createHistoryRepository(database).insertEntry("user-ana", buildHistoryEntry(1));
    const user = await renderApp(services, "/me");

    await user.press(screen.getByText("Sign out"));

    expect(await screen.findByText(/^Some changes haven’t reached your account yet/)).toBeOnTheScreen();
  });

  it("says before deletion that store purchases are not refunded", async () => {
    await openDeletionSheet();

    expect(screen.getByText(/^Store purchases are not refunded/)).toBeOnTheScreen();
  });

  it("says when the deletion cannot reach the server", async () => {
    const { adapters, confirmButton, user } = await openDeletionSheet();
    await act(() => adapters.network.setCondition("offline"));

    await user.press(confirmButton);

    expect(await screen.findByRole("alert")).toHaveTextContent(/^We can’t reach Waytale/);
  });

  it("says when the deletion needs a new sign-in", async () => {
    const { confirmButton, server, user } = await openDeletionSheet();
    server.expireTokens();

    await user.press(confirmButton);

    expect(await screen.findByText("Sign in again to delete your account.")).toBeOnTheScreen();
  });
});
