import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { QUERY_KEYS } from "@/constants/query-keys";
import type { StoryCategory } from "@/constants/story-categories";
import type { DriveStory } from "@/domain/drive/drive-story";
import type { Position } from "@/domain/geo/position";
import { usePagedQuery } from "../app/usePagedQuery";
import { useServices } from "../app/useServices";
import { useSettings } from "../settings/useSettings";

interface StoryFilter {
  /** Null lists the stories of every region. */
  position: Position | null;
  category?: StoryCategory;
}

export function useStoryLibrary(filter: StoryFilter, isEnabled: boolean): UseInfiniteQueryResult<DriveStory[]> {
  const { driveStories } = useServices();
  const { language } = useSettings();
  return usePagedQuery({
    queryKey: QUERY_KEYS.storyLibrary(filter, language),
    fetchPage: (cursor) => driveStories.listStories({ ...filter, cursor }),
    getItems: (page) => page.stories,
    isEnabled,
  });
}
