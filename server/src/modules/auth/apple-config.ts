import { createPrivateKey } from "node:crypto";
import { z } from "zod";
import { parseEnvironment, secretSchema } from "../../config.ts";

const requiredValueSchema = z.string("must be set when any other Sign in with Apple variable is set");

function isP256PrivateKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === "prime256v1";
  } catch {
    return false;
  }
}

const appleConfigSchema = z.object({
  APPLE_CLIENT_ID: requiredValueSchema,
  APPLE_TEAM_ID: requiredValueSchema,
  APPLE_KEY_ID: requiredValueSchema,
  APPLE_PRIVATE_KEY: requiredValueSchema
    .overwrite((pem) => pem.replaceAll("\\n", "\n"))
    .refine(isP256PrivateKey, "must be the PEM text of the .p8 key file"),
  APPLE_TOKEN_SECRET: secretSchema,
});

export type AppleConfig = z.infer<typeof appleConfigSchema>;

/** Returns undefined when none of the variables is set. A partial configuration is an error. */
export function parseAppleConfig(environment: NodeJS.ProcessEnv): AppleConfig | undefined {
  const isConfigured = Object.keys(appleConfigSchema.shape).some((name) => environment[name]);
  return isConfigured ? parseEnvironment(appleConfigSchema, environment) : undefined;
}
