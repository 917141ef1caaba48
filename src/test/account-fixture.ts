import type { Adapters } from "@/adapters/adapters";
import type { Billing } from "@/adapters/billing/billing";
import { createServerBilling } from "@/adapters/billing/server-billing";
import { createServices } from "@/app/create-services";
import { createFakeAdapters } from "./create-fake-adapters";
import { serveAccounts, SIGN_IN_CODE } from "./fake-api/serve-accounts";
import { flushPromises } from "./flush-promises";

export const PAID_CONTENT = { isFree: false, areaId: "le-rocher" };
export const STORE_PURCHASE = { receipt: "store:area-unlock:1", areaId: "le-rocher" };

export function overrideBilling(methods: Partial<Billing>): Pick<Adapters, "createBilling"> {
  return { createBilling: (api) => ({ ...createServerBilling(api), ...methods }) };
}

/** A fresh install on a fake API that has accounts. */
export async function createAccountFixture(adapterOverrides: Partial<Adapters> = {}) {
  const adapters = Object.assign(createFakeAdapters(), adapterOverrides);
  const server = serveAccounts(adapters);
  const services = await createServices(adapters);

  /** Also waits for the syncs that sign-in starts. */
  async function signIn(email = "ana@example.com") {
    await services.auth.signInWithCode(email, SIGN_IN_CODE);
    await flushPromises();
  }

  /** Runs `callback` after the server has handled the next request for `pathname`, before the app has the response. */
  function interceptNextResponse(pathname: string, callback: () => Promise<unknown>) {
    const originalFetch = adapters.network.fetch;
    adapters.network.fetch = async (request, options) => {
      if (new URL(request.url).pathname !== pathname) return originalFetch(request, options);
      adapters.network.fetch = originalFetch;
      const response = await originalFetch(request, options);
      await callback();
      return response;
    };
  }

  function dropNextResponse(pathname: string) {
    interceptNextResponse(pathname, () => Promise.reject(new TypeError("Network request failed")));
  }

  return { ...services, adapters, server, services, signIn, interceptNextResponse, dropNextResponse };
}
