import { fetchTrackPlayback } from "@/api/tracks";
import type { Area } from "@/api/types";
import { currentStoryAtom } from "@/atoms/drive-atoms";
import { currentTrackAtom, queueAtom } from "@/atoms/playback-atoms";
import { languageAtom } from "@/atoms/settings-atom";
import type { QueueItem } from "@/domain/playback/playable-track";
import type { CatalogService } from "../catalog/catalog-service";
import type { ServiceContext } from "../service-context";
import { toStoryTrack } from "./playable-tracks";
import type { TrackPlayer } from "./track-player";

function applyAreaLabels(item: QueueItem, area: Area): QueueItem {
  const track = area.tracks.find(({ id }) => id === item.track.id);
  return track ? { ...item, title: track.title, subtitle: area.name } : item;
}

/** Asks the API, because a stored story has its title in the language of its download. */
async function translateStoryLabels({ api, store }: ServiceContext, player: TrackPlayer): Promise<void> {
  const story = store.get(currentStoryAtom);
  if (!story) return;
  const language = store.get(languageAtom);
  const { track } = await fetchTrackPlayback(api, story.track.id, language);
  if (language !== store.get(languageAtom)) return;

  const { subtitle } = toStoryTrack(story);
  player.updateItem((item) => (item.track.id === track.id ? { ...item, title: track.title, subtitle } : item));
}

/** Shows the titles and the area names of the current and the queued tracks in the current language. */
export async function translateTrackLabels(
  context: ServiceContext,
  { catalog, player }: { catalog: CatalogService; player: TrackPlayer },
): Promise<void> {
  const { store } = context;
  const language = store.get(languageAtom);
  const items = [store.get(currentTrackAtom), ...store.get(queueAtom)];
  const areaIds = new Set(items.flatMap((item) => item?.areaId ?? []));

  for (const areaId of areaIds) {
    const area = await catalog.getArea(areaId, language);
    if (language !== store.get(languageAtom)) return;
    player.updateItem((item) => applyAreaLabels(item, area));
    store.set(queueAtom, (queue) => queue.map((item) => applyAreaLabels(item, area)));
  }
  await translateStoryLabels(context, player);
}
