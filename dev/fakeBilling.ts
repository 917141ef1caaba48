import uuid from "react-native-uuid";
import { EMPTY_BILLING_ENTITLEMENT, type Billing, type BillingEntitlement } from "@/adapters/billing/billing";
import type { Plan, Purchase } from "@/api/membership";
import type { Language } from "@/constants/languages";
import { DAY_MS } from "@/constants/units";
import type { Simulation } from "./simulation/simulation";

const SLOW_RESPONSE_MS = 5000;

type FixedPlan = Omit<Plan, "name" | "description"> & Record<"name" | "description", Record<Language, string>>;

const MEMBER_PLAN_DESCRIPTION = {
  en: "Every place, city guide and road story",
  zh: "畅听所有景点、城市导览和沿途故事",
};

/** The ids match the sample catalog's plans, since the dev server grants by plan id. */
const PLANS: FixedPlan[] = [
  {
    id: "area-unlock",
    kind: "area",
    name: { en: "This place only", zh: "单个景点" },
    description: { en: "One payment, yours to keep", zh: "一次购买，永久收听" },
    durationDays: null,
    price: 3.99,
    currency: "USD",
  },
  {
    id: "pass-7-day",
    kind: "member",
    name: { en: "7-day pass", zh: "7 天通行证" },
    description: MEMBER_PLAN_DESCRIPTION,
    durationDays: 7,
    price: 7.99,
    currency: "USD",
  },
  {
    id: "pass-1-year",
    kind: "member",
    name: { en: "1-year pass", zh: "全年通行证" },
    description: MEMBER_PLAN_DESCRIPTION,
    durationDays: 365,
    price: 29.99,
    currency: "USD",
  },
];

function addPlan(entitlement: BillingEntitlement, planId: string, areaId?: string): BillingEntitlement {
  const plan = PLANS.find(({ id }) => id === planId);
  if (!plan) throw new Error(`planId must be the id of a fixed plan, received ${planId}`);

  if (plan.durationDays !== null) {
    const startMs = Math.max(Date.now(), entitlement.expiresAt === null ? 0 : Date.parse(entitlement.expiresAt));
    return { ...entitlement, kind: "member", expiresAt: new Date(startMs + plan.durationDays * DAY_MS).toISOString() };
  }

  if (areaId === undefined) throw new Error(`areaId is required for the plan ${planId}`);
  const kind = entitlement.kind === "member" ? "member" : "area";
  return { ...entitlement, kind, areaIds: [...entitlement.areaIds, areaId] };
}

/** An in-memory store that charges nothing. Only the dev server accepts its receipts. */
export function createFakeBilling(simulation: Simulation): Billing {
  const purchases: Purchase[] = [];
  let entitlement = EMPTY_BILLING_ENTITLEMENT;

  async function simulateLatency(): Promise<void> {
    if (simulation.getState().billingOutcome !== "slow") return;
    await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  return {
    getPlans: (language) =>
      Promise.resolve({
        isPurchasable: true,
        plans: PLANS.map((plan) => ({ ...plan, name: plan.name[language], description: plan.description[language] })),
      }),
    async purchase(planId, areaId) {
      await simulateLatency();
      const { billingOutcome } = simulation.getState();
      if (billingOutcome === "cancel") return null;
      if (billingOutcome === "failure") throw new Error("The simulated payment failed");

      entitlement = addPlan(entitlement, planId, areaId);
      const purchase = { receipt: `fake:${planId}:${uuid.v4()}`, areaId: areaId ?? null };
      purchases.push(purchase);
      return purchase;
    },
    async restore() {
      await simulateLatency();
      return { purchases: [...purchases], entitlement };
    },
    getEntitlement: () => Promise.resolve(entitlement),
  };
}
