import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { locationIssueAtom } from "@/atoms/location-atoms";
import type { LocationIssue } from "@/domain/location/permissions";
import { useRunAction } from "../app/useRunAction";
import { useServices } from "../app/useServices";

interface LocationIssueNotice {
  kind: LocationIssue;
  title: string;
  message: string;
  /** Shows the system prompt, or opens the settings page, that resolves the issue. */
  action: { label: string; onPress: () => void };
}

/** Null while precise location is available. */
export function useLocationIssue(): LocationIssueNotice | null {
  const { t } = useTranslation();
  const { location } = useServices();
  const runAction = useRunAction();
  const kind = useAtomValue(locationIssueAtom);
  if (!kind) return null;

  return {
    kind,
    title: t(`location.issues.${kind}.title`),
    message: t(`location.issues.${kind}.message`),
    action: { label: t(`location.issues.${kind}.action`), onPress: () => runAction(location.resolveLocationIssue()) },
  };
}
