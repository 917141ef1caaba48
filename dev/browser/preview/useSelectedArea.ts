import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { fetchArea } from "@/api/areas";
import type { Area } from "@/api/types";
import { SAMPLE_AREA_ID } from "../../simulation/journey/journey";
import { panelApi } from "./panel-api";

export interface AreaSelection {
  areaId: string;
  /** Undefined until it has loaded. */
  area: Area | undefined;
  error: Error | null;
  selectArea: (areaId: string) => void;
}

export function useSelectedArea(): AreaSelection {
  const [areaId, selectArea] = useState(SAMPLE_AREA_ID);
  const { data: area, error } = useQuery({
    queryKey: ["area", areaId],
    queryFn: () => fetchArea(panelApi, areaId, "en"),
  });
  return { areaId, area, error, selectArea };
}
