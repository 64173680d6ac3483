import { SAMPLE_USER_ID } from '../../../dev/scenarios/account';
import {
  createSignedInServices,
  createSignedOutServices,
  createSubscriberServices,
} from '../support/account';
import { startAccountStore } from '../support/accountStore';

const HOUR_MS = 3_600_000;

it('refreshes the entitlement on sign-in', async () => {
  const services = await createSignedOutServices();
  services.server.grantPlan(SAMPLE_USER_ID, 'yearly', 365);
  const { signIn, hasPremium } = await startAccountStore(services);

  await signIn();

  expect(hasPremium()).toBe(true);
});

it('refreshes the entitlement on foregrounding', async () => {
  const services = await createSignedInServices();
  const { setAppStatus, hasPremium } = await startAccountStore(services);
  await setAppStatus('background');
  services.server.grantPlan(SAMPLE_USER_ID, 'yearly', 365);

  await setAppStatus('active');

  expect(hasPremium()).toBe(true);
});

it('applies a pushed revocation', async () => {
  const services = await createSubscriberServices();
  const { hasPremium } = await startAccountStore(services);

  services.server.revokePlan(SAMPLE_USER_ID);

  expect(hasPremium()).toBe(false);
});

it('closes the connection in the background', async () => {
  const services = await createSignedInServices();
  const { setAppStatus } = await startAccountStore(services);

  await setAppStatus('background');

  expect(services.server.connections.size).toBe(0);
});

it('keeps the connection while iOS reports inactive', async () => {
  const services = await createSignedInServices();
  const { setAppStatus } = await startAccountStore(services);

  await setAppStatus('inactive');
  await setAppStatus('active');

  expect(services.server.connections.size).toBe(1);
  expect(services.server.requestTimes).toHaveLength(1);
});

it('opens no connection for a refresh that finishes in the background', async () => {
  const services = await createSignedInServices();
  services.server.latencyMs = 1000;
  const { setAppStatus } = await startAccountStore(services);

  await setAppStatus('background');
  await jest.advanceTimersByTimeAsync(1000);

  expect(services.server.connections.size).toBe(0);
});

it('does not retry in the background', async () => {
  const services = await createSignedInServices();
  services.server.outage = 'offline';
  const { setAppStatus } = await startAccountStore(services);

  await setAppStatus('background');
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(services.server.requestTimes).toHaveLength(1);
});

it('closes the connection on sign-out', async () => {
  const services = await createSignedInServices();
  const { account } = await startAccountStore(services);
  services.server.outage = 'offline';

  await account.getState().signOut();

  expect(services.server.connections.size).toBe(0);
});

it('backs off while each connection drops at once', async () => {
  const services = await createSignedInServices();
  await startAccountStore(services);

  for (let second = 0; second < 60; second += 1) {
    services.server.closeConnections('disconnected');
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(services.server.requestTimes.length).toBeLessThanOrEqual(6);
});

it('reconnects within 2 seconds after a stable connection, whatever failed before', async () => {
  const services = await createSignedInServices();
  services.server.outage = 'unavailable';
  await startAccountStore(services);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  services.server.outage = null;
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  services.server.closeConnections('disconnected');
  await jest.advanceTimersByTimeAsync(2000);

  expect(services.server.connections.size).toBe(1);
});

it('asks for sign-in and stops retrying when the token is revoked', async () => {
  const services = await createSignedInServices();
  const { account } = await startAccountStore(services);

  services.server.revokeToken();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(account.getState().status).toBe('expired');
  expect(services.server.requestTimes).toHaveLength(1);
});
