import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { useSettings } from "@/hooks/settings/useSettings";
import { SwitchIndicator } from "../form/switch-indicator";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";

export function AutoPlaySwitch(): ReactNode {
  const { t } = useTranslation();
  const { autoPlay } = useServices();
  const runAction = useRunAction();
  const isOn = useSettings().autoPlay;

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => runAction(autoPlay.setAutoPlay(!isOn))}
      style={styles.control}
    >
      <AppText variant="captionStrong" color={isOn ? "primary" : "onSurfaceVariant"} maxFontSizeMultiplier={1.3}>
        {t("guide.autoPlay")}
      </AppText>
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
});
