import { z } from "zod";
import { CatalogFileError } from "./catalog-file-error.ts";

const MAX_QUOTED_LENGTH = 60;
const TYPE_DESCRIPTIONS: Record<string, string> = {
  array: "a list",
  tuple: "a list",
  object: "a mapping of keys to values",
  record: "a mapping of keys to values",
  string: "text",
};

function describeValue(value: unknown): string {
  if (Array.isArray(value)) return `a list of ${value.length}`;
  if (typeof value === "object") return value === null ? "nothing" : "a mapping";
  if (typeof value !== "string") return JSON.stringify(value);
  return JSON.stringify(value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value);
}

function formatIssue(issue: z.core.$ZodIssue): string[] {
  if (issue.code === "unrecognized_keys") {
    return issue.keys.map((key) => `${z.core.toDotPath([...issue.path, key])} ${issue.message}`);
  }
  const field = z.core.toDotPath(issue.path) || "file content";
  if (issue.code === "custom") return [`${field} ${issue.message}`];
  if (issue.input === undefined) return [`${field} is required`];
  return [`${field} ${issue.message}, received ${describeValue(issue.input)}`];
}

/** Throws one error that lists every invalid field as `FIELD CONSTRAINT, received VALUE`. */
export function parseFileContent<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
  content: unknown,
): z.output<Schema> {
  const result = schema.safeParse(content, {
    reportInput: true,
    error: (issue) =>
      issue.code === "invalid_type" ? `must be ${TYPE_DESCRIPTIONS[issue.expected] ?? issue.expected}` : undefined,
  });
  if (result.success) return result.data;
  throw new CatalogFileError(filePath, result.error.issues.flatMap(formatIssue));
}
