import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Screen } from "../layout/screen";
import { ScreenHeader } from "../layout/screen-header";
import { ScrollContent } from "../layout/scroll-content";
import { ErrorState } from "./error-state";

interface Props {
  query: UseQueryResult;
  skeleton?: ReactNode;
}

/** Replaces a whole screen until `query` has data. */
export function ScreenFallback({ query, skeleton }: Props): ReactNode {
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollContent>
        {query.error ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : skeleton}
      </ScrollContent>
    </Screen>
  );
}
