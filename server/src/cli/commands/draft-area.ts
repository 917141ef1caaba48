import { InvalidArgumentError, type Command } from "commander";
import type { DraftOptions } from "../../publishing/area-drafting/draft-area.ts";

const DEFAULT_SPOT_COUNT = 20;
const MAX_SPOT_COUNT = 100;

function parseSpotCount(text: string): number {
  const count = Number(text);
  if (Number.isInteger(count) && count >= 1 && count <= MAX_SPOT_COUNT) return count;
  throw new InvalidArgumentError(`It must be an integer between 1 and ${MAX_SPOT_COUNT}.`);
}

export function registerDraftAreaCommand(program: Command): void {
  program
    .command("draft-area")
    .description("Write an area's spots, facilities, paths, routes and map from OpenStreetMap. Needs osmium-tool.")
    .argument("<file>", "an .osm.pbf or .osm extract that contains the area")
    .option("--osm-id <id>", "the area's outline, such as way/24824550")
    .option("--boundary-file <file>", "the area's outline as a GeoJSON polygon, instead of --osm-id")
    .requiredOption("--output-directory <directory>", "the area directory; its name becomes the area's id")
    .option("--city-id <id>", "the catalog city (default: inferred from the extract)")
    .option("--max-spot-count <count>", "how many spots to propose", parseSpotCount, DEFAULT_SPOT_COUNT)
    .action(async (extractPath: string, options: DraftOptions) => {
      const { draftArea } = await import("../../publishing/area-drafting/draft-area.ts");
      const { formatDraftReport } = await import("../../publishing/area-drafting/draft-report.ts");
      const draft = await draftArea(extractPath, options, console.log);
      console.log(`Wrote ${options.outputDirectory}\n\n${formatDraftReport(draft)}`);
    });
}
