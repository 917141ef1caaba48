import { buildArea, buildPlan, publishRecords } from "./record-builders.ts";

/** Publishes the plans `pass-7-day` and `area-unlock`, and the areas `park` and `museum`. */
export function publishPlanCatalog(storage) {
  return publishRecords(storage, {
    areas: [buildArea({ id: "park" }), buildArea({ id: "museum" })],
    plans: [
      buildPlan({ id: "pass-7-day", name: { en: "7-day pass", zh: "7 天通行证" } }),
      buildPlan({
        id: "area-unlock",
        kind: "area",
        name: { en: "One area", zh: "单个景区" },
        durationDays: null,
        price: 3.99,
      }),
    ],
  });
}
