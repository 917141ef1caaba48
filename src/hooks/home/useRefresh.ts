import { useMutation } from "@tanstack/react-query";
import { useServices } from "../app/useServices";

/** Refetches every query on screen. `isRefreshing` ignores refetches that the user did not ask for. */
export function useRefresh(): { isRefreshing: boolean; refreshQueries: () => void } {
  const { queryClient } = useServices();
  const { isPending, mutate } = useMutation({ mutationFn: () => queryClient.refetchQueries({ type: "active" }) });
  return { isRefreshing: isPending, refreshQueries: () => mutate() };
}
