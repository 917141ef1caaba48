import fs from "node:fs";
import path from "node:path";

export function readFixture(name) {
  return fs.readFileSync(path.join(import.meta.dirname, "../fixtures", name));
}
