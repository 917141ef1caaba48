import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { stringify } from "yaml";
import { readYamlFile } from "../../src/publishing/catalog-files/structured-file.ts";
import { areaSchemas } from "../../src/publishing/catalog-import/definitions/area-definition.ts";
import { buildAreaFiles, GATE } from "../support/catalog-file-builders.ts";
import { writeFile } from "../support/temporary-files.ts";

const CLEAN_YAML = `id: park
type: city_guide
name:
  en: Old café
  zh: 老城
cityId: oslo
countryCode: NO
defaultLanguage: en
freeSpotCount: 1
visitDurationMin: 60
spots:
  - id: gate
    name: Gate
    lat: 59.9075
    lng: -10.7365
    isPreview: true
`;

function readArea(content) {
  return readYamlFile(writeFile("area.yaml", content), areaSchemas.complete);
}

describe("YAML as people save it", () => {
  it.each([
    ["a byte-order mark", `\uFEFF${CLEAN_YAML}`],
    ["CRLF line ends", CLEAN_YAML.replaceAll("\n", "\r\n")],
    ["CR line ends", CLEAN_YAML.replaceAll("\n", "\r")],
    ["empty lines and trailing spaces", CLEAN_YAML.replaceAll("\n", "  \n\n")],
    ["no-break spaces", CLEAN_YAML.replaceAll(" ", "\u00A0")],
    ["decomposed accents", CLEAN_YAML.normalize("NFD")],
    ["blank optional fields", `${CLEAN_YAML}visitorNote:\nroutes:\ncredit: ""\n`],
  ])("reads a file with %s like the clean file", async (_, content) => {
    expect(await readArea(content)).toEqual(await readArea(CLEAN_YAML));
  });

  it.each([
    ["freeSpotCount:", "Free_Spot_Count :"],
    ["city_guide", "City Guide"],
    ["city_guide", "ｃｉｔｙ guide."],
    ["id: gate", 'ID: " Gate "'],
    ["id: gate", "id: ｇａｔｅ"],
    ["en:", "EN:"],
    ["NO", "no"],
    ["Old café", "Old   café"],
    ["59.9075", '" 59.9075 "'],
    ["59.9075", "59,9075"],
    ["-10.7365", "−10.7365"],
    ["60", "６０"],
    ["true", "Yes"],
  ])("reads %j typed as %j", async (cleanText, typedText) => {
    expect(await readArea(CLEAN_YAML.replace(cleanText, typedText))).toEqual(await readArea(CLEAN_YAML));
  });

  it("keeps a numeric-looking text field as written", async () => {
    const area = await readArea(`${CLEAN_YAML}    exhibitNumber: 01.10\n`);

    expect(area.spots[0].exhibitNumber).toBe("01.10");
  });

  it("uses a regional translation for its base language", async () => {
    const area = await readArea(CLEAN_YAML.replace("zh:", "zh-CN:"));

    expect(area.name.zh).toBe("老城");
  });

  it("reads back any name that a YAML writer emits", async () => {
    const names = fc.stringMatching(/^[!-~]{1,12}( [!-~]{1,12}){0,3}$/);
    await fc.assert(
      fc.asyncProperty(names, async (name) => {
        const area = await readArea(stringify(buildAreaFiles({ spots: [{ ...GATE, name }] })["area.yaml"]));

        expect(area.spots[0].name).toBe(name);
      }),
      { seed: 7, numRuns: 50 },
    );
  });
});

describe("invalid or ambiguous YAML", () => {
  it.each([
    [
      "59.9075",
      "143.7",
      "spots[0].lat must be between -90 and 90, received 143.7; latitude and longitude may be swapped",
    ],
    ["59.9075", "", "spots[0].lat is required"],
    ["60", "1,200", 'visitDurationMin is ambiguous: "1,200"'],
    ["60", "1.000", 'visitDurationMin is ambiguous: "1.000"'],
    ["60", "1.5", "visitDurationMin must be an integer, received 1.5"],
    ["60", "60 min", 'visitDurationMin must be a number, without a unit or thousands separator, received "60 min"'],
    ["city_guide", "zoo", 'type must be one of scenic, museum, city_guide, received "zoo"'],
    ["true", "maybe", 'spots[0].isPreview must be true or false, received "maybe"'],
    ["isPreview", "preview", "spots[0].preview is an unknown key; expected one of id, name,"],
    ["cityId: oslo", "cityId: oslo\nCityID: bergen", "cityId is defined twice"],
    ["cityId: oslo", "cityId: oslo\ncityId: bergen", "line 7: cityId is defined twice"],
    ["cityId: oslo", "cityId:oslo", 'line 6: expected "key: value", with a space after the colon'],
    ["oslo", "[".repeat(20_000), "line 6: values are nested too deeply"],
    ["zh:", "chinese:", "name.chinese must be a language code"],
    ["name: Gate", "name: { en: Eat, see }", "spots[0].name.see has no text"],
    ["name: Gate", "name: Gate: north", 'line 13: a value that contains ": " must be quoted'],
    ["name: Gate", "name: Gate #3", 'line 13: "#3" is ambiguous'],
    ["  en:", "\ten:", "line 4: indentation must use spaces, received a tab"],
  ])("names the cause of a mistake at %j (%#)", async (cleanText, typedText, expectedMessage) => {
    await expect(readArea(CLEAN_YAML.replace(cleanText, typedText))).rejects.toThrow(expectedMessage);
  });

  it.each(["utf16le", "latin1"])("refuses the %s encoding", async (encoding) => {
    await expect(readArea(Buffer.from(CLEAN_YAML, encoding))).rejects.toThrow("encoding must be UTF-8");
  });

  it("refuses an empty file", async () => {
    await expect(readArea("")).rejects.toThrow("file content must be a mapping of keys to values, received nothing");
  });

  it("refuses a file above 1 MB", async () => {
    await expect(readArea("#".repeat(1_000_001))).rejects.toThrow("file size must be at most 1 MB");
  });

  it("refuses aliases that expand exponentially", async () => {
    const levels = Array.from({ length: 30 }, (_, level) => `k${level + 1}: &a${level + 1} [*a${level}, *a${level}]`);

    await expect(readArea(["k0: &a0 [text]", ...levels].join("\n"))).rejects.toThrow("expand at most 100 times");
  });
});
