import { parseTrace, parseTriggers } from "../input-files";

const TRIGGER_HEADER = "id,lat,lng,radius_m,duration_sec";
const TRACE_HEADER = "time_s,lat,lng,accuracy_m,speed_mps,heading_deg";
const TRIGGER_ROW = "Èze,43.73,-7.36,2000,60.5";

function readTriggers(content: string | Buffer) {
  return parseTriggers("triggers.csv", Buffer.from(content));
}

it.each([
  ["a plain file", `${TRIGGER_HEADER}\n${TRIGGER_ROW}\n`],
  ["a byte order mark and CRLF", `\uFEFF${TRIGGER_HEADER}\r\n${TRIGGER_ROW}\r\n`],
  ["UTF-16 with tabs", Buffer.from(`\uFEFF${TRIGGER_HEADER}\r\n${TRIGGER_ROW}\r\n`.replaceAll(",", "\t"), "utf16le")],
  ["UTF-16 with commas", Buffer.from(`\uFEFF${TRIGGER_HEADER}\r\n${TRIGGER_ROW}\r\n`, "utf16le")],
  ["semicolons and decimal commas", "sep=;\nid;lat;lng;radius_m;duration_sec\nÈze;43,73;-7,36;2.000;60,5"],
  ["grouped thousands and a typographic minus", `${TRIGGER_HEADER}\nÈze,43.73,−7.36,"2,000",60.5`],
  ["scientific notation", `${TRIGGER_HEADER}\nÈze,43.73,-7.36,2.00E+03,60.5`],
  ["full-width digits", `${TRIGGER_HEADER}\nÈze,４３．７３,-7.36,2000,60.5`],
  ["a title, empty rows and empty columns", `Riviera stories,,\n\n${TRIGGER_HEADER},,\n,,,,\n${TRIGGER_ROW},,\n`],
  ["quotes and padding", `${TRIGGER_HEADER}\n "Èze" , "43.73", -7.36 ,2000,60.5`],
  ["reordered, capitalized and extra columns", "Lng,Lat,Note,ID,Duration sec,RADIUS_M\n-7.36,43.73,view,Èze,60.5,2000"],
])("reads %s", (_, content) => {
  expect(readTriggers(content)).toEqual([{ id: "Èze", lat: 43.73, lng: -7.36, radiusM: 2000, durationSec: 60.5 }]);
});

it("reads an empty measurement as unknown", () => {
  const fixes = parseTrace("trace.csv", Buffer.from(`${TRACE_HEADER}\n1.225,43.73,7.36,,0,`));

  expect(fixes).toEqual([{ timestampMs: 1225, lat: 43.73, lng: 7.36, accuracyM: null, speedMps: 0, headingDeg: null }]);
});

it.each([
  ["a,143.7,7.36,30,60", 'line 2: lat must be between -90 and 90, received "143.7"'],
  ["a,,7.36,30,60", 'line 2: lat must be a number such as 12.5, received ""'],
  ["a,43.73,7.36,30 m,60", 'line 2: radius_m must be a number such as 12.5, received "30 m"'],
  ['a,43.73,7.36,"30,5",60', 'line 2: radius_m must be a number such as 12.5, received "30,5"'],
  ["a,43.73,7.36,30,0", 'line 2: duration_sec must be between 1 and 7200, received "0"'],
  ["a,43,73,7,36,30,60", "line 2: expected 5 values, received 7"],
  [",43.73,7.36,30,60", "line 2: id must not be empty"],
  ["a,43.73,7.36,30,60\n\na,43.74,7.36,30,60", 'line 4: id must be unique, received "a" again'],
])("rejects the row %j", (row, expectedMessage) => {
  expect(() => readTriggers(`${TRIGGER_HEADER}\n${row}`)).toThrow(`triggers.csv, ${expectedMessage}`);
});

it.each([
  ["an empty file", "", "it lacks id, lat, lng, radius_m, duration_sec"],
  ["a missing column", "id;lat;lon;radius_m;duration_sec\na;1;2;30;60", "it lacks lng"],
  ["a repeated column", `${TRIGGER_HEADER},lat\n${TRIGGER_ROW},1`, "names lat more than once"],
  ["a header without rows", TRIGGER_HEADER, "there are no rows below the CSV header"],
  ["an unclosed quote", `${TRIGGER_HEADER}\n"${TRIGGER_ROW}`, "triggers.csv: Quote Not Closed"],
  ["an id in Latin-1", Buffer.from(`${TRIGGER_HEADER}\n${TRIGGER_ROW}`, "latin1"), 'Save the file as "CSV UTF-8"'],
])("rejects %s", (_, content, expectedMessage) => {
  expect(() => readTriggers(content)).toThrow(expectedMessage);
});
