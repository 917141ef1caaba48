import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Area } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { useLocationIssue } from "@/hooks/location/useLocationIssue";
import { Button } from "../form/button";
import { AppText } from "../layout/app-text";
import { Card } from "../layout/card";
import { MediaImage } from "../layout/media-image";

interface Props {
  area: Area;
}

export function MapOffCard({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const issue = useLocationIssue();
  if (!issue) return null;

  return (
    <Card>
      <MediaImage url={area.coverUrl} style={styles.cover} />
      <View style={styles.content}>
        <AppText variant="section" role="heading">
          {issue.title}
        </AppText>

        <AppText color="onSurfaceVariant">{t("guide.mapOff")}</AppText>
        <Button icon="crosshairs-gps" {...issue.action} style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 152 },
  button: { marginTop: SPACING.sm },
  content: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.md },
});
