import type { Area } from "@/api/types";
import { currentTrackAtom, queueAtom } from "@/atoms/playback-atoms";
import { languageAtom } from "@/atoms/settings-atom";
import type { QueueItem } from "@/domain/playback/playable-track";
import type { CatalogService } from "../catalog/catalog-service";
import type { ServiceContext } from "../service-context";
import type { TrackPlayer } from "./track-player";

function applyAreaLabels(item: QueueItem, area: Area): QueueItem {
  const track = area.tracks.find(({ id }) => id === item.track.id);
  return track ? { ...item, title: track.title, subtitle: area.name } : item;
}

/** Shows the titles and the area names of the current and the queued tracks in the current language. */
export async function translateTrackLabels(
  { store }: ServiceContext,
  { catalog, player }: { catalog: CatalogService; player: TrackPlayer },
): Promise<void> {
  const language = store.get(languageAtom);
  const items = [store.get(currentTrackAtom), ...store.get(queueAtom)];
  const areaIds = new Set(items.flatMap((item) => item?.areaId ?? []));

  for (const areaId of areaIds) {
    const area = await catalog.getArea(areaId, language);
    if (language !== store.get(languageAtom)) return;
    player.updateItem((item) => applyAreaLabels(item, area));
    store.set(queueAtom, (queue) => queue.map((item) => applyAreaLabels(item, area)));
  }
}
