import fs from "node:fs";
import path from "node:path";
import { describe, expect, it } from "vitest";
import { ProblemReport } from "../../src/publishing/catalog-files/problem-report.ts";
import { readNarrations } from "../../src/publishing/catalog-import/sources/narration-source.ts";
import { runFakeSynthesis } from "../support/fake-synthesizer.ts";
import { readFixture } from "../support/read-fixture.ts";
import { writeDirectory } from "../support/temporary-files.ts";

const TRANSCRIPT_FILES = { "narration/en/gate.txt": "Look up. Walk on." };

function getTrackPath(directory, extension) {
  return path.join(directory, "narration", "en", `gate.${extension}`);
}

async function writeSynthesizedDirectory() {
  const directory = writeDirectory(TRANSCRIPT_FILES);
  await runFakeSynthesis(directory);
  return directory;
}

describe("synthesizeNarration", () => {
  it("finds the transcripts of a whole catalog", async () => {
    const directory = writeDirectory({
      "areas/park/narration/en/gate.txt": "Look up.",
      "cities/town/narration/en/food.txt": "Eat.",
      "drive-stories/hills/narration/en/bridge.txt": "Drive on.",
    });

    expect(await runFakeSynthesis(directory)).toBe(3);
  });

  it.each(["m4a", "MP3", "wav"])("skips a track with a .%s recording", async (extension) => {
    const directory = writeDirectory({ ...TRANSCRIPT_FILES, [`narration/en/gate.${extension}`]: "recording" });

    expect(await runFakeSynthesis(directory)).toBe(0);
  });

  it("skips a track whose text is unchanged", async () => {
    expect(await runFakeSynthesis(await writeSynthesizedDirectory())).toBe(0);
  });

  it("speaks a track again after its text changes", async () => {
    const directory = await writeSynthesizedDirectory();
    fs.writeFileSync(getTrackPath(directory, "txt"), "Look down.");

    await runFakeSynthesis(directory);

    expect(fs.readFileSync(getTrackPath(directory, "vtt"), "utf8")).toContain("Look down.");
  });

  it("keeps a recording that replaced synthesized audio, even after the text changes", async () => {
    const directory = await writeSynthesizedDirectory();
    fs.writeFileSync(getTrackPath(directory, "m4a"), "recording");
    fs.writeFileSync(getTrackPath(directory, "txt"), "Look down.");

    await runFakeSynthesis(directory);

    expect(fs.readFileSync(getTrackPath(directory, "m4a"), "utf8")).toBe("recording");
  });

  it("backs up an author's cues before it replaces their times", async () => {
    const webVtt = "WEBVTT\n\n00:00.000 --> 00:09.000\nLook up.";
    const directory = writeDirectory({ "narration/en/gate.vtt": webVtt });

    await runFakeSynthesis(directory);

    expect(fs.readFileSync(getTrackPath(directory, "vtt.bak"), "utf8")).toBe(webVtt);
  });

  it("names a language that has no voice", async () => {
    const directory = writeDirectory({ "narration/fr/gate.txt": "Levez les yeux." });

    await expect(runFakeSynthesis(directory)).rejects.toThrow('language "fr" has no voice');
  });

  it("refuses a directory without transcripts", async () => {
    await expect(runFakeSynthesis(writeDirectory({}))).rejects.toThrow("has no transcript");
  });
});

describe("reading synthesized narration", () => {
  async function readGateNarration(directory) {
    const report = new ProblemReport(directory);
    const [narration] = await readNarrations({ directory, defaultLanguage: "en", trackIds: ["gate"] }, report);
    return { narration, errors: report.getErrors() };
  }

  it("finds one cue per sentence", async () => {
    const { narration } = await readGateNarration(await writeSynthesizedDirectory());

    expect(narration.cues).toEqual([
      { startSec: 0, endSec: 1, text: "Look up." },
      { startSec: 1, endSec: 2, text: "Walk on." },
    ]);
  });

  it("drops the generated cues and credit once a recording replaces the audio", async () => {
    const directory = await writeSynthesizedDirectory();
    fs.writeFileSync(getTrackPath(directory, "m4a"), readFixture("aac-300s.m4a"));

    const { narration } = await readGateNarration(directory);

    expect(narration).toMatchObject({ text: "Look up. Walk on.", cues: [], isSynthesized: false });
  });

  it("reports text that changed after synthesis", async () => {
    const directory = await writeSynthesizedDirectory();
    fs.writeFileSync(getTrackPath(directory, "txt"), "Look down.");

    const { errors } = await readGateNarration(directory);

    expect(errors).toEqual([
      "park/narration/en/gate.txt: text changed after its audio was synthesized; run synthesize-narration",
    ]);
  });
});
