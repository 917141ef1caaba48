import { Command, InvalidArgumentError } from "commander";
import { ApiError } from "../api-error.ts";
import { parseStorageConfig } from "../config.ts";
import { connectMigratedDatabase } from "../database/migrator.ts";
import { emailSchema } from "../modules/auth/schemas.ts";
import { grantPlanByEmail, type OperatorGrantOptions } from "../modules/entitlements/operator-grant.ts";
import { getEntitlement } from "../modules/entitlements/service.ts";
import { OperatorError, runEntryPoint } from "../operator-error.ts";

function parseEmailOption(value: string): string {
  const result = emailSchema.safeParse(value);
  if (!result.success) throw new InvalidArgumentError("It must be an email address.");
  return result.data;
}

async function grantEntitlement(options: OperatorGrantOptions): Promise<void> {
  await using database = await connectMigratedDatabase(parseStorageConfig(process.env).DATABASE_URL);
  const { user, isNewAccount } = await grantPlanByEmail(database, options).catch((error: unknown) => {
    throw error instanceof ApiError ? new OperatorError(`${error.message}.`) : error;
  });
  const { kind, expiresAt, areaIds } = await getEntitlement(database, user.id);

  const accountState = isNewAccount ? "a new" : "the existing";
  console.log(`Granted ${options.planId} to ${accountState} ${user.provider} account for ${options.email}.`);
  if (kind === "member") console.log(`Membership expires at ${String(expiresAt)}.`);
  if (areaIds.length > 0) console.log(`Unlocked areas: ${areaIds.join(", ")}.`);
}

const program = new Command("grant-entitlement")
  .description("Give a plan to an account, for support or for a sale made elsewhere.")
  .requiredOption("--email <address>", "the account's email address", parseEmailOption)
  .requiredOption("--plan-id <id>", "a plan in the catalog")
  .option("--area-id <id>", "the area to unlock, for an area plan")
  .action(grantEntitlement);

await runEntryPoint(() => program.parseAsync());
