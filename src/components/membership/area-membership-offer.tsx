import type { ReactNode } from "react";
import { useArea } from "@/hooks/area/useArea";
import { ErrorState } from "../status/error-state";
import { MembershipHero } from "./membership-hero";
import { MembershipLayout } from "./membership-layout";
import { MembershipOffer } from "./membership-offer";
import { PlansSkeleton } from "./plans-skeleton";

interface Props {
  areaId: string;
}

/** Offers nothing until the area has loaded, so that nobody pays for an id that does not exist. */
export function AreaMembershipOffer({ areaId }: Props): ReactNode {
  const { data: area, error, refetch } = useArea(areaId);
  if (area) return <MembershipOffer area={area} />;

  return (
    <MembershipLayout>
      <MembershipHero area={null} />
      {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <PlansSkeleton />}
    </MembershipLayout>
  );
}
