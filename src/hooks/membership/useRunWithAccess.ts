import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { snackbarAtom } from "@/atoms/snackbar-atom";
import type { Content } from "@/domain/access/access";
import { useServices } from "../app/useServices";
import { useOpenMembership } from "./useOpenMembership";

/** For a tap on content: runs `action` now if the user has access, and otherwise after Membership unlocks it. */
export function useRunWithAccess(): (content: Content, action: () => void) => void {
  const { t } = useTranslation();
  const { entitlement } = useServices();
  const openMembership = useOpenMembership();
  const setSnackbar = useSetAtom(snackbarAtom);

  async function runWithAccess(content: Content, action: () => void): Promise<void> {
    // With a weak signal, the check lasts until the request times out.
    const isCheckDue = entitlement.getAccess(content) === "needs-connection";
    if (isCheckDue) setSnackbar({ text: t("membership.confirming") });
    const access = await entitlement.verifyAccess(content);
    if (isCheckDue) setSnackbar(null);

    if (access === "granted") action();
    else if (access === "locked") openMembership(content.areaId, action);
    else setSnackbar({ text: t("membership.needsConnection") });
  }

  return (content, action) => void runWithAccess(content, action);
}
