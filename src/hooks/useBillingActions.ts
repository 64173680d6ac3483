/** Purchasing and restoring, with sign-in on the way and the outcome to show. */
import { useState } from 'react';

import { useServices, useStores } from './appContext';
import { useSignInGuard } from './useSignInGuard';
import { getBillingErrorMessage } from '../rules/accountMessages';
import { hasErrorCode } from '../types/accountError';

const RESTORED_MESSAGE = 'Premium is restored.';
const NO_PURCHASE_MESSAGE = 'We didn’t find an active plan for this account.';

type BillingAction = 'purchase' | 'restore';

/** The props of a `Callout`. */
interface BillingOutcome {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

interface BillingActions {
  pendingAction: BillingAction | null;
  outcome: BillingOutcome | null;
  clearOutcome(): void;
  purchasePlan(planId: string): void;
  restorePurchases(): void;
}

export function useBillingActions(): BillingActions {
  const { account } = useStores();
  const { accessibility } = useServices();
  const runSignedIn = useSignInGuard();
  const [pendingAction, setPendingAction] = useState<BillingAction | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  function runAction(action: BillingAction, request: () => Promise<unknown>): void {
    if (pendingAction) return;
    setOutcome(null);
    runSignedIn(async () => {
      setPendingAction(action);
      try {
        await request();
      } catch (error) {
        const signInAction = { label: 'Sign in', onPress: () => runAction(action, request) };
        setOutcome({
          message: getBillingErrorMessage(error),
          isError: true,
          action: hasErrorCode(error, 'unauthorized') ? signInAction : undefined,
        });
      }
      setPendingAction(null);
    });
  }

  return {
    pendingAction,
    outcome,
    clearOutcome: () => setOutcome(null),
    purchasePlan: (planId) => runAction('purchase', () => account.getState().purchasePlan(planId)),
    restorePurchases: () =>
      runAction('restore', async () => {
        const isActive = await account.getState().restorePurchases();
        const message = isActive ? RESTORED_MESSAGE : NO_PURCHASE_MESSAGE;
        setOutcome({ message });
        accessibility.announce(message);
      }),
  };
}
