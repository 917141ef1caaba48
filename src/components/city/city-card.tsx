import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { CitySummary } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Card } from "../layout/card";
import { MediaImage } from "../layout/media-image";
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
      <Card style={styles.card}>
        <MediaImage url={city.thumbnailUrl} style={styles.image} />
        <View style={styles.text}>
          <AppText variant="row" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {city.name}
          </AppText>
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {formatCityCaption(t, city)}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { height: CITY_CARD_HEIGHT },
  image: { flex: 1 },
  text: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
