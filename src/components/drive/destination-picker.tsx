import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { DriveDestination } from "@/domain/drive/drive-session";
import { AppText } from "../layout/app-text";
import { IconCircle } from "../layout/icon-circle";
import { ListRow } from "../layout/list-row";
import { RowGroup } from "../layout/row-group";
import { CatalogSearch } from "../search/catalog-search";
import type { SearchResult } from "../search/search-result";
import { DestinationMap } from "./destination-map";

interface Props {
  hasDestination: boolean;
  onChange: (destination: DriveDestination | null) => void;
}

export function DestinationPicker({ hasDestination, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isMapVisible, setIsMapVisible] = useState(false);

  function selectResult(result: SearchResult): void {
    const { name, center } = result.kind === "area" ? result.area : result.city;
    onChange({ ...center, name });
  }

  if (isMapVisible) return <DestinationMap onSelect={onChange} onCancel={() => setIsMapVisible(false)} />;
  return (
    <CatalogSearch
      onSelect={selectResult}
      idleContent={
        <>
          <RowGroup>
            <ListRow
              title={t("map.chooseOnMap")}
              leading={<IconCircle icon="map-marker-outline" />}
              hasChevron
              onPress={() => setIsMapVisible(true)}
            />
            {hasDestination && (
              <ListRow
                title={t("drive.destination.clear")}
                leading={<IconCircle icon="close" />}
                onPress={() => onChange(null)}
              />
            )}
          </RowGroup>
          <AppText variant="caption">{t("drive.destination.searchHint")}</AppText>
        </>
      }
    />
  );
}
