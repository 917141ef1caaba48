import { useEffect, type ReactNode } from "react";
import { AreaMembershipOffer } from "@/components/membership/area-membership-offer";
import { MembershipOffer } from "@/components/membership/membership-offer";
import type { ScreenProps } from "@/constants/routes";
import { useServices } from "@/hooks/app/useServices";
import { useUnlockRequest } from "@/hooks/membership/useUnlockRequest";

export function MembershipScreen({ route }: ScreenProps<"Membership">): ReactNode {
  const areaId = route.params?.areaId ?? null;
  const { entitlement, reportError } = useServices();
  useUnlockRequest(areaId);

  // A plan bought on another phone or granted by an operator must not be sold again.
  useEffect(() => {
    entitlement.refreshEntitlement().catch(reportError);
  }, [entitlement, reportError]);

  return areaId === null ? <MembershipOffer area={null} /> : <AreaMembershipOffer areaId={areaId} />;
}
