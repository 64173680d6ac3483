/** Unsaved journal text: at most one draft per entry, least recently changed first. */
import * as v from 'valibot';

import { journalDraftSchema } from '../types/journal';

export const DRAFT_SLOT = { key: 'drafts', schema: v.array(journalDraftSchema) };
