import { buildSpots } from "@/test/builders/catalog";
import { numberSpots } from "../spot-numbers";

it("numbers spots by their order without a route", () => {
  expect(numberSpots(buildSpots(2), undefined)).toMatchObject([{ number: 1 }, { number: 2 }]);
});

it("numbers a route's spots in walking order and lists the others last", () => {
  expect(numberSpots(buildSpots(3), { spotIds: ["spot-3", "spot-2"] })).toMatchObject([
    { id: "spot-3", number: 1 },
    { id: "spot-2", number: 2 },
    { id: "spot-1", number: null },
  ]);
});
