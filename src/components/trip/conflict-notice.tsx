import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import type { TripConflict } from "@/domain/trip/trip-versions";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { useSnackbar } from "@/hooks/app/useSnackbar";
import { Button } from "../form/button";
import { ButtonRow } from "../form/button-row";
import { AppText } from "../layout/app-text";
import { Callout } from "../layout/callout";
import { Icon } from "../layout/icon";

interface Props {
  conflict: TripConflict;
}

export function ConflictNotice({ conflict }: Props): ReactNode {
  const { t } = useTranslation();
  const { trips } = useServices();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const { id, kind, tripName, losingTrip } = conflict;
  const message = t(`trips.conflicts.messages.${kind}`, { name: tripName });
  const keepMutation = useMutation({
    mutationFn: () => trips.keepLosingTrip(conflict),
    onSuccess: () => showSnackbar({ text: t("trips.conflicts.kept") }),
    onError: () => showSnackbar({ text: t("trips.errors.save") }),
  });
  useAnnouncement(message);

  return (
    <Callout>
      <View style={styles.row}>
        <Icon name="sync-alert" size={20} color="onTertiaryContainer" />
        <View style={styles.text}>
          <AppText variant="row">{t("trips.conflicts.title")}</AppText>
          <AppText variant="caption" color="onSecondaryContainer">
            {message}
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <Button
          variant="outlined"
          label={t(losingTrip ? "trips.conflicts.discard" : "trips.conflicts.acknowledge")}
          onPress={() => runAction(trips.dismissConflict(id))}
        />
        {losingTrip && (
          <Button
            label={t(kind === "remote-edit-replaced" ? "trips.conflicts.keepRemote" : "trips.conflicts.keepLocal")}
            isDisabled={keepMutation.isPending}
            onPress={() => keepMutation.mutate()}
          />
        )}
      </ButtonRow>
    </Callout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  text: { flex: 1, gap: 2 },
});
