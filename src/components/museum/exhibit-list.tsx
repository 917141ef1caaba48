import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Area } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { groupByHall } from "@/domain/museum/halls";
import { useAutoPlay } from "@/hooks/visit/useAutoPlay";
import { GroupedSectionList } from "../layout/grouped-section-list";
import { ExhibitRow } from "./exhibit-row";
import { TourProgress } from "./tour-progress";

interface Props {
  area: Area;
}

export function ExhibitList({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const halls = groupByHall(area.spots);
  const unnamedHallTitle = t(halls.length > 1 ? "museum.otherExhibits" : "area.exhibits");

  useAutoPlay(area, null);

  return (
    <GroupedSectionList
      header={
        <View style={styles.header}>
          <TourProgress area={area} />
        </View>
      }
      sections={halls.map(({ name, exhibits }) => ({ title: name ?? unnamedHallTitle, data: exhibits }))}
      renderRow={(exhibit) => <ExhibitRow area={area} exhibit={exhibit} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
