import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { RestoreOutcome } from "@/services/membership/purchase-service";
import { useSession } from "../account/useSession";
import { useSignInAction } from "../account/useSignInAction";
import { useRunAction } from "../app/useRunAction";
import { useServices } from "../app/useServices";
import { useSnackbar } from "../app/useSnackbar";

export function useRestore(): { isRestoring: boolean; restorePurchases: () => void } {
  const { t } = useTranslation();
  const { purchases } = useServices();
  const session = useSession();
  const signInAction = useSignInAction();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const [isRestoring, setIsRestoring] = useState(false);

  function showOutcome(outcome: RestoreOutcome): void {
    const needsSignIn = outcome !== "restored" && session.status !== "signed-in";
    if (needsSignIn) showSnackbar({ text: t("membership.restoreAsGuest"), action: signInAction });
    else showSnackbar({ text: t(`membership.restoreOutcomes.${outcome}`) });
  }

  function restorePurchases(): void {
    setIsRestoring(true);
    const restoration = purchases.restorePurchases().finally(() => setIsRestoring(false));
    runAction(restoration.then(showOutcome));
  }

  return { isRestoring, restorePurchases };
}
