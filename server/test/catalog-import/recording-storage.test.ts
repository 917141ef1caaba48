import fs from "node:fs";
import path from "node:path";
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from "mediabunny";
import { describe, expect, it } from "vitest";
import { storeRecording } from "../../src/publishing/catalog-import/media/conversion-cache.ts";
import { readFixture } from "../support/read-fixture.ts";
import { writeDirectory, writeFile } from "../support/temporary-files.ts";
import { setClock } from "../support/test-clock.ts";

/** Each of these fixtures has the ISO 6709 position in its tags. */
const POSITION_TAG = "+43.7311+007.4206/";
const GEOTAGGED_FIXTURES = [
  ["geotagged.mov", "mp4"],
  ["geotagged.m4a", "m4a"],
  ["geotagged.mp3", "mp3"],
];

async function storeFixture(name, extension) {
  const dataDirectory = writeDirectory({});
  const fileName = await storeRecording(dataDirectory, { path: writeFile(name, readFixture(name)), extension });
  return fs.readFileSync(path.join(dataDirectory, "media", "private", fileName));
}

function openMedia(content) {
  return new Input({ source: new BufferSource(content), formats: ALL_FORMATS });
}

async function listPacketsByTrack(content) {
  const tracks = await openMedia(content).getTracks();
  return Array.fromAsync(tracks, (track) =>
    Array.fromAsync(new EncodedPacketSink(track).packets(), ({ data }) => Buffer.from(data).toString("hex")),
  );
}

describe("storeRecording", () => {
  it.each(GEOTAGGED_FIXTURES)("removes the position from %s", async (name, extension) => {
    const content = await storeFixture(name, extension);

    expect(readFixture(name).includes(POSITION_TAG)).toBe(true);
    expect(content.includes(POSITION_TAG)).toBe(false);
  });

  it.each(GEOTAGGED_FIXTURES)("keeps every packet of %s", async (name, extension) => {
    const content = await storeFixture(name, extension);

    expect(await listPacketsByTrack(content)).toEqual(await listPacketsByTrack(readFixture(name)));
  });

  it("removes a data track", async () => {
    const content = await storeFixture("geotagged.mov", "mp4");

    expect(readFixture("geotagged.mov").includes("tmcd")).toBe(true);
    expect(content.includes("tmcd")).toBe(false);
  });

  it("keeps the rotation of a portrait video", async () => {
    const content = await storeFixture("geotagged.mov", "mp4");

    const videoTrack = await openMedia(content).getPrimaryVideoTrack();
    expect(await videoTrack.getRotation()).toBe(270);
  });

  it("moves the index of a video before its packets", async () => {
    const content = await storeFixture("geotagged.mov", "mp4");

    expect(content.toString("latin1").match(/moov|mdat/g)).toEqual(["moov", "mdat"]);
  });

  it("stores the same bytes on another day", async () => {
    const expectedContent = await storeFixture("aac-3s.m4a", "m4a");
    setClock("2040-01-01");

    expect(await storeFixture("aac-3s.m4a", "m4a")).toEqual(expectedContent);
  });
});
