/** The anchor plan, and the last anchor tap that opened a session. */
import type { Database } from './database';
import { anchorPlanSchema } from '../types/anchors';
import { idSchema } from '../types/records';

export const ANCHORS_SLOT = { key: 'anchors', schema: anchorPlanSchema };
const HANDLED_TAP_SLOT = { key: 'handledAnchorTap', schema: idSchema };

/** Records `notificationId` as handled, and returns false when it already was. */
export function claimAnchorTap(database: Database, notificationId: string): Promise<boolean> {
  return database.transact(async ({ read, write }) => {
    if ((await read(HANDLED_TAP_SLOT)) === notificationId) return false;
    await write(HANDLED_TAP_SLOT, notificationId);
    return true;
  });
}
