import type { KeepAwakeService } from '../src/types/services/session';

interface FakeKeepAwake extends KeepAwakeService {
  calls: ('activate' | 'release')[];
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const calls: FakeKeepAwake['calls'] = [];
  return {
    calls,
    activate: () => void calls.push('activate'),
    release: () => void calls.push('release'),
  };
}
