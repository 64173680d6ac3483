import { getAccountErrorMessage } from '../../rules/accountMessages';
import { calculateRetryDelayMs } from '../../rules/backoff';
import { calculateSavingPercent } from '../../rules/plans';
import { extractCodeDigits, parseEmail } from '../../rules/signInInput';
import { AccountError } from '../../types/accountError';
import type { Plan } from '../../types/services/account';

function buildPlan(period: Plan['period'], price: number): Plan {
  return { id: period, period, price, formattedPrice: `£${price}` };
}

it.each([
  [1, 0, 2000],
  [2, 0, 4000],
  [2, 1, 3000],
  [5000, 0, 300_000],
])('delays retry %i with random fraction %d by %i ms', (failureCount, fraction, expectedMs) => {
  expect(calculateRetryDelayMs(failureCount, fraction)).toBe(expectedMs);
});

it.each(['', 'ada', 'ada@example', 'ada@example..com', 'a da@example.com', 'a@b@example.com'])(
  'refuses the address "%s"',
  (text) => {
    expect(parseEmail(text)).toBeNull();
  },
);

it('accepts an address with an apostrophe and a tag', () => {
  expect(parseEmail("o'neil+calm@mail.example.com")).toBe("o'neil+calm@mail.example.com");
});

it.each(['012 345', '012-345', '012345 is your Underfoot sign-in code'])(
  'extracts the code from "%s"',
  (text) => {
    expect(extractCodeDigits(text)).toBe('012345');
  },
);

it.each([
  [1, '1 second'],
  [61, '2 minutes'],
  [3601, '2 hours'],
])('rounds a limit of %i seconds up to %s', (seconds, expectedText) => {
  const message = getAccountErrorMessage(new AccountError('rateLimited', seconds));

  expect(message).toContain(`in ${expectedText}.`);
});

it('claims no saving for a yearly plan that costs more than 12 months', () => {
  const yearlyPlan = buildPlan('year', 70);

  expect(calculateSavingPercent(yearlyPlan, [yearlyPlan, buildPlan('month', 5)])).toBe(0);
});
