import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { getDistanceM } from "@/domain/geo/distance";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useColors } from "@/hooks/app/useColors";
import { useFontScale } from "@/hooks/app/useFontScale";
import type { HomeAreas } from "@/services/home/home-areas";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Icon } from "../layout/icon";

const MAX_AREA_DISTANCE_M = 10_000;
/** With larger text, the header has no room for the city's name. */
const MAX_FONT_SCALE_FOR_NAME = 1.2;

interface Props {
  homeAreas: HomeAreas;
}

/** Opens the city of the nearest area, if that area is close enough for the user to be in its city. */
export function CurrentCityButton({ homeAreas: { position, areas } }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  const fontScale = useFontScale();
  const [nearestArea] = areas;
  if (!position || !nearestArea || getDistanceM(position, nearestArea.center) > MAX_AREA_DISTANCE_M) return null;

  const { cityId, cityName } = nearestArea;
  return (
    <Touchable
      role="button"
      aria-label={t("home.openCity", { cityName })}
      onPress={() => navigation.navigate("City", { cityId })}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor: colors.secondaryContainer }]}>
        <Icon name="map-marker" size={18} color="tertiary" />
        {fontScale <= MAX_FONT_SCALE_FOR_NAME && (
          <AppText variant="captionStrong" numberOfLines={1} style={styles.label}>
            {cityName}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    flexShrink: 1,
    maxWidth: "42%",
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    minHeight: 36,
    paddingHorizontal: SPACING.sm,
    borderRadius: BORDER_RADIUS,
  },
  label: { flexShrink: 1, paddingHorizontal: SPACING.xs },
});
