import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/form/icon-button";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { ExhibitList } from "@/components/museum/exhibit-list";
import { KeypadButton } from "@/components/museum/keypad-button";
import { RowListSkeleton } from "@/components/skeletons/row-list-skeleton";
import { ScreenFallback } from "@/components/status/screen-fallback";
import { SPACING } from "@/constants/layout";
import type { ScreenProps } from "@/constants/routes";
import { useArea } from "@/hooks/area/useArea";

export function ExhibitListScreen({ navigation, route: { params } }: ScreenProps<"ExhibitList">): ReactNode {
  const { t } = useTranslation();
  const areaQuery = useArea(params.areaId);
  const area = areaQuery.data;
  if (!area) return <ScreenFallback query={areaQuery} skeleton={<RowListSkeleton headerHeight={90} hasTitle />} />;

  const activeRoute = area.routes.find(({ id }) => id === params.routeId);
  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="map-outline"
        label={t("area.openMap")}
        onPress={() => navigation.navigate("GuideMap", params)}
      />
      <KeypadButton area={area} />
    </View>
  );

  return (
    <Screen header={<ScreenHeader title={area.name} actions={actions} />}>
      <ExhibitList area={area} route={activeRoute} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", paddingRight: SPACING.sm },
});
