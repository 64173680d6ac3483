import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/appContext';
import type { Plan } from '../../types/services/account';

export type PlansState = Plan[] | 'loading' | 'failed';

/** Loads the plans on sale. */
export function usePlans(): { plans: PlansState; reloadPlans(): void } {
  const { billing } = useServices();
  const [plans, setPlans] = useState<PlansState>('loading');

  useEffect(() => {
    if (plans === 'loading') billing.getPlans().then(setPlans, () => setPlans('failed'));
  }, [billing, plans]);

  return { plans, reloadPlans: () => setPlans('loading') };
}
