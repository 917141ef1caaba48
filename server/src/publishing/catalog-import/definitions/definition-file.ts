import assert from "node:assert";
import { z } from "zod";
import type { ProblemReport } from "../../catalog-files/problem-report.ts";
import { parseFileContent } from "../../catalog-files/schema-issues.ts";
import { readYamlFile } from "../../catalog-files/structured-file.ts";

/** A YAML file. `definition` exists if the whole file is valid; `partial` holds the valid fields in any case. */
export interface DefinitionFile<Schemas extends Record<"complete" | "partial", z.ZodType>> {
  path: string;
  definition: z.output<Schemas["complete"]> | undefined;
  partial: z.output<Schemas["partial"]>;
}

export async function readDefinitionFile<Complete extends z.ZodType, Incomplete extends z.ZodType>(
  filePath: string,
  schemas: { complete: Complete; partial: Incomplete },
  report: ProblemReport,
): Promise<DefinitionFile<typeof schemas>> {
  const content = await report.collect(() => readYamlFile(filePath, z.unknown()));
  const definition =
    content === undefined
      ? undefined
      : await report.collect(() => parseFileContent(filePath, schemas.complete, content));
  return { path: filePath, definition, partial: schemas.partial.parse(content) };
}

export function getDefinition<Definition>(file: { path: string; definition: Definition | undefined }): Definition {
  assert(file.definition, `${file.path} must be validated first`);
  return file.definition;
}
