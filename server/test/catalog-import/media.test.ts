import fs from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { storeImage } from "../../src/publishing/catalog-import/media/conversion-cache.ts";
import { convertImage } from "../../src/publishing/catalog-import/media/image-conversion.ts";
import { readAudioFile, readVideoFile } from "../../src/publishing/catalog-import/media/recordings.ts";
import { buildSvg } from "../support/catalog-file-builders.ts";
import { readFixture } from "../support/read-fixture.ts";
import { writeDirectory, writeFile } from "../support/temporary-files.ts";

function createImage(width, height, background = "teal") {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** A portrait photograph as a phone stores it: landscape pixels, an orientation tag and a position. */
function buildPhonePhotograph() {
  return createImage(2000, 1000)
    .withExif({ IFD3: { GPSLatitudeRef: "N" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

async function readConvertedMetadata(source, variant) {
  const { content } = await convertImage(writeFile("image", source), variant);
  return sharp(content).metadata();
}

describe("convertImage", () => {
  it.each([
    ["full", { width: 700, height: 1400 }],
    ["thumbnail", { width: 240, height: 480 }],
  ])("rotates and resizes a photograph for the %s variant", async (variant, expectedSize) => {
    expect(await readConvertedMetadata(await buildPhonePhotograph(), variant)).toMatchObject(expectedSize);
  });

  it("strips metadata", async () => {
    const metadata = await readConvertedMetadata(await buildPhonePhotograph(), "full");

    expect(metadata.exif).toBeUndefined();
  });

  it("rasterizes an SVG at the full size", async () => {
    expect(await readConvertedMetadata(buildSvg(), "full")).toMatchObject({
      format: "jpeg",
      width: 1400,
      height: 1050,
    });
  });

  it("does not enlarge a small bitmap", async () => {
    expect(await readConvertedMetadata(await createImage(40, 30).png().toBuffer(), "full")).toMatchObject({
      width: 40,
    });
  });

  it("keeps the transparency of an overlay", async () => {
    const source = await createImage(40, 30, "transparent").png().toBuffer();

    expect(await readConvertedMetadata(source, "overlay")).toMatchObject({ format: "png", hasAlpha: true });
  });

  it("refuses a truncated photograph by name", async () => {
    const filePath = writeFile("gate.jpg", (await buildPhonePhotograph()).subarray(0, 5000));

    await expect(convertImage(filePath, "thumbnail")).rejects.toThrow("gate.jpg: image must be a complete JPEG");
  });
});

describe("storeImage", () => {
  async function storeSvg(dataDirectory, color) {
    const fileName = await storeImage(dataDirectory, writeFile("cover.svg", buildSvg(color)), "thumbnail");
    return path.join(dataDirectory, "media", "public", fileName);
  }

  it("does not convert the same content again", async () => {
    const dataDirectory = writeDirectory({});
    fs.writeFileSync(await storeSvg(dataDirectory), "first conversion");

    const mediaPath = await storeSvg(dataDirectory);

    expect(fs.readFileSync(mediaPath, "utf8")).toBe("first conversion");
  });

  it("converts an image again after its content changes", async () => {
    const dataDirectory = writeDirectory({});

    expect(await storeSvg(dataDirectory, "red")).not.toBe(await storeSvg(dataDirectory, "blue"));
  });

  it("restores a media file that was deleted", async () => {
    const dataDirectory = writeDirectory({});
    fs.rmSync(await storeSvg(dataDirectory));

    expect(fs.existsSync(await storeSvg(dataDirectory))).toBe(true);
  });
});

describe("readAudioFile", () => {
  it.each([
    ["aac-3s.m4a", { extension: "m4a", durationSec: 3 }],
    ["mp3-2s.mp3", { extension: "mp3", durationSec: 2 }],
  ])("takes the format and duration of %s from its content", async (fixture, expectedAudio) => {
    expect(await readAudioFile(writeFile("gate.m4a", readFixture(fixture)))).toMatchObject(expectedAudio);
  });

  it.each([
    ["Opus", readFixture("opus.ogg"), "audio must be AAC (.m4a) or MP3, received Opus in Ogg"],
    ["Apple Lossless", readFixture("alac.m4a"), "audio must be AAC (.m4a) or MP3, received ALAC"],
    ["a truncated file", readFixture("aac-300s.m4a").subarray(0, 6000), "is truncated or is not a media file"],
    ["an empty file", "", "is truncated or is not a media file"],
  ])("refuses %s by name", async (_, content, expectedProblem) => {
    await expect(readAudioFile(writeFile("gate.m4a", content))).rejects.toThrow(`gate.m4a: ${expectedProblem}`);
  });
});

describe("readVideoFile", () => {
  it.each(["h264.mp4", "h264-silent.mp4"])("reads the duration of %s", async (fixture) => {
    expect(await readVideoFile(writeFile("tour.mp4", readFixture(fixture)))).toMatchObject({ durationSec: 2 });
  });

  it.each([
    ["mpeg4.mp4", "video must be H.264 in MP4, received MPEG-4 Visual"],
    ["h264-444.mp4", "video must be 8-bit 4:2:0 (yuv420p), received H.264 profile 244"],
    ["aac-3s.m4a", "video must be H.264 in MP4, received no video"],
  ])("refuses %s by name", async (fixture, expectedProblem) => {
    await expect(readVideoFile(writeFile("tour.mp4", readFixture(fixture)))).rejects.toThrow(
      `tour.mp4: ${expectedProblem}`,
    );
  });
});
