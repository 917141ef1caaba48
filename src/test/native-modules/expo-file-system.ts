import { hash } from "node:crypto";
import { File } from "expo-file-system";

/** jest-expo loads the package's own in-memory native module, whose digests do not depend on a file's content. */
export function mockFileDigest() {
  jest.spyOn(File.prototype, "digest").mockImplementation(async function (this: File, algorithm) {
    return hash(algorithm, await this.bytes());
  });
}
