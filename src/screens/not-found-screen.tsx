import type { ReactNode } from "react";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { ScrollContent } from "@/components/layout/scroll-content";
import { NotFoundState } from "@/components/status/not-found-state";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollContent>
        <NotFoundState />
      </ScrollContent>
    </Screen>
  );
}
