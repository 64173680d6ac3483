/** The paywall while premium is locked: benefits, plans, subscribe and restore. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BenefitList } from './BenefitList';
import { OfferBackdrop } from './OfferBackdrop';
import { PlanPicker } from './PlanPicker';
import { usePlans } from './usePlans';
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
      backdrop={<OfferBackdrop />}
    >
      <View style={styles.introduction}>
        <Text role="heading" variant={isShort ? 'heading' : 'title'}>
          Underfoot Premium
        </Text>
        <Text variant={isShort ? 'caption' : 'body'} color="onSurfaceVariant">
          {destinationTitle ? `Unlock ${destinationTitle} and more.` : 'More ways to settle.'} SOS
          and the core tools stay free, always.
        </Text>
      </View>
      <BenefitList />
      <View style={(selectedPlan || plans === 'loading') && styles.plans}>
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
  introduction: { gap: SPACING.xs },
  // The height of the plans with their terms, so that nothing moves once they load.
  plans: { minHeight: 160, justifyContent: 'flex-end', gap: SPACING.md },
  actions: { gap: SPACING.sm },
});
