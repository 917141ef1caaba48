import { expect, it } from "vitest";
import { createHttpClient, requestSignInCode } from "../support/http-client.ts";
import { startProductionFixture } from "../support/production-fixture.ts";

const { inbox, serverUrl } = await startProductionFixture();
const client = createHttpClient(serverUrl);

it("lists the plans as not purchasable", async () => {
  const planList = await client.requestJson("GET", "/plans");

  expect(planList).toMatchObject({ isPurchasable: false, plans: [{ id: "pass-7-day" }, { id: "area-unlock" }] });
});

it("refuses a fake receipt and grants nothing", async () => {
  const { token } = await client.requestJson("POST", "/auth/guest");
  const guestClient = createHttpClient(serverUrl, token);

  const response = await guestClient.sendRequest("POST", "/purchases", { receipt: "fake:pass-7-day:1" });

  expect(response.body.code).toBe("purchases_unavailable");
  expect(await guestClient.requestJson("GET", "/entitlement")).toMatchObject({ kind: "none" });
});

it("signs in with a code sent through SMTP_URL", async () => {
  const code = await requestSignInCode(client, inbox.httpUrl, "ana@example.com");

  const session = await client.requestJson("POST", "/auth/code/verify", { email: "ana@example.com", code });

  expect(session.user.email).toBe("ana@example.com");
});
