import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StoryCategory } from "@/constants/story-categories";
import { useStoryLibrary } from "@/hooks/drive/useStoryLibrary";
import { useCurrentPosition } from "@/hooks/location/useCurrentPosition";
import { PagedList } from "../layout/paged-list";
import { RowListSkeleton } from "../skeletons/row-list-skeleton";
import { EmptyState } from "../status/empty-state";
import { CategoryChips } from "./category-chips";
import { StoryCard } from "./story-card";

interface Props {
  /** Scrolls with the list. */
  header?: ReactNode;
  initialCategory?: StoryCategory;
}

export function StoryLibrary({ header, initialCategory }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: userPosition = null, isPending: isPositionPending } = useCurrentPosition();
  const [category, setCategory] = useState(initialCategory);
  const [hasAllRegions, setHasAllRegions] = useState(false);
  const position = hasAllRegions ? null : userPosition;
  const query = useStoryLibrary({ position, category }, !isPositionPending);

  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          <CategoryChips selectedCategory={category} onChange={setCategory} />
        </>
      }
      renderItem={(story) => <StoryCard story={story} userPosition={userPosition} />}
      skeleton={<RowListSkeleton />}
      emptyState={
        <EmptyState
          icon="road-variant"
          title={t("drive.emptyLibraryTitle")}
          message={t(position ? "drive.emptyLibraryMessage" : "drive.emptyCatalogMessage")}
          action={position ? { label: t("drive.browseEverywhere"), onPress: () => setHasAllRegions(true) } : undefined}
        />
      }
    />
  );
}
