import { getDistanceM } from "../distance";

it("measures one degree of latitude on the mean Earth radius", () => {
  expect(getDistanceM({ lat: 43, lng: 7 }, { lat: 44, lng: 7 })).toBeCloseTo(111_195.08, 1);
});

it("measures the short way across the antimeridian", () => {
  expect(getDistanceM({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBeCloseTo(222.39, 1);
});
