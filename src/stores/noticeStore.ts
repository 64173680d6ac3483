/** Short messages shown over the current screen, one at a time. */
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Notice {
  message: string;
  /** An `achievement` waits until no session is open. */
  kind: 'info' | 'error' | 'achievement';
}

interface NoticeState {
  queue: Notice[];
  /** Ignores a notice whose message is already queued. */
  showNotice(notice: Notice): void;
  dismissNotice(notice: Notice): void;
}

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore(): NoticeStore {
  return createStore<NoticeState>((set, get) => ({
    queue: [],
    showNotice(notice) {
      const { queue } = get();
      if (queue.some(({ message }) => message === notice.message)) return;
      set({ queue: [...queue, notice] });
    },
    dismissNotice(notice) {
      set({ queue: get().queue.filter((queued) => queued !== notice) });
    },
  }));
}

export function showError(notices: NoticeStore, message: string): void {
  notices.getState().showNotice({ message, kind: 'error' });
}

export function showReadError(notices: NoticeStore): void {
  showError(notices, 'Some of your data couldn’t be read. It is still on your phone, unchanged.');
}
