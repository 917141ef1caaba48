import assert from "node:assert";
import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  Mp3OutputFormat,
  Mp4OutputFormat,
  Output,
} from "mediabunny";

export type RecordingExtension = "m4a" | "mp3" | "mp4";

async function prepareRemux(source: Buffer, extension: RecordingExtension, target: BufferTarget): Promise<Conversion> {
  const format = extension === "mp3" ? new Mp3OutputFormat() : new Mp4OutputFormat({ fastStart: "in-memory" });
  const conversion = await Conversion.init({
    input: new Input({ source: new BufferSource(source), formats: ALL_FORMATS }),
    output: new Output({ format, target }),
    tracks: "primary",
    video: { discard: extension !== "mp4" },
    // The encoder delay of an MP3 can be copied only with a shift.
    copy: { mode: "forced", shiftTolerance: Infinity },
    // Replaces the source's tags. The default creation time is the present, which would change the content hash.
    tags: { creationTime: null },
    showWarnings: false,
  });
  const lostTrack = conversion.discardedTracks.find(({ reason }) => reason !== "discarded_by_user");
  if (lostTrack) throw new Error(`cannot copy the ${lostTrack.track.type} track: ${lostTrack.reason}`);
  return conversion;
}

/** Parses the container, and copies no packets. */
export async function assertRemuxable(source: Buffer, extension: RecordingExtension): Promise<void> {
  await prepareRemux(source, extension, new BufferTarget());
}

/**
 * Copies the audio and video packets into a new container, which leaves out the tags and data tracks in which a phone
 * or camera records its position. An MP4 gets its index first, so that it plays while it loads.
 */
export async function remuxRecording(source: Buffer, extension: RecordingExtension): Promise<Buffer> {
  const target = new BufferTarget();
  const conversion = await prepareRemux(source, extension, target);
  await conversion.execute();
  assert(target.buffer, "A finished conversion has no output buffer");
  return Buffer.from(target.buffer);
}
