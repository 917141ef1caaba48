import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { positionSecAtom } from "@/atoms/playback-atoms";
import { createHistoryRepository } from "@/db/history-repository";
import { createAccountFixture } from "@/test/account-fixture";
import { buildArea } from "@/test/builders/catalog";
import { buildHistoryEntry } from "@/test/builders/history";
import { serveArea } from "@/test/fake-api/serve-area";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

async function openHistory(entry) {
  const fixture = await createAccountFixture();
  serveArea(fixture.adapters.network, buildArea());
  await createHistoryRepository(fixture.database).insertEntry("guest", entry);
  await fixture.historyRecorder.loadResumePositions();
  const user = await renderApp(fixture.services, "/me");
  await user.press(screen.getByText("Listening history"));
  return { ...fixture, user };
}

it.each([
  ["2027-04-10T09:00:00.000Z", "Today"],
  ["2027-04-09T09:00:00.000Z", "Yesterday"],
  ["2027-03-02T11:00:00.000Z", "March 2, 2027"],
])("lists a play at %s under %s", async (playedAt, expectedHeading) => {
  await openHistory(buildHistoryEntry(1, { playedAt }));

  expect(await screen.findByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});

it.each([
  ["Resume Spot 1", 26],
  ["Replay Spot 1 from the start", 1],
])("one second after %j, is at %d s", async (buttonName, expectedPositionSec) => {
  const { adapters, store, user } = await openHistory(buildHistoryEntry(1, { positionSec: 25 }));

  await user.press(await screen.findByRole("button", { name: buttonName }));
  await waitFor(() => expect(adapters.audio.playedSources).toHaveLength(1));
  await act(() => adapters.clock.advanceTime(1000));

  expect(store.get(positionSecAtom)).toBe(expectedPositionSec);
});

it("reads the next page at the end of the list", async () => {
  const { database, services } = await createAccountFixture();
  const entries = Array.from({ length: 51 }, (_, index) => buildHistoryEntry(index + 1));
  for (const entry of entries) await createHistoryRepository(database).insertEntry("guest", entry);
  const listEntries = jest.spyOn(services.history, "listEntries");
  await renderApp(services, "/history");
  const [firstRow] = await screen.findAllByText(/^Spot \d+$/);

  await fireEvent(firstRow, "endReached");

  await waitFor(() => expect(listEntries).toHaveBeenLastCalledWith("guest", "50"));
});
