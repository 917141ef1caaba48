import { Command } from "commander";
import { runEntryPoint } from "../operator-error.ts";
import { registerDraftAreaCommand } from "./commands/draft-area.ts";
import { registerImportCatalogCommand } from "./commands/import-catalog.ts";
import { registerImportOsmCommand } from "./commands/import-osm.ts";
import { registerRemoveAreaCommand } from "./commands/remove-area.ts";
import { registerRenderMapCommand } from "./commands/render-map.ts";
import { registerSynthesizeNarrationCommand } from "./commands/synthesize-narration.ts";
import { registerValidateCatalogCommand } from "./commands/validate-catalog.ts";

const program = new Command("catalog").description("Author, validate and publish Waytale's catalog.");

// Each command imports its implementation when it runs, so that it does not load the libraries of the others.
registerDraftAreaCommand(program);
registerRenderMapCommand(program);
registerSynthesizeNarrationCommand(program);
registerValidateCatalogCommand(program);
registerImportCatalogCommand(program);
registerImportOsmCommand(program);
registerRemoveAreaCommand(program);

await runEntryPoint(() => program.parseAsync());
