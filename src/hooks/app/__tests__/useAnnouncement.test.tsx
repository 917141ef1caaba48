import { act } from "@testing-library/react-native";
import { snackbarAtom } from "@/atoms/snackbar-atom";
import { buildRoadStory } from "@/test/builders/drive-story";
import { startDriveHarness } from "@/test/guide/drive-harness";
import { createGuideHarness } from "@/test/guide/guide-harness";
import { startPlayerHarness } from "@/test/guide/player-harness";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

it("announces a snackbar once, although two screens are mounted", async () => {
  const harness = await createGuideHarness();
  await renderApp(harness, "/player");

  await act(() => harness.store.set(snackbarAtom, { text: "Trip saved" }));

  expect(harness.adapters.screenReader.announcedMessages).toEqual(["Trip saved"]);
});

it("announces nothing during narration, or between queued tracks", async () => {
  const harness = await startPlayerHarness({ spotCount: 2 });
  await renderApp(harness);
  await act(() => harness.store.set(snackbarAtom, { text: "Trip saved" }));

  await act(() => harness.advanceSeconds(60));

  expect(harness.adapters.screenReader.announcedMessages).toEqual([]);
});

it("announces only the latest message when the narration ends", async () => {
  const harness = await startPlayerHarness();
  await renderApp(harness);
  await act(() => harness.store.set(snackbarAtom, { text: "Trip saved" }));
  await act(() => harness.store.set(snackbarAtom, { text: "Download finished" }));
  await act(() => harness.store.set(snackbarAtom, null));

  await act(() => harness.advanceSeconds(60));

  expect(harness.adapters.screenReader.announcedMessages).toEqual(["Download finished"]);
});

it("announces a playback failure", async () => {
  const harness = await startPlayerHarness();
  await renderApp(harness);

  await act(() => harness.adapters.audio.failSource());

  expect(harness.adapters.screenReader.announcedMessages).toEqual(["We couldn’t play this story."]);
});

it("announces a drive's cooldown without its countdown", async () => {
  const harness = await startDriveHarness([buildRoadStory("Castle", 1000), buildRoadStory("Lemons", 8000)]);
  await harness.driveFor(70);
  await renderApp(harness, "/drive");

  await act(() => harness.driveFor(1));

  expect(harness.adapters.screenReader.announcedMessages).toEqual(["A moment of quiet"]);
});
