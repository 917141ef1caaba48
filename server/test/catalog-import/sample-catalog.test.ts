import path from "node:path";
import { expect, it } from "vitest";
import { validateCatalog } from "../../src/publishing/catalog-import/validate-catalog.ts";

it("finds no error in the sample catalog", async () => {
  const report = await validateCatalog(path.join(import.meta.dirname, "../../dev/sample-catalog"));

  expect(report.getErrors()).toEqual([]);
});
