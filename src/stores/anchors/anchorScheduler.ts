/** Makes the system's pending notifications match the stored anchor plan. */
import { listUpcomingAnchors, updateAnchorPlan } from '../../rules/anchors';
import { ANCHORS_SLOT } from '../../storage/anchorRepository';
import type { Database } from '../../storage/database';
import type { AnchorParameters } from '../../types/anchors';
import type { NotificationService } from '../../types/services/reminders';

/** iOS rejects a time that passes while the call is on its way. */
const MIN_LEAD_TIME_MS = 2000;

export function createAnchorScheduler(
  database: Database,
  notifications: NotificationService,
): (parameters: AnchorParameters) => Promise<void> {
  // After a force stop, Android lists notifications as pending although their alarms are gone.
  // The list is therefore trusted only once this process has scheduled everything.
  let isPendingListTrusted = false;

  return async function scheduleAnchors(parameters) {
    // The plan is stored first, so that a kill part of the way through redraws nothing.
    const plan = await database.update(ANCHORS_SLOT, (stored) =>
      updateAnchorPlan(stored, parameters, Date.now(), Math.random),
    );
    const pendingIds = await notifications.listPendingIds();
    const anchors = listUpcomingAnchors(plan, Date.now());

    for (const pendingId of pendingIds) {
      if (!anchors.some(({ id }) => id === pendingId)) await notifications.cancel(pendingId);
    }
    for (const anchor of anchors) {
      const isPending = isPendingListTrusted && pendingIds.includes(anchor.id);
      const isImminent = Date.parse(anchor.time) - Date.now() < MIN_LEAD_TIME_MS;
      if (!isPending && !isImminent) await notifications.schedule(anchor);
    }
    isPendingListTrusted = true;
  };
}
