import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { SAMPLE_USER_ID } from '../../../dev/scenarios/account';
import { openDatabase } from '../../../dev/seeding';
import { SETTINGS_SLOT } from '../../storage/slots';
import {
  completeSignIn,
  createSignedInServices,
  createSignedOutServices,
  STORE_ERROR,
} from '../support/account';
import {
  advanceClock,
  openTab,
  pressButton,
  pressElement,
  pressRadio,
  renderApp,
} from '../support/app';

const SUCCESS_MESSAGE = 'Everything is unlocked.';

async function openPaywall(services: FakeServices): Promise<void> {
  await renderApp({ services });
  await pressButton('Settings');
  await pressButton(/^Free plan/);
}

async function subscribeAndContinue(): Promise<void> {
  await pressButton('Subscribe');
  await pressButton('Continue');
}

describe('plans', () => {
  it('states the price and renewal of the selected plan', async () => {
    await openPaywall(await createSignedOutServices());

    await pressRadio('Monthly, £4.99 a month');

    expect(screen.getByText(/^Renews at £4.99 a month until you cancel/)).toBeOnTheScreen();
  });

  it('disables Subscribe while the plans load', async () => {
    const services = await createSignedOutServices();
    services.billing.outage = 'timeout';

    await openPaywall(services);

    expect(screen.getByText('Loading plans…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  it('loads the plans again after a failure', async () => {
    const services = await createSignedOutServices();
    services.billing.outage = 'offline';
    await openPaywall(services);
    services.billing.outage = null;

    await pressButton('Try again');

    expect(screen.getByRole('radio', { name: /^Yearly.*save 49%$/ })).toBeChecked();
  });

  it('offers only Restore when no plan is on sale', async () => {
    const services = await createSignedOutServices();
    services.billing.plans = [];

    await openPaywall(services);

    expect(screen.getByText('Subscriptions aren’t on sale yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  it('links to the privacy and terms pages', async () => {
    const services = await createSignedOutServices();
    await openPaywall(services);

    await pressElement(screen.getByRole('link', { name: 'Privacy policy' }));
    await pressElement(screen.getByRole('link', { name: 'Terms of use' }));

    expect(services.links.openedUrls).toEqual([
      services.legalUrls.privacy,
      services.legalUrls.terms,
    ]);
  });
});

describe('subscribing', () => {
  it('signs in first, then buys the selected plan', async () => {
    const services = await createSignedOutServices();
    await openPaywall(services);
    await pressRadio(/^Monthly/);

    await pressButton('Subscribe');
    await completeSignIn(services);

    expect(services.billing.purchasedPlanIds).toEqual(['monthly']);
    expect(screen.getByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  });

  it('forgets the purchase when sign-in is abandoned', async () => {
    const services = await createSignedOutServices();
    await openPaywall(services);
    await pressButton('Subscribe');
    await pressButton('Back');

    await pressButton('Restore purchases');
    await completeSignIn(services);

    expect(services.billing.purchasedPlanIds).toEqual([]);
  });

  it('buys nothing for an account that already has a plan', async () => {
    const services = await createSignedOutServices();
    services.server.grantPlan(SAMPLE_USER_ID, 'monthly', 10);
    await openPaywall(services);

    await pressButton('Subscribe');
    await completeSignIn(services);

    expect(services.billing.purchasedPlanIds).toEqual([]);
    expect(screen.getByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  });

  it('buys once when Subscribe is pressed twice', async () => {
    const services = await createSignedInServices();
    await openPaywall(services);
    services.server.latencyMs = 1000;

    await pressButton('Subscribe');
    await pressButton('Subscribe');
    await advanceClock(5000);

    expect(services.billing.purchasedPlanIds).toEqual(['yearly']);
  });

  it('reports a purchase that times out', async () => {
    const services = await createSignedInServices();
    await openPaywall(services);
    services.billing.outage = 'timeout';

    await pressButton('Subscribe');
    await advanceClock(10_000);

    expect(screen.getByText(STORE_ERROR)).toBeOnTheScreen();
  });

  it('resumes the purchase after a rejected token is replaced', async () => {
    const services = await createSignedInServices();
    await openPaywall(services);
    services.server.tokenUserId = null;
    await pressButton('Subscribe');

    await pressButton('Sign in');
    await completeSignIn(services);

    expect(screen.getByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  });
});

describe('after unlocking', () => {
  it('opens the exercise in place of the paywall', async () => {
    await renderApp({ services: await createSignedInServices() });
    await openTab('Practices');
    await pressButton(/^Coherence/);

    await subscribeAndContinue();

    expect(screen.getByRole('radio', { name: '3 min' })).toBeOnTheScreen();
    expect(screen.getByText('Coherence')).toBeOnTheScreen();
    expect(screen.queryByText('Underfoot Premium', { includeHiddenElements: true })).toBeNull();
  });

  it('opens the builder', async () => {
    await renderApp({ services: await createSignedInServices() });
    await openTab('Practices');
    await pressButton('Custom builder');

    await subscribeAndContinue();

    expect(screen.getByRole('heading', { name: 'New pattern' })).toBeOnTheScreen();
  });

  it('opens the monthly wrapped', async () => {
    await renderApp({ services: await createSignedInServices() });
    await openTab('Journey');
    await pressButton(/wrapped/i);

    await subscribeAndContinue();

    expect(screen.getByRole('heading', { name: /^Not enough practice/ })).toBeOnTheScreen();
  });

  it('stores the number of anchors and returns to Settings', async () => {
    const services = await createSignedInServices();
    await renderApp({ services });
    await pressButton('Settings');
    await pressButton('Increase anchors per day');

    await subscribeAndContinue();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(await openDatabase(services).read(SETTINGS_SLOT)).toMatchObject({ anchorsPerDay: 4 });
  });
});
