import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { createWalk } from "../../simulation/journey/journey";
import { Button } from "./controls/button";
import { Card } from "./controls/card";
import type { Option } from "./controls/option";
import { SelectField } from "./controls/select-field";
import type { Device } from "./device";
import { findAreas } from "./panel-api";
import type { AreaSelection } from "./useSelectedArea";

interface Props {
  device: Device;
  selection: AreaSelection;
}

function toOption({ id, name }: { id: string; name: string }): Option<string> {
  return { value: id, label: name };
}

export function WalkCard({ device, selection }: Props): ReactNode {
  const { areaId, area, selectArea } = selection;
  const [searchText, setSearchText] = useState("");
  const [routeId, setRouteId] = useState<string>();
  const { data: areas = [], error: searchError } = useQuery({
    queryKey: ["areas", searchText],
    queryFn: () => findAreas(searchText),
    placeholderData: keepPreviousData,
  });
  const routes = area?.routes ?? [];
  const route = routes.find(({ id }) => id === routeId) ?? routes[0];
  const error = selection.error ?? searchError;

  function startWalk(): void {
    if (area) void device.startJourney(createWalk(area, route));
  }

  return (
    <Card icon="walk" title="Walk an area">
      <div className="panel-row">
        <SelectField
          label={searchText === "" ? "Area" : `Area · ${areas.length} found`}
          options={areas.map(toOption)}
          value={areaId}
          placeholder={area?.name}
          onChange={selectArea}
        />
        <label className="panel-field">
          <span>Search</span>
          <input
            type="search"
            placeholder="Any published area"
            onChange={(event) => setSearchText(event.target.value.trim())}
          />
        </label>
      </div>
      <div className="panel-row">
        <SelectField
          label="Route"
          options={routes.map(toOption)}
          value={route?.id}
          placeholder={area && "Every spot, in straight lines"}
          onChange={setRouteId}
        />
        <Button label="Walk" isPrimary isDisabled={!area} onClick={startWalk} />
      </div>
      {error && (
        <p role="alert" className="panel-error">
          Couldn’t load the area: {error.message}
        </p>
      )}
    </Card>
  );
}
