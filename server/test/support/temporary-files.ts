import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { onTestFinished } from "vitest";
import { stringify } from "yaml";

function serializeContent(name, content) {
  if (typeof content === "string" || Buffer.isBuffer(content)) return content;
  return /json$/i.test(name) ? JSON.stringify(content) : stringify(content);
}

/** Writes `files` to a directory named `name`, which is removed after the test. A null content omits the file. */
export function writeDirectory(files, name = "park") {
  const parentDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "waytale-catalog-"));
  onTestFinished(() => fs.rmSync(parentDirectory, { recursive: true }));
  const directory = path.join(parentDirectory, name);
  fs.mkdirSync(directory);
  for (const [fileName, content] of Object.entries(files)) {
    if (content === null) continue;
    const filePath = path.join(directory, fileName);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, serializeContent(fileName, content));
  }
  return directory;
}

export function writeFile(name, content) {
  return path.join(writeDirectory({ [name]: content }), name);
}
