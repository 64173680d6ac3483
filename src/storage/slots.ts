/** The single-value keys that several features share. */
import * as v from 'valibot';

import {
  entitlementSchema,
  milestoneUnlocksSchema,
  patternSchema,
  sessionSchema,
  settingsSchema,
} from '../types/records';

export const SETTINGS_SLOT = { key: 'settings', schema: settingsSchema };
export const PATTERNS_SLOT = { key: 'patterns', schema: v.array(patternSchema) };
export const MILESTONES_SLOT = { key: 'milestones', schema: milestoneUnlocksSchema };
export const ENTITLEMENT_SLOT = { key: 'entitlement', schema: entitlementSchema };
/** The running session as it would be saved now; found at launch only after a kill. */
export const CHECKPOINT_SLOT = { key: 'checkpoint', schema: sessionSchema };
