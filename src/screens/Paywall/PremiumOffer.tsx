/** The paywall while premium is locked: benefits, plans, subscribe and restore. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BenefitList } from './BenefitList';
import { PlanPicker } from './PlanPicker';
import { usePlans } from './usePlans';
import { ContourRings } from '../../components/domain/ContourRings';
import { EvergreenBackdrop } from '../../components/domain/EvergreenBackdrop';
import { LegalLinks } from '../../components/domain/LegalLinks';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { useBillingActions } from '../../hooks/useBillingActions';
import { useLayout } from '../../hooks/useLayout';
import { describeRenewal } from '../../rules/plans';
import { SPACING } from '../../theme/metrics';

interface PremiumOfferProps {
  destinationTitle: string | null;
}

export function PremiumOffer({ destinationTitle }: PremiumOfferProps) {
  const { isShort, hasLargeText } = useLayout();
  const { plans, reloadPlans } = usePlans();
  const { pendingAction, outcome, purchasePlan, restorePurchases } = useBillingActions();
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const loadedPlans = Array.isArray(plans) ? plans : [];
  const selectedPlan = loadedPlans.find(({ id }) => id === chosenPlanId) ?? loadedPlans[0];
  const hasNoPlans = Array.isArray(plans) && plans.length === 0;
  // A fixed footer would leave too little room, and could offer Subscribe without the price.
  const isCramped = isShort || hasLargeText;

  const actions = (
    <View style={styles.actions}>
      {outcome && <Callout {...outcome} />}
      {plans === 'failed' && <Button label="Try again" onPress={reloadPlans} />}
      {(selectedPlan || plans === 'loading') && (
        <Button
          label="Subscribe"
          disabled={!selectedPlan || pendingAction === 'restore'}
          isBusy={pendingAction === 'purchase'}
          onPress={() => selectedPlan && purchasePlan(selectedPlan.id)}
        />
      )}
      <View>
        <Button
          label="Restore purchases"
          variant={hasNoPlans ? 'primary' : 'text'}
          disabled={pendingAction === 'purchase'}
          isBusy={pendingAction === 'restore'}
          onPress={restorePurchases}
        />
        <LegalLinks />
      </View>
    </View>
  );

  return (
    <Screen
      header={<ScreenHeader dismissal="close" />}
      footer={!isCramped && actions}
      contentStyle={styles.content}
      backdrop={
        <>
          <EvergreenBackdrop />
          <ContourRings size={400} seed={3} style={[styles.rings, isCramped && styles.highRings]} />
        </>
      }
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          Underfoot Premium
        </Text>
        <Text color="onSurfaceVariant">
          {destinationTitle ? `Unlock ${destinationTitle}, and more.` : 'More ways to settle.'} SOS
          and the core tools stay free, always.
        </Text>
      </View>
      <BenefitList />
      <View style={styles.plans}>
        <PlanPicker plans={plans} selectedPlanId={selectedPlan?.id} onSelect={setChosenPlanId} />
        {selectedPlan && (
          <Text variant="small" color="onSurfaceVariant" align="center">
            {describeRenewal(selectedPlan)}
          </Text>
        )}
      </View>
      {isCramped && actions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'flex-end', gap: SPACING.xl, paddingBottom: SPACING.sm },
  rings: { position: 'absolute', top: -170, right: -120, opacity: 0.7 },
  highRings: { top: -230, right: -170, opacity: 0.45 },
  introduction: { gap: SPACING.xs },
  plans: { gap: SPACING.md },
  actions: { gap: SPACING.sm },
});
