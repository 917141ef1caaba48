import { LineCounter, parseDocument, visit, type Document, type ErrorCode } from "yaml";
import type { z } from "zod";
import { CatalogFileError } from "./catalog-file-error.ts";
import { parseFileContent } from "./schema-issues.ts";
import { readTextFile } from "./text-file.ts";

const MAX_YAML_SIZE_MB = 1;
const MAX_JSON_SIZE_MB = 50;
const MAX_YAML_ALIAS_COUNT = 100;

const YAML_ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  BLOCK_AS_IMPLICIT_KEY: 'a value that contains ": " must be quoted, and the keys of a mapping must be aligned',
  MULTIPLE_DOCS: 'the file must hold one YAML document; remove the "---" line',
  RESOURCE_EXHAUSTION: "values are nested too deeply",
  TAB_AS_INDENT: "indentation must use spaces, received a tab",
};

/** YAML reads `name: Gate #3` as "Gate" and a comment, which would silently shorten the name. */
function findTruncatedValues(document: Document, lineCounter: LineCounter): string[] {
  const problems: string[] = [];
  visit(document, {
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
    prettyErrors: false,
    lineCounter,
  });
  const problems = document.errors.map(
    (error) => `line ${lineCounter.linePos(error.pos[0]).line}: ${YAML_ERROR_MESSAGES[error.code] ?? error.message}`,
  );
  if (problems.length === 0) problems.push(...findTruncatedValues(document, lineCounter));
  if (problems.length > 0) throw new CatalogFileError(filePath, [...new Set(problems)]);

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
