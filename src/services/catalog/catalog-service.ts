import { fetchArea } from "@/api/areas";
import { fetchTrackPlayback } from "@/api/tracks";
import type { Area, TrackPlayback } from "@/api/types";
import type { Language } from "@/constants/languages";
import type { ServiceContext } from "../service-context";

export interface CatalogService {
  getArea: (areaId: string, language: Language) => Promise<Area>;
  getTrackPlayback: (trackId: string, language: Language) => Promise<TrackPlayback>;
}

export function createCatalogService({ api }: ServiceContext): CatalogService {
  return {
    getArea: (areaId, language) => fetchArea(api, areaId, language),
    getTrackPlayback: (trackId, language) => fetchTrackPlayback(api, trackId, language),
  };
}
