import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/hooks/app/useServices";
import { formatPlaybackTime } from "@/utils/format";
import { TextButton } from "../form/text-button";

interface Props {
  resendAtMs: number;
  isPending: boolean;
  onPress: () => void;
}

export function ResendCodeButton({ resendAtMs, isPending, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices().adapters;
  const [nowMs, setNowMs] = useState(clock.getNowMs);
  const remainingSec = Math.ceil((resendAtMs - nowMs) / 1000);

  useEffect(() => clock.startInterval(() => setNowMs(clock.getNowMs()), 1000), [clock]);

  if (remainingSec > 0) {
    const label = t("account.signInForm.resendCountdown", { time: formatPlaybackTime(remainingSec) });
    return <TextButton label={label} color="onSurface" isDisabled onPress={onPress} />;
  }
  return <TextButton label={t("account.signInForm.resend")} isDisabled={isPending} onPress={onPress} />;
}
