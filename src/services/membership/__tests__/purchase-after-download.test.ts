import { playbackStatusAtom } from "@/atoms/playback-atoms";
import { createAccountFixture } from "@/test/account-fixture";
import { buildArea } from "@/test/builders/catalog";
import { downloadArea } from "@/test/download-area";
import { servePackages } from "@/test/fake-api/serve-packages";
import { flushPromises } from "@/test/flush-promises";
import { toSpotTrack } from "../../playback/playable-tracks";

const AREA = buildArea();
const PAID_SPOT_TRACK = toSpotTrack(AREA, AREA.spots[3]);

async function downloadFreePartAndPurchase() {
  const fixture = await createAccountFixture();
  servePackages(fixture.adapters.network, AREA);
  await downloadArea(fixture.services, AREA);
  await fixture.purchases.purchasePlan("area-unlock", AREA.id);
  return fixture;
}

async function playPaidSpot({ adapters, playback }) {
  playback.playTrack(PAID_SPOT_TRACK);
  await flushPromises();
  adapters.clock.advanceTime(1000);
}

it("offers the rest of the area for download", async () => {
  const { downloads } = await downloadFreePartAndPurchase();

  expect(downloads.findDownload(AREA.id)).toMatchObject({ status: "stale", staleReason: "access" });
});

it("streams a paid spot that the download lacks", async () => {
  const fixture = await downloadFreePartAndPurchase();

  await playPaidSpot(fixture);

  expect(fixture.store.get(playbackStatusAtom)).toBe("playing");
});

it("plays a paid spot offline once the rest is downloaded", async () => {
  const fixture = await downloadFreePartAndPurchase();
  await downloadArea(fixture.services, AREA);
  fixture.adapters.network.setCondition("offline");

  await playPaidSpot(fixture);

  expect(fixture.store.get(playbackStatusAtom)).toBe("playing");
});
