import { useAtomValue } from "jotai";
import { entitlementAtom } from "@/atoms/entitlement-atom";
import { isMember } from "@/domain/access/access";
import { useServices } from "../app/useServices";

interface Membership {
  isMember: boolean;
  /** The end of the current or the last membership. */
  expiryDate: Date | null;
  areaIds: string[];
}

export function useMembership(): Membership {
  const { clock } = useServices().adapters;
  const entitlement = useAtomValue(entitlementAtom);
  return {
    isMember: isMember(entitlement, clock.getNowMs()),
    expiryDate: entitlement?.expiresAt ? new Date(entitlement.expiresAt) : null,
    areaIds: entitlement?.areaIds ?? [],
  };
}
