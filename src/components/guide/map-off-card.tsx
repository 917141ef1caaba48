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
import { CoverImage } from "../layout/cover-image";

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
      <CoverImage url={area.coverUrl} textPadding={SPACING.lg} style={styles.cover}>
        <AppText variant="section" role="heading" color="onImage">
          {t(`location.issues.${issue}.title`)}
        </AppText>
      </CoverImage>
      <View style={styles.content}>
        <AppText color="onSurfaceVariant">{t("guide.mapOff")}</AppText>
        <Button
          icon="crosshairs-gps"
          label={t(`location.issues.${issue}.action`)}
          onPress={() => runAction(location.resolveLocationIssue())}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { paddingTop: 56 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
});
