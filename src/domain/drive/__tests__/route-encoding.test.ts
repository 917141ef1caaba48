import { decode } from "@googlemaps/polyline-codec";
import { encodeRouteSections } from "../route-encoding";

const ZIGZAG_PATH = Array.from({ length: 700 }, (_, index) => ({ lat: 43 + (index % 2) * 0.05, lng: index * 0.05 }));

it("reduces a straight road to its ends", () => {
  const path = Array.from({ length: 101 }, (_, index) => ({ lat: 43, lng: 7 + index / 100 }));

  const sections = encodeRouteSections(path);

  expect(sections.map((section) => decode(section))).toEqual([
    [
      [43, 7],
      [43, 8],
    ],
  ]);
});

it("splits a long route into sections that share their end points", () => {
  const [firstSection, secondSection] = encodeRouteSections(ZIGZAG_PATH).map((section) => decode(section));

  expect(firstSection.at(-1)).toEqual([43, 15]);
  expect(secondSection[0]).toEqual([43, 15]);
});

it("encodes nothing for a single point", () => {
  expect(encodeRouteSections([{ lat: 43, lng: 7 }])).toEqual([]);
});

it.each([
  { scenario: "splits a route longer than 5,000 km", secondPosition: { lat: 10, lng: 40 }, expectedStartLngs: [0, 40] },
  { scenario: "omits a segment longer than 5,000 km", secondPosition: { lat: 10, lng: 70 }, expectedStartLngs: [70] },
])("$scenario", ({ secondPosition, expectedStartLngs }) => {
  const sections = encodeRouteSections([{ lat: 0, lng: 0 }, secondPosition, { lat: 0, lng: 80 }]);

  expect(sections.map((section) => decode(section)[0][1])).toEqual(expectedStartLngs);
});
