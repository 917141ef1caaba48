import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { Plan } from "@/api/membership";
import type { PurchaseOutcome } from "@/services/membership/purchase-service";
import { useSession } from "../account/useSession";
import { useSignInAction } from "../account/useSignInAction";
import { useServices } from "../app/useServices";
import { useSnackbar } from "../app/useSnackbar";

export type PurchaseMutation = UseMutationResult<PurchaseOutcome, Error, Plan>;

export function usePurchase(areaId: string | undefined): PurchaseMutation {
  const { t } = useTranslation();
  const { purchases } = useServices();
  const session = useSession();
  const signInAction = useSignInAction();
  const showSnackbar = useSnackbar();

  return useMutation({
    mutationFn: (plan: Plan) => purchases.purchasePlan(plan.id, plan.kind === "area" ? areaId : undefined),
    onSuccess(outcome) {
      if (outcome !== "completed") return;
      if (session.status === "guest") showSnackbar({ text: t("membership.unlockedAsGuest"), action: signInAction });
      else showSnackbar({ text: t("membership.unlocked") });
    },
  });
}
