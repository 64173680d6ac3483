/** Descriptions of the plans on sale and of the user's own. */
import type { Formatters } from './formatting';
import type { Entitlement } from '../types/records';
import type { Plan } from '../types/services/account';

export const PERIOD_TITLES: Record<Plan['period'], string> = { month: 'Monthly', year: 'Yearly' };

const ENTITLEMENT_TITLES: Record<string, string> = {
  monthly: 'Monthly plan',
  yearly: 'Yearly plan',
  complimentary: 'Complimentary plan',
};

/** What a yearly `plan` saves against 12 monthly payments, rounded down; otherwise 0. */
export function calculateSavingPercent(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  if (plan.period !== 'year' || !monthlyPlan) return 0;
  return Math.max(0, Math.floor(100 * (1 - plan.price / (12 * monthlyPlan.price))));
}

export function describeRenewal({ formattedPrice, period }: Plan): string {
  return `Renews at ${formattedPrice} a ${period} until you cancel in your app store, at least a day before renewal.`;
}

/** "Yearly plan, active until 11 Jan 2028" */
export function describeActivePlan(
  { plan, expiresAt }: Entitlement,
  { formatShortDate }: Formatters,
): string {
  const title = ENTITLEMENT_TITLES[plan] ?? 'Premium plan';
  if (expiresAt === null) return `${title}, with no end date`;
  return `${title}, active until ${formatShortDate(new Date(expiresAt))}`;
}
