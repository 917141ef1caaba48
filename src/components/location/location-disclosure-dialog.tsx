import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { isDisclosureVisibleAtom, locationPermissionsAtom } from "@/atoms/location-atoms";
import { SPACING } from "@/constants/layout";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { Button } from "../form/button";
import { ButtonRow } from "../form/button-row";
import { AppText } from "../layout/app-text";
import { Card } from "../layout/card";
import type { IconName } from "../layout/icon";
import { IconCircle } from "../layout/icon-circle";
import { ModalSheet } from "../layout/modal-sheet";

/** Explains background location before the system asks for it, as Google Play requires. */
export function LocationDisclosureDialog(): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const runAction = useRunAction();
  const isVisible = useAtomValue(isDisclosureVisibleAtom);
  const { background } = useAtomValue(locationPermissionsAtom);
  const isIos = Platform.OS === "ios";
  // Apple requires a screen before its own prompt to have one button, which leads to that prompt.
  const canDecline = !isIos || background !== "undetermined";
  const facts: { icon: IconName; text: string }[] = [
    { icon: "timer-outline", text: t("location.disclosure.duration") },
    { icon: "shield-check-outline", text: t("location.disclosure.privacy") },
    { icon: "cellphone-lock", text: t(isIos ? "location.disclosure.nextStepIos" : "location.disclosure.nextStep") },
  ];

  function answerDisclosure(isAccepted: boolean): void {
    runAction(location.answerDisclosure(isAccepted));
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      title={t("location.disclosure.title")}
      onDismiss={() => answerDisclosure(!canDecline)}
    >
      <AppText color="onSurfaceVariant">{t("location.disclosure.message")}</AppText>
      <Card style={styles.facts}>
        {facts.map(({ icon, text }) => (
          <View key={icon} style={styles.fact}>
            <IconCircle icon={icon} size={36} />
            <AppText style={styles.factText}>{text}</AppText>
          </View>
        ))}
      </Card>
      <ButtonRow>
        {canDecline && (
          <Button variant="outlined" label={t("location.disclosure.decline")} onPress={() => answerDisclosure(false)} />
        )}
        <Button label={t("location.disclosure.accept")} onPress={() => answerDisclosure(true)} />
      </ButtonRow>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACING.md, padding: SPACING.md },
  fact: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  factText: { flex: 1 },
});
