import { playbackFailureAtom } from "@/atoms/playback-atoms";
import { DAY_MS } from "@/constants/units";
import { createAccountFixture } from "@/test/account-fixture";
import { buildArea } from "@/test/builders/catalog";
import { buildHistoryEntry } from "@/test/builders/history";
import { downloadArea } from "@/test/download-area";
import { servePackages } from "@/test/fake-api/serve-packages";
import { flushPromises } from "@/test/flush-promises";
import { toHistoryTrack, toSpotTrack } from "../../playback/playable-tracks";

const AREA = buildArea();
const PAID_SPOT_TRACK = toSpotTrack(AREA, AREA.spots[3]);

async function downloadAsMember() {
  const fixture = await createAccountFixture();
  servePackages(fixture.adapters.network, AREA);
  await fixture.signIn();
  await fixture.purchases.purchasePlan("pass-7-day");
  await downloadArea(fixture.services, AREA);
  return fixture;
}

it.each([
  ["sign-out", ({ auth }) => auth.signOut()],
  ["account deletion", ({ auth }) => auth.deleteAccount()],
  ["another user's sign-in", ({ signIn }) => signIn("ben@example.com")],
  ["the membership's expiry", ({ adapters }) => adapters.clock.advanceTime(7 * DAY_MS)],
])("locks a downloaded paid track after %s", async (_, endAccess) => {
  const fixture = await downloadAsMember();

  await endAccess(fixture);

  expect(fixture.playback.playTrack(PAID_SPOT_TRACK)).toBe("locked");
});

it("does not resume a paid track whose membership expired during a pause", async () => {
  const { adapters, playback, store } = await downloadAsMember();
  playback.playTrack(PAID_SPOT_TRACK);
  await flushPromises();
  playback.pausePlayback();
  adapters.clock.advanceTime(7 * DAY_MS);

  playback.resumePlayback();
  await flushPromises();

  expect(store.get(playbackFailureAtom)).toBe("locked");
});

it("locks a downloaded paid track that a history entry lists as free", async () => {
  const { auth, playback, store } = await downloadAsMember();
  await auth.signOut();

  playback.playTrack(toHistoryTrack(buildHistoryEntry(4, { isFree: true })));
  await flushPromises();

  expect(store.get(playbackFailureAtom)).toBe("locked");
});
