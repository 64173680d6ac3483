import { useAppStore } from './appContext';
import type { Formatters } from '../rules/formatting';

export function useFormatters(): Formatters {
  return useAppStore('device', (state) => state.formatters);
}
