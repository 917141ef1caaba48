import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Plan } from "@/api/membership";
import { hasPendingReceiptAtom } from "@/atoms/purchase-atoms";
import { useSession } from "@/hooks/account/useSession";
import { useSignInAction } from "@/hooks/account/useSignInAction";
import { useMembership } from "@/hooks/membership/useMembership";
import type { PurchaseMutation } from "@/hooks/membership/usePurchase";
import { useRestore } from "@/hooks/membership/useRestore";
import { Button } from "../form/button";
import { Banner } from "../status/banner";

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
  const hasPendingReceipt = useAtomValue(hasPendingReceiptAtom);

  function getPurchaseLabel(): string {
    const values = { planName: plan.name, price: plan.price, currency: plan.currency };
    if (plan.kind === "area" && areaName) return t("membership.unlockArea", { ...values, areaName });
    return t(isMember ? "membership.extendPlan" : "membership.buyPlan", values);
  }

  if (session.status === "expired") {
    return (
      <>
        <Banner icon="account-clock-outline" message={t("membership.sessionExpired")} />
        <Button {...signInAction} />
      </>
    );
  }

  if (hasPendingReceipt && !purchase.isPending) {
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
      {purchase.isError && (
        <Banner tone="warning" icon="alert-circle-outline" message={t("membership.paymentFailed")} />
      )}
      {purchase.data === "rejected" && (
        <Banner tone="warning" icon="alert-circle-outline" message={t("membership.paymentRejected")} />
      )}
      <Button label={getPurchaseLabel()} isLoading={purchase.isPending} onPress={() => purchase.mutate(plan)} />
    </>
  );
}
