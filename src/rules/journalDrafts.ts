/** What a draft holds, and when it can become an entry. */
import type { JournalDraft } from '../types/journal';
import { type JournalEntry, MAX_JOURNAL_LENGTH } from '../types/records';

/** Appends `transcript` after a single space, or directly when `text` ends in whitespace. */
export function appendTranscript(text: string, transcript: string): string {
  const words = transcript.trim();
  if (words === '') return text;
  return text === '' || /\s$/.test(text) ? `${text}${words}` : `${text} ${words}`;
}

/** Returns the length that `text` has once saved, without its surrounding whitespace. */
export function getEntryLength(text: string): number {
  return text.trim().length;
}

export function canSaveText(text: string): boolean {
  const length = getEntryLength(text);
  return length > 0 && length <= MAX_JOURNAL_LENGTH;
}

/** `entry` is null for a new entry, whose draft is worth keeping once it has text. */
export function hasUnsavedChanges(draft: JournalDraft, entry: JournalEntry | null): boolean {
  if (!entry) return getEntryLength(draft.text) > 0;
  return draft.text !== entry.text || draft.type !== entry.type;
}

/** Returns the draft of `entryId`, or without an id the latest draft of a new entry. */
export function findDraft(drafts: JournalDraft[], entryId?: string): JournalDraft | undefined {
  return drafts.filter(({ id, isNew }) => (entryId ? id === entryId : isNew)).pop();
}
