import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { queueAtom } from "@/atoms/playback-atoms";
import { useFontScale } from "@/hooks/app/useFontScale";
import { joinCaption } from "@/utils/format";
import { IconButton } from "../form/icon-button";
import { Card } from "../layout/card";
import { TabList } from "../layout/tab-list";
import { PanelTab } from "./panel-tab";
import { QueueList } from "./queue-list";
import { TrackTranscript } from "./track-transcript";

const MIN_BODY_HEIGHT = 150;

interface Props {
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

/** The transcript and the queue. They scroll inside the panel, so following the audio never moves the controls. */
export function PlayerPanel({ isExpanded, onExpandedChange }: Props): ReactNode {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const queueLength = useAtomValue(queueAtom).length;
  const [tab, setTab] = useState<"transcript" | "queue">("transcript");

  return (
    <Card style={styles.panel}>
      <View style={styles.header}>
        <TabList style={styles.tabs}>
          <PanelTab
            label={t("player.transcript")}
            isSelected={tab === "transcript"}
            onPress={() => setTab("transcript")}
          />
          <PanelTab
            label={joinCaption(t("player.upNext"), queueLength > 0 && String(queueLength))}
            isSelected={tab === "queue"}
            onPress={() => setTab("queue")}
          />
        </TabList>
        <IconButton
          icon={isExpanded ? "arrow-collapse" : "arrow-expand"}
          size={18}
          color="onSurfaceVariant"
          label={t(isExpanded ? "player.collapsePanel" : "player.expandPanel")}
          onPress={() => onExpandedChange(!isExpanded)}
        />
      </View>
      <Divider bold />
      <View style={[styles.body, { minHeight: MIN_BODY_HEIGHT * fontScale }]}>
        <View style={StyleSheet.absoluteFill}>{tab === "transcript" ? <TrackTranscript /> : <QueueList />}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  header: { flexDirection: "row" },
  tabs: { flex: 1, flexDirection: "row" },
  body: { flexGrow: 1 },
});
