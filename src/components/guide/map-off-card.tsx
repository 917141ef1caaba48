import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Area } from "@/api/types";
import { locationIssueAtom } from "@/atoms/location-atoms";
import { SPACING } from "@/constants/layout";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { Button } from "../form/button";
import { AppText } from "../layout/app-text";
import { Card } from "../layout/card";
import { MediaImage } from "../layout/media-image";

interface Props {
  area: Area;
}

export function MapOffCard({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const runAction = useRunAction();
  const issue = useAtomValue(locationIssueAtom);
  if (!issue) return null;

  return (
    <Card>
      <MediaImage url={area.coverUrl} style={styles.cover} />
      <View style={styles.content}>
        <AppText variant="section" role="heading">
          {t(`location.issues.${issue}.title`)}
        </AppText>

        <AppText color="onSurfaceVariant">{t("guide.mapOff")}</AppText>
        <Button
          icon="crosshairs-gps"
          label={t(`location.issues.${issue}.action`)}
          onPress={() => runAction(location.resolveLocationIssue())}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 152 },
  button: { marginTop: SPACING.sm },
  content: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.md },
});
