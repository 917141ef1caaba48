import { hash } from "node:crypto";
import * as fc from "fast-check";
import { buildArea } from "@/test/builders/catalog";
import { downloadArea } from "@/test/download-area";
import { buildBytes, createDownloadFixture } from "@/test/download-fixture";
import { flushPromises } from "@/test/flush-promises";

const MAX_REFETCHED_BYTES = 2 * 1024 * 1024;
const PROPERTY_OPTIONS = { seed: 20270410, numRuns: 15 };
const RANDOM_BYTES = buildBytes(4_000_000);

const fileSizesArbitrary = fc.array(fc.noBias(fc.integer({ min: 1, max: 3_000_000 })), { minLength: 3, maxLength: 3 });

function createInterruptionsArbitrary(...kinds: string[]) {
  const offset = fc.noBias(fc.nat({ max: 3_000_000 }));
  return fc.array(fc.record({ kind: fc.constantFrom(...kinds), offset }), { minLength: 1, maxLength: 5 });
}

/** Each `revision` has different content. */
function buildFiles(fileSizes: number[], revision = 0) {
  const entries = fileSizes.map((size, index) => {
    const start = revision * fileSizes.length + index;
    return [`/media/track-${index + 1}.m4a`, RANDOM_BYTES.subarray(start, start + size)];
  });
  return Object.fromEntries(entries);
}

async function downloadWithInterruptions(fileSizes: number[], interruptions: { kind: string; offset: number }[]) {
  const fixture = await createDownloadFixture(buildArea(), { files: buildFiles(fileSizes) });
  const { adapters, area, server } = fixture;
  let { services } = fixture;

  for (const [index, { kind, offset }] of interruptions.entries()) {
    if (kind === "disconnect" || kind === "republish") fixture.disconnectAtOffset(offset);
    else void fixture.blockAtOffset(offset);
    adapters.network.setCondition("online");
    await services.downloads.startDownload(area);
    await flushPromises();

    if (kind === "pause") await services.downloads.pauseDownload(area.id);
    if (kind === "cancel") await services.downloads.cancelDownload(area.id);
    if (kind === "republish") server.publishArea(area, { files: buildFiles(fileSizes, index + 1) });
    if (kind === "kill") {
      adapters.network.setCondition("offline");
      services = await fixture.restartApp();
      await flushPromises();
    }
  }

  server.setBodyFactory((bytes) => bytes);
  adapters.network.setCondition("online");
  const download = await downloadArea(services, area);
  await flushPromises();
  return { adapters, download, server };
}

it("ends with exactly the files of one manifest after any interruptions", async () => {
  const interruptionsArbitrary = createInterruptionsArbitrary("disconnect", "kill", "pause", "cancel", "republish");

  await fc.assert(
    fc.asyncProperty(fileSizesArbitrary, interruptionsArbitrary, async (fileSizes, interruptions) => {
      const { adapters, download } = await downloadWithInterruptions(fileSizes, interruptions);

      const checksums = Array.from(adapters.fileStorage.contentsByPath.values(), (file) => hash("sha256", file));
      expect(checksums.sort()).toEqual(download.installed.manifest.entries.map(({ sha256 }) => sha256).sort());
      expect(adapters.crashReporter.capturedErrors).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it("requests at most 2 MiB twice for each interruption", async () => {
  const interruptionsArbitrary = createInterruptionsArbitrary("disconnect", "kill", "pause");

  await fc.assert(
    fc.asyncProperty(fileSizesArbitrary, interruptionsArbitrary, async (fileSizes, interruptions) => {
      const { download, server } = await downloadWithInterruptions(fileSizes, interruptions);

      const refetchedBytes = server.takeRequestedBytes() - download.bytesTotal;
      expect(refetchedBytes).toBeLessThanOrEqual(interruptions.length * MAX_REFETCHED_BYTES);
    }),
    PROPERTY_OPTIONS,
  );
});
