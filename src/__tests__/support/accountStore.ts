/** Starts the account store on stand-ins, without screens. */
import { getLoggedCode } from './account';
import type { FakeServices } from '../../../dev/fakeServices';
import { SAMPLE_EMAIL } from '../../../dev/scenarios/account';
import { isPremiumActive } from '../../rules/access';
import { type AccountStore, createAccountStore } from '../../stores/account/accountStore';
import { createStoreDependencies } from '../../stores/coreStores';
import type { AppStatus } from '../../types/services/system';

interface AccountHarness {
  account: AccountStore;
  hasPremium(): boolean;
  signIn(email?: string): Promise<void>;
  setAppStatus(status: AppStatus): Promise<void>;
  stop(): void;
}

export async function startAccountStore(services: FakeServices): Promise<AccountHarness> {
  const dependencies = createStoreDependencies(services);
  const { device, entitlement } = dependencies;
  const account = createAccountStore(dependencies);
  await entitlement.getState().load();
  device.getState().start();
  const stop = account.getState().start();
  await jest.advanceTimersByTimeAsync(0);

  return {
    account,
    stop,
    hasPremium: () => isPremiumActive(entitlement.getState().entitlement, new Date()),
    async signIn(email = SAMPLE_EMAIL) {
      await services.auth.requestCode(email);
      await account.getState().signIn(email, getLoggedCode(services));
      await jest.advanceTimersByTimeAsync(0);
    },
    async setAppStatus(status) {
      services.appState.setStatus(status);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
