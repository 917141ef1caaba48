import { useTranslation } from "react-i18next";
import type { Content } from "@/domain/access/access";
import { useServices } from "../app/useServices";
import { useSnackbar } from "../app/useSnackbar";
import { useOpenMembership } from "./useOpenMembership";

/** For a tap on content: runs `action` now if the user has access, and otherwise after Membership unlocks it. */
export function useRunWithAccess(): (content: Content, action: () => void) => void {
  const { t } = useTranslation();
  const { entitlement } = useServices();
  const openMembership = useOpenMembership();
  const showSnackbar = useSnackbar();

  async function runWithAccess(content: Content, action: () => void): Promise<void> {
    const access = await entitlement.verifyAccess(content);
    if (access === "granted") action();
    else if (access === "locked") openMembership(content.areaId, action);
    else showSnackbar({ text: t("membership.needsConnection") });
  }

  return (content, action) => void runWithAccess(content, action);
}
