import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { PlanList } from "@/api/membership";
import { QUERY_KEYS } from "@/constants/query-keys";
import { useServices } from "../app/useServices";
import { useSettings } from "../settings/useSettings";

export function usePlans(): UseQueryResult<PlanList> {
  const { purchases } = useServices();
  const { language } = useSettings();
  return useQuery({ queryKey: QUERY_KEYS.plans(language), queryFn: () => purchases.getPlans(language) });
}
