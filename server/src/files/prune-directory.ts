import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";

/** Removes every entry of `directory` that is not in `retainedPaths`. A missing directory counts as empty. */
export async function pruneDirectory(directory: string, retainedPaths: string[]): Promise<void> {
  if (!existsSync(directory)) return;

  for (const name of await fs.readdir(directory)) {
    const entryPath = path.join(directory, name);
    if (!retainedPaths.includes(entryPath)) await fs.rm(entryPath, { recursive: true, force: true });
  }
}
