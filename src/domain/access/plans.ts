/** The area unlock comes first, and is offered only when there is an area to unlock. */
export function getOfferedPlans<Plan extends { kind: "area" | "member" }>(
  plans: Plan[],
  hasLockedArea: boolean,
): Plan[] {
  const areaPlans = hasLockedArea ? plans.filter((plan) => plan.kind === "area") : [];
  return [...areaPlans, ...plans.filter((plan) => plan.kind === "member")];
}
