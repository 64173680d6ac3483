/** The signed-in user, and every request that can change the cached entitlement. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { startEntitlementSync } from './entitlementSync';
import { isPremiumActive } from '../../rules/access';
import { type Account, ACCOUNT_SLOT } from '../../storage/accountSlot';
import { AccountError, hasErrorCode } from '../../types/accountError';
import type { Entitlement } from '../../types/records';
import type { Unsubscribe } from '../../types/services/system';
import type { StoreDependencies } from '../coreStores';

interface AccountState {
  /** `expired` means that `account` has no valid token and must sign in again. */
  status: 'signedOut' | 'signedIn' | 'expired';
  /** A new object on each sign-in, so its identity tells whether an answer is still current. */
  account: Account | null;
  signIn(email: string, code: string): Promise<void>;
  /** Works offline and never rejects: clears the token and the cached entitlement. */
  signOut(): Promise<void>;
  /** Buys nothing when the account already has an active plan. */
  purchasePlan(planId: string): Promise<void>;
  /** Resolves to whether premium is active. A rejection leaves the cache unchanged. */
  restorePurchases(): Promise<boolean>;
  deleteAccount(): Promise<void>;
  start(): Unsubscribe;
}

export type AccountStore = StoreApi<AccountState>;

export function createAccountStore(dependencies: StoreDependencies): AccountStore {
  const { services, database, device, entitlement: cache } = dependencies;
  const { auth, billing, tokenStore } = services;
  let isLoaded = false;
  let latestCheckedAtMs = 0;

  return createStore<AccountState>((set, get, store) => {
    function changeAccount(account: Account | null): void {
      isLoaded = true;
      latestCheckedAtMs = 0;
      set({ account, status: account ? 'signedIn' : 'signedOut' });
    }

    async function loadAccount(): Promise<void> {
      try {
        const account = await database.read(ACCOUNT_SLOT);
        if (isLoaded) return;
        changeAccount(account);
        // The iOS keychain survives a reinstall, and the account record does not.
        if (!account) await tokenStore.clearToken();
      } catch {
        // A rejected read proves nothing, so the token stays until the next foregrounding.
      }
    }

    /** Ignores an answer for an earlier sign-in, for another user, or older than the last one. */
    async function cacheAnswer(account: Account | null, answer: Entitlement): Promise<void> {
      const checkedAtMs = Date.parse(answer.checkedAt);
      const isCurrentUser = account === get().account && answer.userId === account?.userId;
      if (!isCurrentUser || checkedAtMs < latestCheckedAtMs) return;
      latestCheckedAtMs = checkedAtMs;
      await cache.getState().setEntitlement(answer);
    }

    function expireSignIn(account: Account | null): void {
      if (account && account === get().account) set({ status: 'expired' });
    }

    async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
      const { account } = get();
      try {
        return await request();
      } catch (error) {
        if (hasErrorCode(error, 'unauthorized')) expireSignIn(account);
        throw error;
      }
    }

    /** Resolves to whether premium is active afterwards. */
    async function requestEntitlement(request: () => Promise<Entitlement>): Promise<boolean> {
      const { account } = get();
      await cacheAnswer(account, await sendRequest(request));
      return isPremiumActive(cache.getState().entitlement, new Date());
    }

    /** Removing either the record or the token is enough for the next launch to be signed out. */
    async function clearSignIn(): Promise<void> {
      changeAccount(null);
      await Promise.allSettled([
        cache.getState().setEntitlement(null),
        database.remove(ACCOUNT_SLOT),
        tokenStore.clearToken(),
      ]);
    }

    return {
      status: 'signedOut',
      account: null,
      async signIn(email, code) {
        const { token, userId } = await auth.verifyCode(email, code);
        const account = { userId, email };
        const cached = cache.getState().entitlement;
        if (cached && cached.userId !== userId) await cache.getState().setEntitlement(null);
        try {
          // The record goes first: its write rejects once all data is deleted, leaving no token.
          await database.write(ACCOUNT_SLOT, account);
          await tokenStore.setToken(token);
        } catch {
          throw new AccountError('storageFailed');
        }
        changeAccount(account);
      },
      async signOut() {
        const token = await tokenStore.getToken().catch(() => null);
        await clearSignIn();
        // Not awaited. Offline, the server's copy of the token is left to expire.
        if (token) auth.signOut(token).catch(() => undefined);
      },
      async purchasePlan(planId) {
        const { account } = get();
        const isActive = await requestEntitlement(() => billing.getEntitlement());
        if (isActive || account !== get().account) return;
        await requestEntitlement(() => billing.purchase(planId));
      },
      restorePurchases: () => requestEntitlement(() => billing.restore()),
      async deleteAccount() {
        const { account } = get();
        await sendRequest(() => auth.deleteAccount());
        if (account === get().account) await clearSignIn();
      },
      start() {
        let stopSync: Unsubscribe | undefined;

        function restartSync(): void {
          stopSync?.();
          if (!isLoaded) return void loadAccount();
          const { account, status } = get();
          if (status !== 'signedIn' || device.getState().appStatus === 'background') return;
          stopSync = startEntitlementSync(services, {
            onEntitlement: (answer) => void cacheAnswer(account, answer),
            onUnauthorized: () => expireSignIn(account),
          });
        }

        const unsubscribeAccount = store.subscribe(restartSync);
        const unsubscribeDevice = device.subscribe(({ appStatus }, previous) => {
          const wasInBackground = previous.appStatus === 'background';
          if ((appStatus === 'background') !== wasInBackground) restartSync();
        });
        restartSync();

        return () => {
          unsubscribeAccount();
          unsubscribeDevice();
          stopSync?.();
        };
      },
    };
  });
}
