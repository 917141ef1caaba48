import { Command } from "commander";
import { runEntryPoint } from "../operator-error.ts";

const program = new Command("catalog").description("Author, validate and publish Waytale's catalog.");

await runEntryPoint(() => program.parseAsync());
