import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Plan } from "@/api/membership";
import { hasPendingReceiptAtom, isPurchasingAtom } from "@/atoms/purchase-atoms";
import { useSession } from "@/hooks/account/useSession";
import { useSignInAction } from "@/hooks/account/useSignInAction";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { useMembership } from "@/hooks/membership/useMembership";
import type { PurchaseMutation } from "@/hooks/membership/usePurchase";
import { useRestore } from "@/hooks/membership/useRestore";
import { Button } from "../form/button";
import { Banner } from "../status/banner";
import { PlanPeriod } from "./plan-period";

/** A longer name would grow the pinned button until it covers the plans. */
const MAX_AREA_NAME_LENGTH = 20;

interface Props {
  plan: Plan;
  areaName?: string;
  purchase: PurchaseMutation;
}

export function PurchaseFooter({ plan, areaName, purchase }: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const signInAction = useSignInAction();
  const { isMember } = useMembership();
  const { isRestoring, restorePurchases } = useRestore();
  const isPurchasing = useAtomValue(isPurchasingAtom);
  const hasPendingReceipt = useAtomValue(hasPendingReceiptAtom) && !isPurchasing;
  const errorMessage = getErrorMessage();
  useAnnouncement(hasPendingReceipt ? t("membership.pending") : errorMessage);

  function getErrorMessage(): string | null {
    if (purchase.isError) return t("membership.paymentFailed");
    return purchase.data === "rejected" ? t("membership.paymentRejected") : null;
  }

  function getPurchaseLabel(): string {
    if (isPurchasing) return t("membership.purchasing");
    const values = { planName: plan.name, price: plan.price, currency: plan.currency };
    if (plan.kind !== "area") return t(isMember ? "membership.extendPlan" : "membership.buyPlan", values);
    const isNameShort = areaName !== undefined && areaName.length <= MAX_AREA_NAME_LENGTH;
    return t("membership.unlockArea", { ...values, areaName: isNameShort ? areaName : t("membership.currentArea") });
  }

  if (session.status === "expired") {
    return (
      <>
        <Banner icon="account-clock-outline" message={t("membership.sessionExpired")} />
        <Button {...signInAction} />
      </>
    );
  }

  if (hasPendingReceipt) {
    return (
      <>
        <Banner icon="cloud-clock-outline" message={t("membership.pending")} />
        <Button
          icon="refresh"
          label={t("membership.finishPurchase")}
          isLoading={isRestoring}
          onPress={restorePurchases}
        />
      </>
    );
  }

  return (
    <>
      {errorMessage !== null && <Banner tone="warning" icon="alert-circle-outline" message={errorMessage} />}
      {!isMember && plan.durationDays !== null && <PlanPeriod durationDays={plan.durationDays} />}
      <Button label={getPurchaseLabel()} isLoading={isPurchasing} onPress={() => purchase.mutate(plan)} />
    </>
  );
}
