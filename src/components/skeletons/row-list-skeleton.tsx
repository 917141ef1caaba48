import type { ReactNode } from "react";
import { Skeleton } from "./skeleton";
import { SkeletonBlock } from "./skeleton-block";
import { SkeletonRows } from "./skeleton-rows";

interface Props {
  rowCount?: number;
  /** Adds a block of this height above the rows. */
  headerHeight?: number;
}

export function RowListSkeleton({ rowCount = 5, headerHeight }: Props): ReactNode {
  return (
    <Skeleton>
      {headerHeight !== undefined && <SkeletonBlock height={headerHeight} />}
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  );
}
