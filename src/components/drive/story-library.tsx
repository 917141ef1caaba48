import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StoryCategory } from "@/constants/story-categories";
import { useSortPosition } from "@/hooks/area/useSortPosition";
import { useStoryLibrary } from "@/hooks/drive/useStoryLibrary";
import { PagedList } from "../layout/paged-list";
import { SectionHeader } from "../layout/section-header";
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
  const { position: userPosition, isLocating } = useSortPosition();
  const [category, setCategory] = useState(initialCategory);
  const [hasAllRegions, setHasAllRegions] = useState(false);
  const position = hasAllRegions ? null : userPosition;
  const query = useStoryLibrary({ position, category }, !isLocating);
  const regionAction = {
    label: t(hasAllRegions ? "drive.browseNearby" : "drive.allRegions"),
    onPress: () => setHasAllRegions(!hasAllRegions),
  };

  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          <SectionHeader title={t("drive.library")} action={userPosition ? regionAction : undefined} />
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
