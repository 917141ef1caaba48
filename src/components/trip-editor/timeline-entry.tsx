import type { ReactNode } from "react";
import { View } from "react-native";
import type { DayEntry } from "@/hooks/trip/useDayPlan";
import { PlannedTimeButton } from "./planned-time-button";
import { StopCard } from "./stop-card";
import { TimelineLeg } from "./timeline-leg";
import { TimelineRow } from "./timeline-row";

interface Props {
  tripId: string;
  entry: DayEntry;
  isLegHidden: boolean;
  onEdit: () => void;
}

/** A stop, and the drive to the next one. */
export function TimelineEntry({ tripId, entry, isLegHidden, onEdit }: Props): ReactNode {
  return (
    <View>
      <TimelineRow
        marker={<PlannedTimeButton stop={entry.stop} onPress={onEdit} />}
        hasLine={entry.legQuery !== undefined && !isLegHidden}
      >
        <StopCard tripId={tripId} entry={entry} onEdit={onEdit} />
      </TimelineRow>
      <TimelineLeg entry={entry} isHidden={isLegHidden} />
    </View>
  );
}
