import { Command } from "commander";
import { runEntryPoint } from "../operator-error.ts";
import { registerDraftAreaCommand } from "./commands/draft-area.ts";
import { registerImportCatalogCommand } from "./commands/import-catalog.ts";
import { registerValidateCatalogCommand } from "./commands/validate-catalog.ts";
import { registerRemoveAreaCommand } from "./commands/remove-area.ts";
import { registerRenderMapCommand } from "./commands/render-map.ts";
import { registerImportOsmCommand } from "./commands/import-osm.ts";
import { registerSynthesizeNarrationCommand } from "./commands/synthesize-narration.ts";

const program = new Command("catalog").description("Author, validate and publish Waytale's catalog.");

registerRenderMapCommand(program);
registerImportOsmCommand(program);
registerDraftAreaCommand(program);
registerSynthesizeNarrationCommand(program);
registerValidateCatalogCommand(program);
registerImportCatalogCommand(program);
registerRemoveAreaCommand(program);

await runEntryPoint(() => program.parseAsync());
