import { act, screen, waitFor } from "@testing-library/react-native";
import { entitlementAtom } from "@/atoms/entitlement-atom";
import { buildArea } from "@/test/builders/catalog";
import { buildEntitlement } from "@/test/builders/membership";
import { downloadArea } from "@/test/download-area";
import { buildBytes, createDownloadFixture, NEWER_VERSION } from "@/test/download-fixture";
import { renderApp } from "@/test/render-app";

const FILES = { "/media/track-1.m4a": buildBytes(3_000_000) };

async function createInstalledDownload() {
  const fixture = await createDownloadFixture(buildArea(), { files: FILES });
  await downloadArea(fixture.services, fixture.area);
  return fixture;
}

async function createRunningDownload() {
  const fixture = await createDownloadFixture(buildArea(), { files: FILES });
  await Promise.all([fixture.blockAtOffset(2_000_000), fixture.services.downloads.startDownload(fixture.area)]);
  return fixture;
}

describe("Area Detail", () => {
  it("downloads the free package with one tap", async () => {
    const { services } = await createDownloadFixture();
    const user = await renderApp(services, "/areas/le-rocher");

    await user.press(await screen.findByRole("button", { name: "Download for offline, 2.1 MB" }));

    expect(await screen.findByRole("button", { name: "Offline guide: Downloaded" })).toBeOnTheScreen();
    expect(screen.getByText("Downloading the map and the free stories.")).toBeOnTheScreen();
  });

  it("shows a member the size of the full package", async () => {
    const { adapters, services } = await createDownloadFixture();
    services.store.set(entitlementAtom, buildEntitlement(adapters.clock.getNowMs()));

    await renderApp(services, "/areas/le-rocher");

    expect(await screen.findByRole("button", { name: "Download for offline, 4.2 MB" })).toBeOnTheScreen();
  });

  it("says how much space to free when it refuses a download", async () => {
    const { adapters, services } = await createDownloadFixture();
    adapters.fileStorage.setFreeBytes(15_000_000);
    const user = await renderApp(services, "/areas/le-rocher");

    await user.press(await screen.findByRole("button", { name: "Download for offline, 2.1 MB" }));

    const message = "There isn’t enough space on your phone. Free up 38 MB and try again.";
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it("offers the rest once the area is unlocked", async () => {
    const { adapters, services } = await createInstalledDownload();
    const user = await renderApp(services, "/areas/le-rocher");
    await act(() => services.store.set(entitlementAtom, buildEntitlement(adapters.clock.getNowMs())));

    await user.press(await screen.findByRole("button", { name: "Offline guide: More stories to download" }));
    await user.press(screen.getByRole("button", { name: "Download the rest · 2.1 MB" }));

    expect(await screen.findByText(/every story work with no signal/)).toBeOnTheScreen();
  });
});

describe("Me", () => {
  it("explains downloads when there are none", async () => {
    const { services } = await createDownloadFixture();

    await renderApp(services, "/me");

    expect(screen.getByText("Nothing downloaded yet")).toBeOnTheScreen();
  });

  it("lists a download with its size and language", async () => {
    const { services } = await createInstalledDownload();

    await renderApp(services, "/me");

    expect(screen.getByText("3 MB · English")).toBeOnTheScreen();
  });

  it("shows the progress of a running download", async () => {
    const { services } = await createRunningDownload();

    await renderApp(services, "/me");

    expect(screen.getByText("2 MB of 3 MB")).toBeOnTheScreen();
    await act(() => services.downloads.cancelDownload("le-rocher"));
  });

  it("finishes a download that is paused and resumed", async () => {
    const { services } = await createRunningDownload();
    const user = await renderApp(services, "/me");

    await user.press(screen.getByRole("button", { name: "Pause downloading Le Rocher" }));
    await user.press(await screen.findByRole("button", { name: "Resume downloading Le Rocher" }));

    expect(await screen.findByText("3 MB · English")).toBeOnTheScreen();
  });

  it("updates a stale download", async () => {
    const { area, server, restartApp } = await createInstalledDownload();
    server.publishArea({ ...area, name: "The Rock", updatedAt: NEWER_VERSION });
    const user = await renderApp(await restartApp(), "/me");

    await user.press(await screen.findByRole("button", { name: "Update Le Rocher" }));

    expect(await screen.findByText("The Rock")).toBeOnTheScreen();
  });

  it.each([
    { answer: "Delete", isFileKept: false },
    { answer: "Keep", isFileKept: true },
  ])("asks before deleting, and obeys $answer", async ({ answer, isFileKept }) => {
    const { services, hasFile } = await createInstalledDownload();
    const user = await renderApp(services, "/me");

    await user.press(screen.getByRole("button", { name: "Delete the download of Le Rocher" }));
    await user.press(screen.getByRole("button", { name: answer }));

    expect(hasFile(FILES["/media/track-1.m4a"])).toBe(isFileKept);
  });
});

it("downloads the newly unlocked tracks from the Guide Map with one tap", async () => {
  const { adapters, services } = await createInstalledDownload();
  services.store.set(entitlementAtom, buildEntitlement(adapters.clock.getNowMs()));
  const user = await renderApp(services, "/areas/le-rocher/map");

  await user.press(await screen.findByRole("button", { name: "Download" }));

  await waitFor(() => expect(services.downloads.findDownload("le-rocher").isFreePartOnly).toBe(false));
});
