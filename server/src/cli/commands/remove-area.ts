import { createInterface } from "node:readline";
import type { Command } from "commander";
import { OperatorError } from "../../operator-error.ts";

/** The end of the input counts as a refusal. */
async function askForConfirmation(question: string): Promise<boolean> {
  process.stdout.write(`${question} [y/N] `);
  using lines = createInterface({ input: process.stdin });
  for await (const line of lines) return /^y(es)?$/i.test(line.trim());
  return false;
}

export function registerRemoveAreaCommand(program: Command): void {
  program
    .command("remove-area")
    .description("Remove a published area, after reporting how many users have unlocked it.")
    .argument("<id>", "the area's id")
    .option("--yes", "do not ask for confirmation")
    .action(async (areaId: string, options: { yes?: true }) => {
      const { openStorage } = await import("../open-storage.ts");
      const { removeArea } = await import("../../publishing/catalog-store/remove-area.ts");
      await using storage = await openStorage();

      async function confirmRemoval(unlockedUserCount: number): Promise<boolean> {
        console.log(`Users who have unlocked ${areaId}: ${unlockedUserCount}.`);
        return options.yes ?? askForConfirmation(`Remove ${areaId}?`);
      }

      const isRemoved = await removeArea(storage, areaId, confirmRemoval);
      if (!isRemoved) throw new OperatorError(`${areaId} was not removed.`);
      console.log(`Removed ${areaId}.`);
    });
}
