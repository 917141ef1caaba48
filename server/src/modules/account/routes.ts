import { z } from "zod";
import type { App, AppDependencies } from "../../app-types.ts";
import { getUserId } from "../../plugins/authentication.ts";
import { deleteAccount } from "./service.ts";

export function registerAccountRoutes(app: App, dependencies: AppDependencies): void {
  app.delete(
    "/account",
    {
      schema: {
        summary: "Delete the user with its trips, history and entitlement",
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await deleteAccount(dependencies, getUserId(request), request.log);
      return reply.code(204).send();
    },
  );
}
