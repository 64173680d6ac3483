import { screen } from '@testing-library/react-native';

import { SAMPLE_EMAIL } from '../../../dev/scenarios/account';
import { AccountError } from '../../types/accountError';
import { createSignedOutServices, getLoggedCode, submitEmail } from '../support/account';
import { advanceClock, pressButton, renderApp, typeText } from '../support/app';

const WRONG_CODE = '000000';

async function openSignIn() {
  const services = await createSignedOutServices();
  await renderApp({ services });
  await pressButton('Settings');
  await pressButton(/^Sign in/);
  return services;
}

function expectSignedIn(): void {
  expect(screen.getByRole('button', { name: /^Sign out/ })).toHaveTextContent(SAMPLE_EMAIL, {
    exact: false,
  });
}

describe('the email step', () => {
  it('sends the code to the trimmed, lowercase address', async () => {
    const services = await openSignIn();

    await submitEmail(' Ada@Example.com ');

    expect([...services.auth.codes.keys()]).toEqual([SAMPLE_EMAIL]);
  });

  it('refuses a malformed address without a request', async () => {
    const services = await openSignIn();

    await submitEmail('ada@example');

    expect(screen.getByText(/^Check the address/)).toBeOnTheScreen();
    expect(services.server.requestTimes).toEqual([]);
  });

  it('keeps the address and offers a retry without a network', async () => {
    const services = await openSignIn();
    services.server.outage = 'offline';

    await submitEmail();

    expect(screen.getByText(/^Couldn’t connect/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(SAMPLE_EMAIL);
  });

  it('says how long a limit lasts', async () => {
    const services = await openSignIn();
    services.auth.rejection = new AccountError('rateLimited', 1500);

    await submitEmail();

    expect(screen.getByText(/Try again in 25 minutes/)).toBeOnTheScreen();
  });

  it('lets an earlier code be entered during a limit', async () => {
    const services = await openSignIn();
    await services.auth.requestCode(SAMPLE_EMAIL);
    services.auth.rejection = new AccountError('rateLimited', 20);
    await submitEmail();
    services.auth.rejection = null;

    await pressButton('I already have a code');
    await typeText('Code', getLoggedCode(services));

    expectSignedIn();
  });
});

describe('the code step', () => {
  it('signs in with a pasted code that contains a space', async () => {
    const services = await openSignIn();
    await submitEmail();
    const code = getLoggedCode(services);

    await typeText('Code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expectSignedIn();
  });

  it.each(['48', WRONG_CODE])('signs in with a code pasted after "%s"', async (previousDigits) => {
    const services = await openSignIn();
    await submitEmail();
    await typeText('Code', previousDigits);

    await typeText('Code', previousDigits + getLoggedCode(services));

    expectSignedIn();
  });

  it('explains a wrong code', async () => {
    await openSignIn();
    await submitEmail();

    await typeText('Code', WRONG_CODE);

    expect(screen.getByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('spends no attempt on a seventh digit', async () => {
    const services = await openSignIn();
    await submitEmail();
    await typeText('Code', WRONG_CODE);
    const requestCount = services.server.requestTimes.length;

    await typeText('Code', `${WRONG_CODE}7`);

    expect(services.server.requestTimes).toHaveLength(requestCount);
  });

  it('retries the same code after a network failure', async () => {
    const services = await openSignIn();
    await submitEmail();
    services.server.outage = 'offline';
    await typeText('Code', getLoggedCode(services));
    services.server.outage = null;

    await pressButton('Sign in');

    expectSignedIn();
  });

  it('counts down for 30 seconds before it offers a new code', async () => {
    await openSignIn();
    await submitEmail();

    await advanceClock(29_000);

    expect(screen.getByText('Send a new code in 0:01')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  it('sends a new code and restarts the countdown', async () => {
    const services = await openSignIn();
    await submitEmail();
    await advanceClock(30_000);

    await pressButton('Send a new code');

    expect(services.auth.logMessage).toHaveBeenCalledTimes(2);
    expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
  });

  it('returns to the typed address', async () => {
    await openSignIn();
    await submitEmail();

    await pressButton('Use a different email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(SAMPLE_EMAIL);
  });
});
