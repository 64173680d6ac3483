import { SAMPLE_EMAIL, SAMPLE_USER_ID } from '../../../dev/scenarios/account';
import { seedEntitlement } from '../../../dev/seeding';
import { FAKE_TOKEN } from '../../../dev/server.fake';
import {
  createSignedInServices,
  createSignedOutServices,
  createSubscriberServices,
} from '../support/account';
import { startAccountStore } from '../support/accountStore';

describe('launch', () => {
  it('clears a token that survived a reinstall', async () => {
    const services = await createSignedOutServices();
    services.tokenStore.token = FAKE_TOKEN;

    const { account } = await startAccountStore(services);

    expect(services.tokenStore.token).toBeNull();
    expect(account.getState().status).toBe('signedOut');
  });

  it('stays signed in while the token cannot be read', async () => {
    const services = await createSignedInServices();
    services.tokenStore.rejectsRead = true;

    const { account } = await startAccountStore(services);

    expect(account.getState().status).toBe('signedIn');
    expect(services.tokenStore.token).toBe(FAKE_TOKEN);
  });

  it('signs in on foregrounding after the account record could not be read', async () => {
    const services = await createSignedInServices();
    services.keyValue.rejectsRead = (key) => key === 'account';
    const { account, setAppStatus } = await startAccountStore(services);
    await setAppStatus('background');
    services.keyValue.rejectsRead = () => false;

    await setAppStatus('active');

    expect(account.getState().status).toBe('signedIn');
    expect(services.tokenStore.token).toBe(FAKE_TOKEN);
  });

  it('asks for sign-in and keeps premium when a backup brought no token', async () => {
    const services = await createSubscriberServices();
    services.tokenStore.token = null;

    const { account, hasPremium } = await startAccountStore(services);

    expect(account.getState().status).toBe('expired');
    expect(hasPremium()).toBe(true);
  });

  it('keeps a cached entitlement and sends no request with nobody signed in', async () => {
    const services = await createSignedOutServices();
    await seedEntitlement(services);

    const { hasPremium } = await startAccountStore(services);

    expect(hasPremium()).toBe(true);
    expect(services.server.requestTimes).toEqual([]);
  });
});

describe('signIn', () => {
  it('lasts across a launch', async () => {
    const services = await createSignedOutServices();
    const firstLaunch = await startAccountStore(services);
    await firstLaunch.signIn();
    firstLaunch.stop();

    const { account } = await startAccountStore(services);

    expect(account.getState()).toMatchObject({
      status: 'signedIn',
      account: { email: SAMPLE_EMAIL },
    });
  });

  it('drops the cached entitlement of another user, even when the refresh fails', async () => {
    const services = await createSubscriberServices();
    services.tokenStore.token = null;
    services.billing.outage = 'offline';
    const { signIn, hasPremium } = await startAccountStore(services);

    await signIn('grace@example.com');

    expect(hasPremium()).toBe(false);
  });

  it('rejects and stays signed out when the token cannot be stored', async () => {
    const services = await createSignedOutServices();
    const { account, signIn } = await startAccountStore(services);
    services.tokenStore.rejectsWrite = true;

    await expect(signIn()).rejects.toMatchObject({ code: 'storageFailed' });

    expect(account.getState().status).toBe('signedOut');
  });
});

describe('signOut', () => {
  it('clears the token and the cache without waiting for the server', async () => {
    const services = await createSubscriberServices();
    const { account, hasPremium } = await startAccountStore(services);
    services.server.outage = 'timeout';

    await account.getState().signOut();

    expect(hasPremium()).toBe(false);
    expect(services.tokenStore.token).toBeNull();
    expect(services.keyValue.values.has('entitlement')).toBe(false);
  });

  it('revokes the token on the server', async () => {
    const services = await createSignedInServices();
    const { account } = await startAccountStore(services);

    await account.getState().signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect(services.server.tokenUserId).toBeNull();
  });

  it('lasts across a launch when the keychain rejects every call', async () => {
    const services = await createSubscriberServices();
    const firstLaunch = await startAccountStore(services);
    Object.assign(services.tokenStore, { rejectsRead: true, rejectsWrite: true });
    await firstLaunch.account.getState().signOut();

    const { account } = await startAccountStore(services);

    expect(account.getState().status).toBe('signedOut');
  });
});

describe('a late answer', () => {
  async function startSlowRestore() {
    const services = await createSubscriberServices();
    const harness = await startAccountStore(services);
    services.server.latencyMs = 5000;
    const restoration = harness.account.getState().restorePurchases();
    await jest.advanceTimersByTimeAsync(1000);
    services.server.latencyMs = 0;
    async function deliverAnswer(): Promise<void> {
      await jest.advanceTimersByTimeAsync(4000);
      await restoration;
    }
    return { ...harness, services, deliverAnswer };
  }

  it('does not restore premium after sign-out', async () => {
    const { account, hasPremium, deliverAnswer } = await startSlowRestore();
    await account.getState().signOut();

    await deliverAnswer();

    expect(hasPremium()).toBe(false);
  });

  it('does not give premium to the next user', async () => {
    const { services, account, signIn, hasPremium, deliverAnswer } = await startSlowRestore();
    await account.getState().signOut();
    services.billing.outage = 'offline';
    await signIn('grace@example.com');

    await deliverAnswer();

    expect(hasPremium()).toBe(false);
  });

  it('does not undo a newer revocation', async () => {
    const { services, hasPremium, deliverAnswer } = await startSlowRestore();
    services.server.revokePlan(SAMPLE_USER_ID);

    await deliverAnswer();

    expect(hasPremium()).toBe(false);
  });

  it('with status 401 does not end a newer sign-in', async () => {
    const services = await createSignedInServices();
    const { account, signIn } = await startAccountStore(services);
    Object.assign(services.server, { tokenUserId: null, latencyMs: 5000 });
    const restoration = account
      .getState()
      .restorePurchases()
      .catch(() => false);
    await jest.advanceTimersByTimeAsync(0);
    services.server.latencyMs = 0;
    await signIn();

    await jest.advanceTimersByTimeAsync(5000);
    await restoration;

    expect(account.getState().status).toBe('signedIn');
  });
});

describe('restorePurchases', () => {
  it('replaces the cache with an inactive answer', async () => {
    const services = await createSubscriberServices();
    const { account, hasPremium, setAppStatus } = await startAccountStore(services);
    await setAppStatus('background');
    services.server.revokePlan(SAMPLE_USER_ID);

    await account.getState().restorePurchases();

    expect(hasPremium()).toBe(false);
  });

  it('ignores an answer that names another user', async () => {
    const services = await createSignedInServices();
    const { account, hasPremium } = await startAccountStore(services);
    services.server.grantPlan('another-user', 'yearly', 365);
    services.server.tokenUserId = 'another-user';

    await account.getState().restorePurchases();

    expect(hasPremium()).toBe(false);
  });

  it('keeps the cache and asks for sign-in after a 401', async () => {
    const services = await createSubscriberServices();
    const { account, hasPremium } = await startAccountStore(services);
    services.server.tokenUserId = null;

    await expect(account.getState().restorePurchases()).rejects.toThrow('unauthorized');

    expect(account.getState().status).toBe('expired');
    expect(hasPremium()).toBe(true);
  });
});
