// Writes a font with only the Material Design icons that the source names. The whole font is 1.3 MB.
import { globSync, readFileSync, writeFileSync } from "node:fs";
import subsetFont from "subset-font";
import { runCommand } from "./command-error";

const OUTPUT_DIRECTORY = "src/assets/icon-font";
const SOURCE_PATTERNS = ["src/**/*.{ts,tsx}", "dev/browser/preview/**/*.{ts,tsx}", "scripts/generate-pin-images.ts"];
const EXCLUDED_PATTERNS = ["**/__tests__", "src/{api,assets,i18n,test}"];
const ICON_RULE_PATTERN = /\.mdi-([\w-]+)::before \{\s+content: "\\([0-9A-F]+)"/g;

/** Any string literal that equals an icon's name counts as a use of that icon. */
function findUsedCodePoints(): Record<string, number> {
  const sourcePaths = globSync(SOURCE_PATTERNS, { exclude: EXCLUDED_PATTERNS });
  const source = sourcePaths.map((path) => readFileSync(path, "utf8")).join("\n");
  const stylesheet = readFileSync(require.resolve("@mdi/font/css/materialdesignicons.css"), "utf8");

  const codePointsByName: Record<string, number> = {};
  for (const [, name = "", hexDigits = ""] of stylesheet.matchAll(ICON_RULE_PATTERN)) {
    if (source.includes(`"${name}"`)) codePointsByName[name] = Number.parseInt(hexDigits, 16);
  }
  return codePointsByName;
}

runCommand(async () => {
  const codePointsByName = findUsedCodePoints();
  const fullFont = readFileSync(require.resolve("@mdi/font/fonts/materialdesignicons-webfont.ttf"));
  const font = await subsetFont(fullFont, String.fromCodePoint(...Object.values(codePointsByName)));
  writeFileSync(`${OUTPUT_DIRECTORY}/MaterialDesignIcons.ttf`, font);
  writeFileSync(`${OUTPUT_DIRECTORY}/code-points.json`, `${JSON.stringify(codePointsByName, null, 2)}\n`);
});
