// A generated request is mostly valid, so that its few invalid values get past the other checks of its route.
import * as fc from "fast-check";
import openApiDocument from "../../openapi.json" with { type: "json" };

const VALID_VALUE_WEIGHT = 5;

/** Valid values for the strings that have a format, a pattern or a referent. Keyed by format or by field name. */
const VALID_STRINGS = {
  uuid: ["7f3c1b1e-5a54-4c1f-9d0e-2b6f8a9c4d11", "00000000-0000-0000-0000-000000000000"],
  "date-time": ["2027-01-01T10:00:00.000Z", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59.999999Z"],
  date: ["2027-04-10"],
  id: ["park", "monaco", "area.park.intro", "area.park.palace"],
  language: ["en", "zh"],
  cursor: ["0", "9999999"],
  email: ["ana@example.com", "o'neil@例子.中国"],
  code: ["123456"],
  plannedTime: ["09:30"],
  from: ["43.73,7.42", "90,180"],
  to: ["43.74,7.43", "-90,-180"],
  route: ["_p~iF~ps|U_ulLnnqC"],
  fileName: [`${"0".repeat(32)}.m4a`],
};

const INVALID_VALUES = [
  ...[null, true, [], [[]], {}, { length: 1e9 }, { toString: null }, JSON.parse('{"__proto__":{"id":1}}')],
  ...[-1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324],
  ...["", " ", "\0", "\ud800", "\r\n", "NaN", "Infinity", "1e999", "1,2,3", "2027-02-30T25:00:00Z"],
  ...["__proto__", "constructor", "'; --", "\\", "?", "../..", "a".repeat(5000)],
];

const HEADER_VALUES = {
  authorization: ["", "Bearer", "Bearer a.b.c", "Basic YTpi"],
  "content-type": ["", "text/plain", "application/xml", "application/json; charset=utf-16", ";"],
  range: ["bytes=0-0", "bytes=9-1", "bytes=999999999-", "bytes=0-1,4-5", "bytes=-0", "lines=1"],
  "if-range": ['"0"', "yesterday"],
  "if-match": ['"0"'],
  "if-none-match": ["*"],
  "if-unmodified-since": ["Thu, 01 Jan 1970 00:00:00 GMT"],
};

function createRecordArbitrary(schemaEntries, requiredKeys = []) {
  const fields = schemaEntries.map(([name, schema]) => [name, createValueArbitrary(schema, name)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys });
}

/** Prefers the values at the schema's limits. */
function createValidArbitrary(schema, name) {
  const alternatives = schema.anyOf ?? (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  if (alternatives) return fc.oneof(...alternatives.map((alternative) => createValidArbitrary(alternative, name)));
  if (schema.$ref) return createValidArbitrary(openApiDocument.components.schemas[schema.$ref.split("/").at(-1)], name);
  if (schema.enum) return fc.constantFrom(...schema.enum);

  switch (schema.type) {
    case "object":
      return createRecordArbitrary(Object.entries(schema.properties), schema.required);
    case "array":
      return fc.array(createValueArbitrary(schema.items, name), { maxLength: 2 });
    case "string":
      return fc.constantFrom(
        ...(VALID_STRINGS[schema.format ?? name] ?? ["park", "𠀀".repeat(schema.maxLength ?? 300)]),
      );
    case "integer":
    case "number":
      return fc.constantFrom(1, schema.minimum ?? 1, schema.maximum ?? 1);
    case "boolean":
      return fc.boolean();
    case "null":
      return fc.constant(null);
    default:
      throw new Error(`No arbitrary for the schema of ${name}: ${JSON.stringify(schema)}`);
  }
}

function createValueArbitrary(schema, name) {
  const invalidValue = fc.oneof(fc.constantFrom(undefined, ...INVALID_VALUES), fc.string({ unit: "binary" }));
  return fc.oneof({ arbitrary: createValidArbitrary(schema, name), weight: VALID_VALUE_WEIGHT }, invalidValue);
}

function encodeParameter(value = "") {
  return encodeURIComponent(typeof value === "string" ? value.toWellFormed() : JSON.stringify(value));
}

function formatUrl(pathTemplate, values) {
  const path = pathTemplate.replace(/\{(\w+)\}/, (_, name) => encodeParameter(values[name]));
  const query = Object.entries(values).map(([name, value]) => `${name}=${encodeParameter(value)}`);
  return `${path}?${query.join("&")}`;
}

/** Usually the unchanged text; otherwise one of `corruptions` is applied to it. */
function createCorruptedArbitrary(textArbitrary, corruptions) {
  const corruptedArbitrary = fc.oneof(...corruptions.map((corruptText) => textArbitrary.map(corruptText)));
  return fc.oneof({ arbitrary: textArbitrary, weight: 2 * VALID_VALUE_WEIGHT }, corruptedArbitrary);
}

function createUrlArbitrary({ path, parameters }) {
  const schemaEntries = parameters.map(({ name, schema }) => [name, schema]);
  const requiredNames = parameters.filter(({ required }) => required).map(({ name }) => name);
  const url = createRecordArbitrary(schemaEntries, requiredNames).map((values) => formatUrl(path, values));
  const repeatParameters = (text) => `${text}&${text.split("?")[1]}`;
  const addInvalidEscape = (text) => text.replace("?", "%ff?");
  return createCorruptedArbitrary(url, [repeatParameters, addInvalidEscape]);
}

function createBodyArbitrary({ method, bodySchema = { type: "null" } }) {
  if (method === "GET") return fc.constant(undefined);
  const body = createValueArbitrary(bodySchema, "body").map((value) => JSON.stringify(value) ?? "");
  return createCorruptedArbitrary(body, [(text) => text.slice(0, -1)]);
}

function createHeadersArbitrary() {
  const headerSets = Object.entries(HEADER_VALUES).flatMap(([name, values]) =>
    values.map((value) => ({ [name]: value })),
  );
  return fc.oneof({ arbitrary: fc.constant({}), weight: 2 }, fc.constantFrom(...headerSets));
}

export function createRequestArbitrary(operation) {
  return fc.record({
    url: createUrlArbitrary(operation),
    headers: createHeadersArbitrary(),
    body: createBodyArbitrary(operation),
  });
}
