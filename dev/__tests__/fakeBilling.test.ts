import { createFakeBilling } from "../fakeBilling";
import { createSimulation } from "../simulation/simulation";

function createTestBilling(billingOutcome = "success") {
  return createFakeBilling(createSimulation({ billingOutcome }));
}

beforeEach(() => jest.setSystemTime(new Date("2027-04-10T09:00:00.000Z")));

it("issues a receipt in the dev server's format", async () => {
  const purchase = await createTestBilling().purchase("pass-7-day");

  expect(purchase.receipt).toMatch(/^fake:pass-7-day:[\w-]+$/);
});

it("holds an area unlock in memory", async () => {
  const billing = createTestBilling();

  await billing.purchase("area-unlock", "le-rocher");

  expect(await billing.getEntitlement()).toEqual({ kind: "area", areaIds: ["le-rocher"], expiresAt: null });
});

it("extends the expiry with a second membership plan", async () => {
  const billing = createTestBilling();
  await billing.purchase("pass-7-day");

  await billing.purchase("pass-7-day");

  expect(await billing.getEntitlement()).toMatchObject({ expiresAt: "2027-04-24T09:00:00.000Z" });
});

it("restores its purchases", async () => {
  const billing = createTestBilling();
  const purchase = await billing.purchase("pass-7-day");

  expect(await billing.restore()).toMatchObject({ purchases: [purchase] });
});

it("simulates a cancellation", async () => {
  expect(await createTestBilling("cancel").purchase("pass-7-day")).toBeNull();
});

it("simulates a failure", async () => {
  await expect(createTestBilling("failure").purchase("pass-7-day")).rejects.toThrow("The simulated payment failed");
});

it.each([
  [4999, "none"],
  [5000, "member"],
])("%d ms into a slow purchase, has the entitlement %s", async (elapsedMs, expectedKind) => {
  const billing = createTestBilling("slow");

  void billing.purchase("pass-7-day");
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(await billing.getEntitlement()).toMatchObject({ kind: expectedKind });
});
