import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { inspectExport } from "../bundle-check/inspect-export";

function inspectSources(sources: string[]) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "waytale-export-"));
  const platformFiles = { bundle: "index.hbc", assets: [{ path: "font" }, { path: "image" }] };
  const files = {
    "metadata.json": JSON.stringify({ fileMetadata: { ios: platformFiles, android: platformFiles } }),
    "index.hbc.map": JSON.stringify({ sources }),
    "index.hbc": Buffer.alloc(500),
    font: Buffer.alloc(30),
    image: Buffer.alloc(12),
  };
  for (const [name, content] of Object.entries(files)) writeFileSync(path.join(outputDirectory, name), content);
  return inspectExport(outputDirectory, "ios").finally(() => rmSync(outputDirectory, { recursive: true }));
}

it("measures a bundle of production sources", async () => {
  const size = await inspectSources(["/index.ts", "/src/app/app.tsx", "/node_modules/library/dev/index.js"]);

  expect(size).toEqual({ bytecodeBytes: 500, assetBytes: 42 });
});

it.each(["/dev/fakeBilling.ts", "/src/test/fakes/fake-clock.ts", "/src/api/__tests__/client.test.ts"])(
  "rejects a bundle that contains %s",
  async (source) => {
    await expect(inspectSources(["/index.ts", source])).rejects.toThrow(`lists development files: ${source}`);
  },
);

it("rejects a source map whose paths have another format", async () => {
  await expect(inspectSources(["index.ts", "dev/fakeBilling.ts"])).rejects.toThrow("does not list /index.ts");
});
