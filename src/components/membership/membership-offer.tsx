import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Plan } from "@/api/membership";
import type { Area } from "@/api/types";
import { isPurchasingAtom } from "@/atoms/purchase-atoms";
import { SPACING } from "@/constants/layout";
import { getOfferedPlans } from "@/domain/access/plans";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useMembership } from "@/hooks/membership/useMembership";
import { usePlans } from "@/hooks/membership/usePlans";
import { usePurchase } from "@/hooks/membership/usePurchase";
import { Button } from "../form/button";
import { AppText } from "../layout/app-text";
import { IconList } from "../layout/icon-list";
import { QueryContent } from "../status/query-content";
import { EntitlementSummary } from "./entitlement-summary";
import { MembershipHero } from "./membership-hero";
import { MembershipLayout } from "./membership-layout";
import { PlanOption } from "./plan-option";
import { PlansSkeleton } from "./plans-skeleton";
import { PlansUnavailable } from "./plans-unavailable";
import { PurchaseFooter } from "./purchase-footer";
import { RestoreSection } from "./restore-section";

interface Props {
  area: Area | null;
}

export function MembershipOffer({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const plansQuery = usePlans();
  const purchase = usePurchase(area?.id);
  const isPurchasing = useAtomValue(isPurchasingAtom);
  const { areaIds, isMember } = useMembership();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();

  const hasLockedArea = area !== null && !areaIds.includes(area.id) && area.tracks.some((track) => !track.isFree);
  const plans = plansQuery.data?.isPurchasable ? getOfferedPlans(plansQuery.data.plans, hasLockedArea) : [];
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans[0];

  function renderPlan(plan: Plan): ReactNode {
    const name = area && plan.kind === "area" ? t("membership.areaPlanName", { areaName: area.name }) : plan.name;
    return (
      <PlanOption
        key={plan.id}
        plan={{ ...plan, name }}
        isSelected={plan === selectedPlan}
        isDisabled={isPurchasing && plan !== selectedPlan}
        onPress={() => setSelectedPlanId(plan.id)}
      />
    );
  }

  const footer = selectedPlan ? (
    <PurchaseFooter plan={selectedPlan} areaName={area?.name} purchase={purchase} />
  ) : (
    plansQuery.isSuccess && <Button label={t("common.keepExploring")} onPress={() => navigation.goBack()} />
  );

  return (
    <MembershipLayout footer={footer}>
      <MembershipHero area={area} />
      {!hasLockedArea && <EntitlementSummary />}
      {isMember ? (
        selectedPlan && (
          <AppText variant="section" role="heading" style={styles.extendTitle}>
            {t("membership.extendTitle")}
          </AppText>
        )
      ) : (
        <IconList
          items={[
            { icon: "headphones", text: t("membership.benefits.spots") },
            { icon: "cloud-off-outline", text: t("membership.benefits.offline") },
            { icon: "text-long", text: t("membership.benefits.transcripts") },
          ]}
        />
      )}
      <QueryContent query={plansQuery} skeleton={<PlansSkeleton />}>
        {() =>
          plans.length > 0 ? (
            <View role="radiogroup" aria-label={t("membership.plans")} style={styles.plans}>
              {plans.map(renderPlan)}
            </View>
          ) : (
            <PlansUnavailable />
          )
        }
      </QueryContent>
      <RestoreSection isPurchasable={plans.length > 0} />
      {hasLockedArea && <EntitlementSummary />}
    </MembershipLayout>
  );
}

const styles = StyleSheet.create({
  extendTitle: { marginTop: SPACING.sm },
  plans: { gap: SPACING.md },
});
