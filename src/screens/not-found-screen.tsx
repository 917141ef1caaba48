import type { ReactNode } from "react";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { NotFoundState } from "@/components/status/not-found-state";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader />}>
      <NotFoundState />
    </Screen>
  );
}
