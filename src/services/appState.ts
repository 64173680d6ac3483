import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateService, AppStatus } from '../types/services/system';

/** iOS can report `unknown` during launch, when the app is about to be active. */
function toAppStatus(status: AppStateStatus): AppStatus {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const appState: AppStateService = {
  getStatus: () => toAppStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(toAppStatus(status)),
    );
    return () => subscription.remove();
  },
};
