import type { ReactNode } from "react";
import { AreaActions } from "@/components/area/area-actions";
import { AreaDetail } from "@/components/area/area-detail";
import { Screen } from "@/components/layout/screen";
import { CoverFallback } from "@/components/status/cover-fallback";
import type { ScreenProps } from "@/constants/routes";
import { useArea } from "@/hooks/area/useArea";

export function AreaDetailScreen({ route }: ScreenProps<"AreaDetail">): ReactNode {
  const areaQuery = useArea(route.params.areaId);
  const area = areaQuery.data;
  if (!area) return <CoverFallback query={areaQuery} />;

  return (
    <Screen isFullBleed footer={<AreaActions area={area} />}>
      <AreaDetail area={area} />
    </Screen>
  );
}
