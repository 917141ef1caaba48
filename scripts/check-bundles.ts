import { spawnSync } from "node:child_process";
import { BYTES_PER_MEGABYTE } from "@/constants/units";
import { availableParallelism } from "node:os";
import { inspectExport, PLATFORMS } from "./bundle-check/inspect-export";
import { CommandError, runCommand } from "./command-error";

const OUTPUT_DIRECTORY = "dist";

function exportBundles(): void {
  const platformArgs = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  const workerArgs = ["--max-workers", String(availableParallelism())];
  const args = ["export", ...platformArgs, ...workerArgs, "--source-maps", "--output-dir", OUTPUT_DIRECTORY];
  // Standard output lists every asset, so it is shown only after a failure.
  const { status, stdout } = spawnSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    stdio: ["ignore", "pipe", "inherit"],
    encoding: "utf8",
  });
  if (status !== 0) throw new CommandError(`${stdout}\nexpo export failed with exit code ${String(status)}.`);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

runCommand(async () => {
  console.log("Exporting the production bundles.");
  exportBundles();

  for (const platform of PLATFORMS) {
    const { bytecodeBytes, assetBytes } = await inspectExport(OUTPUT_DIRECTORY, platform);
    const parts = `${formatMegabytes(bytecodeBytes)} bytecode + ${formatMegabytes(assetBytes)} assets`;
    console.log(`${platform}: ${parts} = ${formatMegabytes(bytecodeBytes + assetBytes)}, no development files`);
  }
});
