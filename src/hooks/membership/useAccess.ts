import { useAtomValue } from "jotai";
import { entitlementAtom } from "@/atoms/entitlement-atom";
import { getAccess, type Access, type Content } from "@/domain/access/access";
import { useServices } from "../app/useServices";

/** For a list. The returned function changes whenever the entitlement does. */
export function useGetAccess(): (content: Content) => Access {
  const { adapters } = useServices();
  const entitlement = useAtomValue(entitlementAtom);
  return (content) => getAccess(content, entitlement, adapters.clock.getNowMs());
}

export function useAccess(content: Content): Access {
  return useGetAccess()(content);
}

/** The access to an area's paid content or, for null, to paid content that belongs to no area. */
export function usePaidAccess(areaId: string | null): Access {
  return useAccess({ isFree: false, areaId });
}
