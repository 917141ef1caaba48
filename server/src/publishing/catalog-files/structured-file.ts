import { isScalar, LineCounter, parseDocument, visit, type Document, type ErrorCode } from "yaml";
import type { z } from "zod";
import { CatalogFileError } from "./catalog-file-error.ts";
import { parseFileContent } from "./schema-issues.ts";
import { readTextFile } from "./text-file.ts";

const MAX_YAML_SIZE_MB = 1;
const MAX_JSON_SIZE_MB = 50;
const MAX_YAML_ALIAS_COUNT = 100;

const YAML_ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  BLOCK_AS_IMPLICIT_KEY: 'a value that contains ": " must be quoted, and the keys of a mapping must be aligned',
  MULTILINE_IMPLICIT_KEY: 'expected "key: value", with a space after the colon',
  MULTIPLE_DOCS: 'the file must hold one YAML document; remove the "---" line',
  RESOURCE_EXHAUSTION: "values are nested too deeply",
  TAB_AS_INDENT: "indentation must use spaces, received a tab",
};

/** Keeps the first error of each line, since the others follow from it. */
function findSyntaxErrors(document: Document, lineCounter: LineCounter): string[] {
  const messagesByLine = new Map<number, string>();
  for (const { pos, code, message } of document.errors) {
    const { line } = lineCounter.linePos(pos[0]);
    if (!messagesByLine.has(line)) messagesByLine.set(line, `line ${line}: ${YAML_ERROR_MESSAGES[code] ?? message}`);
  }
  return [...messagesByLine.values()];
}

function findAmbiguities(document: Document, lineCounter: LineCounter): string[] {
  const problems: string[] = [];
  visit(document, {
    // Replaces the parser's `uniqueKeys`, which takes quadratic time.
    Map(_, mapping) {
      const keys = new Set<unknown>();
      for (const { key } of mapping.items) {
        if (!isScalar(key) || !key.range) continue;
        const { line } = lineCounter.linePos(key.range[0]);
        if (keys.has(key.value)) problems.push(`line ${line}: ${String(key.value)} is defined twice`);
        keys.add(key.value);
      }
    },
    // YAML reads `name: Gate #3` as "Gate" and a comment, which would silently shorten the name.
    Scalar(_, { type, comment, range }) {
      if (type !== "PLAIN" || !range || !comment || !/^\d/.test(comment)) return;
      const { line } = lineCounter.linePos(range[1]);
      problems.push(`line ${line}: "#${comment}" is ambiguous; quote the value, or put a space after # for a comment`);
    },
  });
  return problems;
}

function parseYaml(filePath: string, text: string): unknown {
  const lineCounter = new LineCounter();
  // The failsafe schema keeps scalars as strings, so the field decides the type: `exhibitNumber: 1.10` stays "1.10".
  const document = parseDocument(text.replaceAll("\u00A0", " "), {
    schema: "failsafe",
    customTags: ["null"],
    merge: true,
    stringKeys: true,
    uniqueKeys: false,
    prettyErrors: false,
    lineCounter,
  });
  const findProblems = document.errors.length > 0 ? findSyntaxErrors : findAmbiguities;
  const problems = findProblems(document, lineCounter);
  if (problems.length > 0) throw new CatalogFileError(filePath, problems);

  try {
    return document.toJS({ maxAliasCount: MAX_YAML_ALIAS_COUNT });
  } catch (error) {
    const constraint = `each YAML alias must name an anchor and expand at most ${MAX_YAML_ALIAS_COUNT} times`;
    throw new CatalogFileError(filePath, `${constraint} (${(error as Error).message})`);
  }
}

function parseJson(filePath: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new CatalogFileError(filePath, `invalid JSON (${(error as SyntaxError).message.replaceAll(/\s+/g, " ")})`);
  }
}

export async function readYamlFile<Content>(filePath: string, schema: z.ZodType<Content>): Promise<Content> {
  const text = await readTextFile(filePath, MAX_YAML_SIZE_MB);
  return parseFileContent(filePath, schema, parseYaml(filePath, text));
}

export async function readJsonFile<Content>(filePath: string, schema: z.ZodType<Content>): Promise<Content> {
  const text = await readTextFile(filePath, MAX_JSON_SIZE_MB);
  return parseFileContent(filePath, schema, parseJson(filePath, text));
}
