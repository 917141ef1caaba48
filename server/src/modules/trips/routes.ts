import type { App, AppDependencies } from "../../app-types.ts";
import { getUserId } from "../../plugins/authentication.ts";
import { changeQuerySchema } from "../../schemas/sync.ts";
import { listTripChanges } from "./repository.ts";
import {
  tripBodySchema,
  tripDeletionQuerySchema,
  tripPageSchema,
  tripParamsSchema,
  tripVersionSchema,
  tripWriteQuerySchema,
  tripWriteResultSchema,
} from "./schemas.ts";
import { buildTripVersion, getTripVersion, writeTripVersion } from "./service.ts";

// Fits 600 stops whose names and notes are at their limits in 4-byte characters.
const MAX_TRIP_BODY_BYTES = 2 * 1024 * 1024;

export function registerTripRoutes(app: App, { database }: AppDependencies): void {
  app.get(
    "/trips",
    {
      config: { authentication: "account" },
      schema: {
        summary: "List the trips and tombstones that changed after a cursor",
        querystring: changeQuerySchema,
        response: { 200: tripPageSchema },
      },
    },
    (request) => listTripChanges(database, getUserId(request), request.query.cursor),
  );

  app.get(
    "/trips/:id",
    {
      config: { authentication: "account" },
      schema: {
        summary: "Get a trip or its tombstone",
        params: tripParamsSchema,
        response: { 200: tripVersionSchema },
      },
    },
    (request) => getTripVersion(database, getUserId(request), request.params.id),
  );

  app.put(
    "/trips/:id",
    {
      config: { authentication: "account" },
      bodyLimit: MAX_TRIP_BODY_BYTES,
      schema: {
        summary: "Save a trip unless the stored version is later",
        params: tripParamsSchema,
        querystring: tripWriteQuerySchema,
        body: tripBodySchema,
        response: { 200: tripWriteResultSchema },
      },
    },
    (request) => {
      const version = buildTripVersion(request.params.id, request.body);
      return writeTripVersion(database, getUserId(request), version, request.query.cursor);
    },
  );

  app.delete(
    "/trips/:id",
    {
      config: { authentication: "account" },
      schema: {
        summary: "Replace a trip with a tombstone unless the stored version is later",
        params: tripParamsSchema,
        querystring: tripDeletionQuerySchema,
        response: { 200: tripWriteResultSchema },
      },
    },
    (request) => {
      const tombstone = { id: request.params.id, updatedAt: request.query.updatedAt, trip: null };
      return writeTripVersion(database, getUserId(request), tombstone, request.query.cursor);
    },
  );
}
