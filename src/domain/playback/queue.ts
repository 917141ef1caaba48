import type { QueueItem } from "./playable-track";

const MAX_QUEUED_SPOT_COUNT = 3;

interface QueueUpdate {
  queue: QueueItem[];
  droppedItems: QueueItem[];
}

/** Appends `item`, and drops the oldest triggered spot beyond the cap. Playlist items are not limited. */
export function appendToQueue(queue: QueueItem[], item: QueueItem): QueueUpdate {
  if (queue.some(({ track }) => track.id === item.track.id)) return { queue, droppedItems: [] };

  const items = [...queue, item];
  const droppedItems = items.filter(({ trigger }) => trigger === "proximity").slice(0, -MAX_QUEUED_SPOT_COUNT);
  return { queue: items.filter((queuedItem) => !droppedItems.includes(queuedItem)), droppedItems };
}
