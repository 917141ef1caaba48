import type { ReactNode } from "react";
import { Skeleton } from "../skeletons/skeleton";
import { SkeletonBlock } from "../skeletons/skeleton-block";

const PLAN_HEIGHT = 66;

export function PlansSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={PLAN_HEIGHT} />
      <SkeletonBlock height={PLAN_HEIGHT} />
      <SkeletonBlock height={PLAN_HEIGHT} />
    </Skeleton>
  );
}
