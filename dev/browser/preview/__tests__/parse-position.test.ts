import { parsePosition } from "../parse-position";

it.each(["40.78, -73.96", "40.78,-73.96", " 40.78  -73.96 "])("parses %j", (text) => {
  expect(parsePosition(text)).toEqual({ lat: 40.78, lng: -73.96 });
});

it.each(["", "40.78", "40,78, -73,96", "116.39, 39.91", "40.78, 190", "Monaco"])("rejects %j", (text) => {
  expect(parsePosition(text)).toBeNull();
});
