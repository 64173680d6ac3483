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

const TITLE = 'Underfoot Premium';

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

  // The terms stay beside Subscribe, so that it is never on screen without the price.
  const actions = (
    <View style={styles.actions}>
      {outcome && <Callout {...outcome} />}
      {selectedPlan && (
        <Text variant="small" color="onSurfaceVariant" align="center">
          {describeRenewal(selectedPlan)}
        </Text>
      )}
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
      header={<ScreenHeader dismissal="close" title={isShort ? TITLE : undefined} />}
      footer={!hasLargeText && actions}
      contentStyle={isShort ? styles.shortContent : styles.content}
      backdrop={<OfferBackdrop />}
    >
      <View style={styles.introduction}>
        {!isShort && (
          <Text role="heading" variant="title">
            {TITLE}
          </Text>
        )}
        <Text variant={isShort ? 'caption' : 'body'} color="onSurfaceVariant">
          {destinationTitle ? `Unlock ${destinationTitle} and more.` : 'More ways to settle.'} SOS
          and the core tools stay free, always.
        </Text>
      </View>
      <BenefitList />
      <View style={plans === 'loading' && (isShort ? styles.shortLoading : styles.loading)}>
        <PlanPicker plans={plans} selectedPlanId={selectedPlan?.id} onSelect={setChosenPlanId} />
      </View>
      {hasLargeText && actions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'flex-end', gap: SPACING.xl, paddingBottom: SPACING.xs },
  shortContent: { justifyContent: 'space-around', gap: SPACING.md, paddingBottom: 0 },
  introduction: { gap: SPACING.xs },
  // The height of the plans with their terms, so that nothing moves once they load.
  loading: { minHeight: 150 },
  shortLoading: { minHeight: 134 },
  actions: { gap: SPACING.sm },
});
