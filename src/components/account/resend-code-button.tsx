import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { useServices } from "@/hooks/app/useServices";
import { formatPlaybackTime } from "@/utils/format";
import { TextButton } from "../form/text-button";
import { AppText } from "../layout/app-text";

interface Props {
  resendAtMs: number;
  isDisabled: boolean;
  onPress: () => void;
}

export function ResendCodeButton({ resendAtMs, isDisabled, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices().adapters;
  const [nowMs, setNowMs] = useState(clock.getNowMs);
  const remainingSec = Math.ceil((resendAtMs - nowMs) / 1000);

  useEffect(() => clock.startInterval(() => setNowMs(clock.getNowMs()), 1000), [clock]);

  if (remainingSec > 0) {
    return (
      <View style={styles.countdown}>
        <AppText variant="caption">
          {t("account.signInForm.resendCountdown", { time: formatPlaybackTime(remainingSec) })}
        </AppText>
      </View>
    );
  }
  return <TextButton label={t("account.signInForm.resend")} isDisabled={isDisabled} onPress={onPress} />;
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});
