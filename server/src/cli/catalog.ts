import { Command } from "commander";
import { runEntryPoint } from "../operator-error.ts";
import { registerRenderMapCommand } from "./commands/render-map.ts";
import { registerSynthesizeNarrationCommand } from "./commands/synthesize-narration.ts";

const program = new Command("catalog").description("Author, validate and publish Waytale's catalog.");

registerRenderMapCommand(program);
registerSynthesizeNarrationCommand(program);

await runEntryPoint(() => program.parseAsync());
