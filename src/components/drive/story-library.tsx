import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StoryCategory } from "@/constants/story-categories";
import { useSortPosition } from "@/hooks/area/useSortPosition";
import { useStoryLibrary } from "@/hooks/drive/useStoryLibrary";
import { Card } from "../layout/card";
import { PagedList } from "../layout/paged-list";
import { SectionHeader } from "../layout/section-header";
import { RowListSkeleton } from "../skeletons/row-list-skeleton";
import { EmptyState } from "../status/empty-state";
import { CategoryChips } from "./category-chips";
import { StoryRow } from "./story-row";

interface Props {
  /** Scrolls with the list. */
  header?: ReactNode;
  /** Defaults to the name of the listed region. */
  title?: string;
  initialCategory?: StoryCategory;
}

export function StoryLibrary({ header, title, initialCategory }: Props): ReactNode {
  const { t } = useTranslation();
  const { position: userPosition, isLocating } = useSortPosition();
  const [category, setCategory] = useState(initialCategory);
  const [hasAllRegions, setHasAllRegions] = useState(false);
  const position = hasAllRegions ? null : userPosition;
  const query = useStoryLibrary({ position, category }, !isLocating);
  const regionTitle = t(position ? "drive.nearbyTitle" : "drive.allRegions");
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
          <SectionHeader title={title ?? regionTitle} action={userPosition ? regionAction : undefined} />
          <CategoryChips selectedCategory={category} onChange={setCategory} />
        </>
      }
      renderItem={(story) => (
        <Card>
          <StoryRow story={story} userPosition={userPosition} />
        </Card>
      )}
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
