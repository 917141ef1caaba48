import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DayEntry } from "@/hooks/trip/useDayPlan";
import { LegSummary } from "../trip/leg-summary";
import { SceneryList } from "./scenery-list";
import { TimelineRow } from "./timeline-row";

interface Props {
  entry: DayEntry;
  /** During a drag, the leg no longer leads to the stop below it. It keeps its height, so that the layout is stable. */
  isHidden: boolean;
}

/** The drive from the stop of `entry` to the next one. */
export function TimelineLeg({ entry: { legQuery, scenery }, isHidden }: Props): ReactNode {
  if (!legQuery) return null;
  return (
    <View testID="leg" style={isHidden && styles.hidden}>
      <TimelineRow hasLine>
        <LegSummary query={legQuery} />
        <SceneryList areas={scenery} />
      </TimelineRow>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
