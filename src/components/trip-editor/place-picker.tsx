import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { listAreaIds, type StopPlace, type Trip } from "@/domain/trip/trip";
import { toAreaPlace, toCityPlace } from "@/services/trip/stop-places";
import { Card } from "../layout/card";
import { IconCircle } from "../layout/icon-circle";
import { ListRow } from "../layout/list-row";
import { CatalogSearch } from "../search/catalog-search";
import { NearbySuggestions } from "../search/nearby-suggestions";
import type { SearchResult } from "../search/search-result";
import { SearchSuggestions } from "../search/search-suggestions";
import { CustomPlacePicker } from "./custom-place-picker";

interface Props {
  trip: Trip;
  dayIndex: number;
  onSelect: (place: StopPlace) => void;
}

export function PlacePicker({ trip, dayIndex, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const [pinName, setPinName] = useState<string | null>(null);
  const previousStop = trip.stops.filter((stop) => stop.dayIndex <= dayIndex).at(-1);

  function selectResult(result: SearchResult): void {
    onSelect(result.kind === "area" ? toAreaPlace(result.area) : toCityPlace(result.city));
  }

  if (pinName !== null) {
    return (
      <CustomPlacePicker
        name={pinName}
        trip={trip}
        dayIndex={dayIndex}
        onSelect={onSelect}
        onCancel={() => setPinName(null)}
      />
    );
  }
  return (
    <CatalogSearch
      onSelect={selectResult}
      onPinRequest={setPinName}
      idleContent={
        <>
          <Card>
            <ListRow
              title={t("map.chooseOnMap")}
              caption={t("tripEditor.chooseOnMapCaption")}
              leading={<IconCircle icon="map-marker-plus-outline" size={52} />}
              hasChevron
              onPress={() => setPinName(t("map.pinName"))}
            />
          </Card>
          {previousStop ? (
            <NearbySuggestions
              title={t("nearby.title", { name: previousStop.name })}
              position={previousStop}
              excludedAreaIds={listAreaIds(trip.stops)}
              onSelect={selectResult}
            />
          ) : (
            <SearchSuggestions onSelect={selectResult} />
          )}
        </>
      }
    />
  );
}
