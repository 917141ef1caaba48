import { globSync, readFileSync } from "node:fs";
import * as en from "../en";
import * as zh from "../zh";

const PLURAL_SUFFIX = /_(zero|one|other)$/;

/** Returns each message with its dotted key. */
function listMessages(group: object, keyPrefix = ""): { key: string; text: string }[] {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === "string" ? { key: keyPrefix + name, text: value } : listMessages(value, `${keyPrefix}${name}.`),
  );
}

function getPlaceholderNames(text: string) {
  return new Set(text.match(/(?<=\{\{)\w+/g));
}

/** Returns the keys of the messages whose text, without its placeholders, matches `pattern`. */
function findKeysByText(messages: object, pattern: RegExp) {
  return listMessages(messages)
    .filter(({ text }) => pattern.test(text.replace(/\{\{.*?\}\}/g, "")))
    .map(({ key }) => key);
}

/** Returns a pattern for each key in the app's source. An expression in a template literal matches any name. */
function readKeyPatterns() {
  const paths = globSync("src/**/*.{ts,tsx}", { exclude: ["**/__tests__/**", "src/{i18n,test}/**"] });
  const source = paths.map((path) => readFileSync(path, "utf8")).join("\n");
  const keys = source.replace(/\$\{.*?\}/g, "*").match(/(?<=["`])\w+\.[\w.*-]+(?=["`])/g) ?? [];
  return keys.map((key) => new RegExp(`^${key.replaceAll(".", "\\.").replaceAll("*", "[\\w-]+")}(\\.|$)`));
}

it("uses the same placeholders in both languages", () => {
  const [englishPlaceholders, chinesePlaceholders] = [en, zh].map((messages) =>
    Object.fromEntries(
      listMessages(messages)
        .filter(({ key }) => !key.endsWith("_one"))
        .map(({ key, text }) => [key, getPlaceholderNames(text)]),
    ),
  );

  expect(chinesePlaceholders).toEqual(englishPlaceholders);
});

it("has an English singular for every message with a count", () => {
  const keys = listMessages(en).map(({ key }) => key);

  const messagesWithoutSingular = listMessages(en).filter(
    ({ key, text }) =>
      getPlaceholderNames(text).has("count") && !keys.includes(`${key.replace(PLURAL_SUFFIX, "")}_one`),
  );

  expect(messagesWithoutSingular).toEqual([]);
});

it("has no unused message", () => {
  const keyPatterns = readKeyPatterns();

  const unusedKeys = listMessages(en)
    .map(({ key }) => key.replace(PLURAL_SUFFIX, ""))
    .filter((key) => !keyPatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

it("uses no technical term in English", () => {
  expect(findKeysByText(en, /\b(API|cache|entitlement|error|package|server|session|token|track)s?\b/i)).toEqual([]);
});

it("uses no synonym of a glossary term in Chinese", () => {
  expect(findKeysByText(zh, /洗手间|文字稿|文稿|导览地图|自动讲解|轻点|部手机|您/)).toEqual([]);
});

it("uses typographic quotes and ellipses in English", () => {
  expect(findKeysByText(en, /['"]|\.\.\./)).toEqual([]);
});

it("uses full-width punctuation in Chinese", () => {
  expect(findKeysByText(zh, /\p{Script=Han}[,.:;?!]/u)).toEqual([]);
});
