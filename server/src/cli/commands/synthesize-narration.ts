import type { Command } from "commander";

export function registerSynthesizeNarrationCommand(program: Command): void {
  program
    .command("synthesize-narration")
    .description("Speak each transcript that has no recording. Needs ffmpeg, and festival (en) or espeak-ng (zh).")
    .argument("<directory>", "a catalog, or one area, city or drive story directory")
    .action(async (directory: string) => {
      const { synthesizeNarration } = await import("../../publishing/narration/synthesize-narration.ts");
      const { synthesizeSpeech } = await import("../../publishing/narration/system-synthesizer.ts");
      const trackCount = await synthesizeNarration(directory, { synthesizeSpeech, reportProgress: console.log });
      console.log(`Tracks synthesized: ${trackCount}.`);
    });
}
