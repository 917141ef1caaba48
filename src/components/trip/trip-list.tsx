import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { groupTripsByPhase } from "@/domain/trip/calendar";
import type { Trip } from "@/domain/trip/trip";
import { useServices } from "@/hooks/app/useServices";
import { useToday } from "@/hooks/trip/useToday";
import { SectionHeader } from "../layout/section-header";
import { ConflictNotices } from "./conflict-notices";
import { SignInPrompt } from "./sign-in-prompt";
import { SyncFailureBanner } from "./sync-failure-banner";
import { TripCard } from "./trip-card";

interface Props {
  trips: Trip[];
}

export function TripList({ trips }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const today = useToday();
  const syncMutation = useMutation({ mutationFn: services.trips.syncTrips });
  const { upcoming, past } = groupTripsByPhase(trips, today);
  const sections = [
    { key: "upcoming", title: t("trips.sections.upcoming"), data: upcoming },
    { key: "past", title: t("trips.sections.past"), data: past },
  ];

  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={(trip) => trip.id}
      ListHeaderComponent={
        <View style={styles.notices}>
          <SyncFailureBanner />
          <ConflictNotices />
          <SignInPrompt />
        </View>
      }
      renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
      renderItem={({ item }) => <TripCard trip={item} today={today} />}
      refreshing={syncMutation.isPending}
      onRefresh={() => syncMutation.mutate()}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md },
  notices: { gap: SPACING.sm },
});
