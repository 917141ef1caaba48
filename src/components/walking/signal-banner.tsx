import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { latestFixAtom, locationIssueAtom } from "@/atoms/location-atoms";
import { isFixAccurate } from "@/domain/location/fix";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { LocationBanner } from "../location/location-banner";
import { Banner } from "../status/banner";

const isSignalWeakAtom = atom((get) => {
  const fix = get(latestFixAtom);
  return fix !== null && !isFixAccurate(fix);
});

/** Says why the directions do not follow the user. Renders nothing while they do. */
export function SignalBanner(): ReactNode {
  const { t } = useTranslation();
  const hasLocationIssue = useAtomValue(locationIssueAtom) !== null;
  const isSignalWeak = useAtomValue(isSignalWeakAtom);
  useAnnouncement(isSignalWeak ? t("walking.weakSignal") : null);

  if (hasLocationIssue) return <LocationBanner />;
  return isSignalWeak && <Banner tone="warning" icon="signal-cellular-1" message={t("walking.weakSignal")} />;
}
