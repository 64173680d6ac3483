/** Gives components the services that the entry point handed in, and the stores. */
import { createContext, useContext } from 'react';
import { type ExtractState, type StoreApi, useStore } from 'zustand';

import type { Stores } from '../stores/createStores';
import type { Services } from '../types/services';

interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppContext is missing; render this component inside App');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}

type StoreStates = { [Name in keyof Stores]: ExtractState<Stores[Name]> };

/** Subscribes to one value of a store. `selector` must return a stable reference or a primitive. */
export function useAppStore<Name extends keyof Stores, Value>(
  name: Name,
  selector: (state: StoreStates[Name]) => Value,
): Value {
  const stores: { [Key in keyof Stores]: StoreApi<StoreStates[Key]> } = useStores();
  return useStore<StoreApi<StoreStates[Name]>, Value>(stores[name], selector);
}
