import { groupByHall } from "../halls";

function groupIndexes(hallNames: (string | null)[]) {
  const halls = groupByHall(hallNames.map((hallName, index) => ({ hallName, index })));
  return halls.map(({ name, exhibits }) => [name, exhibits.map(({ index }) => index)]);
}

it("orders halls by their first exhibit", () => {
  expect(groupIndexes(["Whale Room", "Aquarium"])).toEqual([
    ["Whale Room", [0]],
    ["Aquarium", [1]],
  ]);
});

it("joins exhibits of one hall that are not adjacent", () => {
  expect(groupIndexes(["Aquarium", "Terrace", "Aquarium"])).toEqual([
    ["Aquarium", [0, 2]],
    ["Terrace", [1]],
  ]);
});

it("keeps exhibits without a hall", () => {
  expect(groupIndexes(["Aquarium", null])).toEqual([
    ["Aquarium", [0]],
    [null, [1]],
  ]);
});
