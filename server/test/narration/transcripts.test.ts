import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { formatFestivalScript } from "../../src/publishing/narration/festival-script.ts";
import { readPlainTranscript, readTimedTranscript } from "../../src/publishing/narration/narration-files.ts";
import { splitSentences } from "../../src/publishing/narration/transcript-text.ts";
import { formatWebVtt, parseWebVtt } from "../../src/publishing/narration/webvtt.ts";
import { writeFile } from "../support/temporary-files.ts";

const CLEAN_WEBVTT = `WEBVTT

00:00.000 --> 00:02.500
Look up.

00:02.500 --> 01:05.000
The tower
is old.
`;

describe("readPlainTranscript", () => {
  it.each([
    ["a byte-order mark", "\uFEFFLook up.\n\nWalk on."],
    ["CRLF line ends", "Look up.\r\n\r\nWalk on.\r\n"],
    ["stray spaces and empty lines", "\n  Look  up. \n \n\n\tWalk on.\n\n"],
    ["wrapped lines", "Look\nup.\n\nWalk\non."],
  ])("reads text with %s", async (_, content) => {
    expect(await readPlainTranscript(writeFile("gate.txt", content))).toBe("Look up.\n\nWalk on.");
  });

  it("joins wrapped Chinese lines without a space", async () => {
    expect(await readPlainTranscript(writeFile("gate.txt", "请抬头。\n这是\n午门。"))).toBe("请抬头。这是午门。");
  });

  it.each([
    [String.raw`{\rtf1\ansi Look up.}`, "must be plain text, received RTF"],
    [CLEAN_WEBVTT, "holds WebVTT"],
  ])("refuses another format saved as .txt (%#)", async (content, expectedProblem) => {
    await expect(readPlainTranscript(writeFile("gate.txt", content))).rejects.toThrow(expectedProblem);
  });
});

describe("readTimedTranscript", () => {
  it.each([
    ["no irregularity", CLEAN_WEBVTT],
    ["a byte-order mark and CRLF line ends", `\uFEFF${CLEAN_WEBVTT.replaceAll("\n", "\r\n")}`],
    ["a lower-case header after an empty line", CLEAN_WEBVTT.replace("WEBVTT", "\nwebvtt")],
    ["stray spaces", CLEAN_WEBVTT.replaceAll("\n", " \n ")],
    ["an empty line after every line", CLEAN_WEBVTT.replaceAll("\n", "\n\n")],
    ["no empty lines", CLEAN_WEBVTT.replaceAll("\n\n", "\n")],
    ["an empty line before the text instead of after it", CLEAN_WEBVTT.replace("Look up.\n", "\nLook up.")],
    ["decimal commas", CLEAN_WEBVTT.replaceAll(".500", ",500")],
    ["cue numbers", CLEAN_WEBVTT.replaceAll("\n\n", "\n\n7\n")],
    ["cue names", CLEAN_WEBVTT.replaceAll("\n\n", "\n\ntower\n")],
    ["a comment", `${CLEAN_WEBVTT}\nNOTE check\nthe date\n`],
    ["voice tags and cue settings", CLEAN_WEBVTT.replace("\nLook up.", " align:start\n<v Guide>Look <i>up</i>.</v>")],
  ])("reads cues with %s", async (_, content) => {
    const { cues } = await readTimedTranscript(writeFile("gate.vtt", content));

    expect(cues).toEqual([
      { startSec: 0, endSec: 2.5, text: "Look up." },
      { startSec: 2.5, endSec: 65, text: "The tower is old." },
    ]);
  });

  it.each([
    ["a dash for an arrow", CLEAN_WEBVTT.replace("--> 01", "—> 01"), "line 6: cue timing must be like"],
    ["an end before the start", CLEAN_WEBVTT.replace("01:05", "00:01"), "line 6: cue must end after it starts"],
    ["no cues", "Look up.", "has no WebVTT cues"],
  ])("refuses a file with %s", async (_, content, expectedProblem) => {
    await expect(readTimedTranscript(writeFile("gate.vtt", content))).rejects.toThrow(expectedProblem);
  });

  it("reads back any cue that formatWebVtt writes", () => {
    const texts = fc.stringMatching(/^[!-~]{1,8}( [!-~]{1,8}){0,4}$/);
    return fc.assert(
      fc.property(texts, fc.nat(7_200_000), (text, startMs) => {
        const cues = [{ startSec: startMs / 1000, endSec: (startMs + 1) / 1000, text }];

        expect(parseWebVtt("gate.vtt", formatWebVtt(cues, "A note"))).toEqual(cues);
      }),
      { seed: 7, examples: [["NOTE the <b> & -->", 0]] },
    );
  });
});

describe("splitSentences", () => {
  it.each([
    ["Look up. Is it old? Yes!", ["Look up.", "Is it old?", "Yes!"]],
    ["This is St. Nicholas. J. P. Morgan paid.", ["This is St. Nicholas.", "J. P. Morgan paid."]],
    ["Look up.\n\n* * *\n\nWalk on", ["Look up.", "Walk on"]],
    ["请抬头。这是午门！", ["请抬头。", "这是午门！"]],
  ])("splits %j", (text, expectedSentences) => {
    expect(splitSentences(text)).toEqual(expectedSentences);
  });
});

describe("formatFestivalScript", () => {
  it("keeps quotes and backslashes from ending the Scheme string", () => {
    const script = formatFestivalScript([{ text: 'The "Rock" (old)\\', waveName: "0.wav" }]);

    expect(script).toContain('(SynthText "The  Rock  (old) ")');
  });

  it("transliterates accents and typographic punctuation", () => {
    const script = formatFestivalScript([{ text: "Èze’s gate — 1297–1301", waveName: "0.wav" }]);

    expect(script).toContain("Eze's gate, 1297 to 1301");
  });
});
