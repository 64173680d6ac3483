/** Journal drafts and list filters. */
import * as v from 'valibot';

import { idSchema, type JournalEntry, journalEntrySchema, type JournalEntryType } from './records';

export type EntryContent = Pick<JournalEntry, 'type' | 'text' | 'viaVoice'>;

export const journalDraftSchema = v.object({
  /** The id of the entry that is being edited, or that saving will create. */
  id: idSchema,
  isNew: v.boolean(),
  type: journalEntrySchema.entries.type,
  /** May exceed the entry limit, so that pasted or dictated text is never cut. */
  text: v.string(),
  viaVoice: v.boolean(),
});
export type JournalDraft = v.InferOutput<typeof journalDraftSchema>;

export interface EntryFilter {
  query: string;
  type: JournalEntryType | 'all';
}
