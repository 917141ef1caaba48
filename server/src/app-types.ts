import type { IncomingMessage, Server, ServerResponse } from "node:http";
import type { FastifyBaseLogger, FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { ServerConfig } from "./config.ts";
import type { Database } from "./database/connection.ts";
import type { AppleClient } from "./modules/auth/apple-client.ts";
import type { Mailer } from "./modules/auth/mailer.ts";
import type { PaymentVerifier } from "./modules/purchases/payment-verifier.ts";
import type { RoutingEngine } from "./modules/routing/routing-engine.ts";

export type App = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

/** What an entry point hands to `buildApp`. The entry point owns these resources and closes them. */
export interface AppDependencies {
  config: ServerConfig;
  database: Database;
  mailer: Mailer;
  /** Without it, Sign in with Apple is unavailable. */
  appleClient?: AppleClient;
  /** Without it, plans are listed but not purchasable. */
  paymentVerifier?: PaymentVerifier;
  /** Defaults to Valhalla, on the tiles in `DATA_DIRECTORY`. */
  routingEngine?: RoutingEngine;
  /** Defaults to standard output. */
  logStream?: { write: (line: string) => void };
}
