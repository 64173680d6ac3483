/** The anchor plan, and the anchor taps that have already opened a session. */
import * as v from 'valibot';

import type { Database } from './database';
import { anchorPlanSchema } from '../types/anchors';
import { idSchema } from '../types/records';

export const ANCHORS_SLOT = { key: 'anchors', schema: anchorPlanSchema };
const HANDLED_TAPS_SLOT = { key: 'handledAnchorTaps', schema: v.array(idSchema) };
/** Android replays the tap that launched the activity, which later taps may have followed. */
const MAX_HANDLED_TAP_COUNT = 30;

/** Records `notificationId` as handled, and returns false when it already was. */
export function claimAnchorTap(database: Database, notificationId: string): Promise<boolean> {
  return database.transact(async ({ read, write }) => {
    const handledIds = (await read(HANDLED_TAPS_SLOT)) ?? [];
    if (handledIds.includes(notificationId)) return false;
    await write(HANDLED_TAPS_SLOT, [...handledIds, notificationId].slice(-MAX_HANDLED_TAP_COUNT));
    return true;
  });
}
