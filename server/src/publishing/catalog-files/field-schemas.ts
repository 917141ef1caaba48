import { z } from "zod";

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|\.\d+)(e[+-]?\d+)?$/i;
/** "2,000" is 2000 or 2, depending on the writer's locale. In an integer field, so is "2.000". */
const AMBIGUOUS_DECIMAL_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const AMBIGUOUS_INTEGER_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

type PartialOutput<Shape extends z.ZodRawShape> = Partial<z.output<z.ZodObject<Shape>>>;

export function isMapping(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function isBlank(value: unknown): boolean {
  return value === null || (typeof value === "string" && value.trim() === "");
}

function foldKeyword(keyword: string): string {
  return keyword
    .normalize("NFKC")
    .toLowerCase()
    .replaceAll(/[\s._-]/g, "");
}

/** Returns the keyword that differs from `text` only in letter case, width and separators, or else `text`. */
export function matchKeyword(text: string, keywords: readonly string[]): string {
  if (keywords.includes(text)) return text;
  return keywords.find((keyword) => foldKeyword(keyword) === foldKeyword(text)) ?? text;
}

/** A mapping that accepts its keys in any letter case, treats a blank value as absent and rejects unknown keys. */
export function createMappingSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  const knownKeys = Object.keys(shape);
  const mappingSchema = z.strictObject(shape, {
    error: (issue) =>
      issue.code === "unrecognized_keys" ? `is an unknown key; expected one of ${knownKeys.join(", ")}` : undefined,
  });

  return z.preprocess((input, context) => {
    if (!isMapping(input)) return input;
    const values = new Map<string, unknown>();
    for (const [inputKey, value] of Object.entries(input)) {
      const key = matchKeyword(inputKey, knownKeys);
      if (values.has(key)) context.addIssue({ code: "custom", path: [key], message: "is defined twice" });
      values.set(key, isBlank(value) ? undefined : value);
    }
    return Object.fromEntries(values);
  }, mappingSchema);
}

/** Keeps the valid fields of a mapping, so that checks across fields and files also run on a file that has errors. */
export function createPartialSchema<Shape extends z.ZodRawShape>(shape: Shape): z.ZodType<PartialOutput<Shape>> {
  const knownKeys = Object.keys(shape);
  return z.unknown().transform((input) => {
    const inputEntries = Object.entries(isMapping(input) ? input : {}).filter(([, value]) => !isBlank(value));
    const values = new Map(inputEntries.map(([key, value]) => [matchKeyword(key, knownKeys), value]));
    const fields = Object.entries(shape).map(([key, schema]) => [key, z.safeParse(schema, values.get(key)).data]);
    return Object.fromEntries(fields) as PartialOutput<Shape>;
  });
}

export function createKeywordSchema<const Keyword extends string>(keywords: readonly Keyword[]): z.ZodType<Keyword> {
  return z.preprocess(
    (input) => (typeof input === "string" ? matchKeyword(input, keywords) : input),
    z.enum(keywords, `must be one of ${keywords.join(", ")}`),
  );
}

function createNumericSchema(numberSchema: z.ZodNumber, ambiguousPattern: RegExp): z.ZodType<number> {
  return z.preprocess((input, context) => {
    if (typeof input !== "string") return input;
    const text = input.normalize("NFKC").trim().replace("\u2212", "-");
    if (ambiguousPattern.test(text)) {
      context.addIssue(`is ambiguous: "${text}" has a thousands separator or a decimal mark; write 2000 or 2.5`);
    }
    return DECIMAL_PATTERN.test(text) ? Number(text.replace(",", ".")) : input;
  }, numberSchema);
}

function createRangeSchema(min: number, max: number): z.ZodNumber {
  const rangeMessage = `must be between ${min} and ${max}`;
  return z
    .number("must be a number, without a unit or thousands separator")
    .min(min, rangeMessage)
    .max(max, rangeMessage);
}

export function createDecimalSchema(min: number, max: number): z.ZodType<number> {
  return createNumericSchema(createRangeSchema(min, max), AMBIGUOUS_DECIMAL_PATTERN);
}

export function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  return createNumericSchema(
    createRangeSchema(min, max).multipleOf(1, "must be an integer"),
    AMBIGUOUS_INTEGER_PATTERN,
  );
}

export function createTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .overwrite((text) => text.trim().replaceAll(/[^\S\n]+/g, " "))
    .max(maxLength, `must have at most ${maxLength} characters`);
}
