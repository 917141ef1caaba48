import { existsSync } from "node:fs";
import { getClusterPinImage, getNumberedPinImage } from "../pin-images";

it("names a bundled image for any spot number and cluster size", () => {
  const counts = Array.from({ length: 100 }, (_, index) => index + 1);

  const names = counts.flatMap((count) => [
    getNumberedPinImage(count),
    getNumberedPinImage(count, true),
    getClusterPinImage(count + 1),
  ]);

  expect(names.filter((name) => !existsSync(`src/assets/pins/${name}@3x.png`))).toEqual([]);
});
