import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { CitySummary } from "@/api/types";
import { BORDER_RADIUS } from "@/constants/layout";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { CoverImage } from "../layout/cover-image";
import { formatCityCaption } from "./city-caption";

export const CITY_CARD_HEIGHT = 184;

interface Props {
  city: CitySummary;
  width: number;
}

export function CityCard({ city, width }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable role="button" onPress={() => navigation.navigate("City", { cityId: city.id })} style={{ width }}>
      <CoverImage url={city.thumbnailUrl} style={styles.cover}>
        <AppText variant="section" color="onImage" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {city.name}
        </AppText>
        <AppText variant="caption" color="onImage" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {formatCityCaption(t, city)}
        </AppText>
      </CoverImage>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: { height: CITY_CARD_HEIGHT, borderRadius: BORDER_RADIUS },
});
