import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { DriveDestination } from "@/domain/drive/drive-session";
import { useCurrentPosition } from "@/hooks/location/useCurrentPosition";
import { IconCircle } from "../layout/icon-circle";
import { ListRow } from "../layout/list-row";
import { RowGroup } from "../layout/row-group";
import { CatalogSearch } from "../search/catalog-search";
import { NearbySuggestions } from "../search/nearby-suggestions";
import type { SearchResult } from "../search/search-result";
import { SearchSuggestions } from "../search/search-suggestions";
import { DestinationMap } from "./destination-map";

interface Props {
  hasDestination: boolean;
  onChange: (destination: DriveDestination | null) => void;
}

export function DestinationPicker({ hasDestination, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: position } = useCurrentPosition();
  const [pinName, setPinName] = useState<string | null>(null);

  function selectResult(result: SearchResult): void {
    const { name, center } = result.kind === "area" ? result.area : result.city;
    onChange({ ...center, name, areaIds: result.kind === "area" ? [result.area.id] : [] });
  }

  if (pinName !== null) return <DestinationMap name={pinName} onSelect={onChange} onCancel={() => setPinName(null)} />;
  return (
    <CatalogSearch
      onSelect={selectResult}
      onPinRequest={setPinName}
      idleContent={
        <>
          <RowGroup>
            <ListRow
              title={t("map.chooseOnMap")}
              leading={<IconCircle icon="map-marker-outline" size={52} />}
              hasChevron
              onPress={() => setPinName(t("map.pinName"))}
            />
            {hasDestination && (
              <ListRow
                title={t("drive.destination.clear")}
                leading={<IconCircle icon="close" size={52} />}
                onPress={() => onChange(null)}
              />
            )}
          </RowGroup>
          {position ? (
            <NearbySuggestions title={t("home.nearMe")} position={position} onSelect={selectResult} />
          ) : (
            <SearchSuggestions onSelect={selectResult} />
          )}
        </>
      }
    />
  );
}
