import { findExits } from "../exits";

it("ignores entrances when the area has an exit", () => {
  expect(findExits([{ kind: "entrance" }, { kind: "exit" }])).toEqual([{ kind: "exit" }]);
});

it("uses the entrances of an area that has no exit", () => {
  expect(findExits([{ kind: "entrance" }, { kind: "toilet" }])).toEqual([{ kind: "entrance" }]);
});
