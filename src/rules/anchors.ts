/** Draws the random anchor times of the coming days, and selects those to schedule. */
import {
  fitAnchorCount,
  getWindowMinutes,
  MIN_ANCHOR_GAP_MINUTES,
  MINUTES_PER_DAY,
  parseClockTime,
} from './wakingWindow';
import { createWallClock } from './wallClock';
import { ANCHOR_MESSAGES } from '../data/anchorMessages';
import type { AnchorParameters, AnchorPlan, AnchorSchedule } from '../types/anchors';
import { MAX_ANCHORS_PER_DAY } from '../types/records';
import type { LocalNotification } from '../types/services/reminders';

const MINUTE_MS = 60_000;
const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;
const HORIZON_DAYS = 10;
/** iOS keeps at most 64 pending notifications. */
const MAX_PENDING_COUNT = 60;
/** Keeps the gap to the next day's first anchor when a window lasts almost 24 hours. */
const MAX_OFFSET_MINUTES = MINUTES_PER_DAY - MIN_ANCHOR_GAP_MINUTES;

/** Returns a number from 0 up to 1, excluded. */
type Random = () => number;

/** Returns ascending minutes after the start date's midnight, at least the minimum gap apart. */
function drawAnchorMinutes(parameters: AnchorParameters, random: Random): number[] {
  const count = fitAnchorCount(parameters, parameters.anchorsPerDay);
  const lastOffset = Math.min(getWindowMinutes(parameters) - 1, MAX_OFFSET_MINUTES);
  const slackMinutes = lastOffset - (count - 1) * MIN_ANCHOR_GAP_MINUTES;
  const startMinute = parseClockTime(parameters.wakeStart);
  return Array.from({ length: count }, () => Math.floor(random() * (slackMinutes + 1)))
    .sort((a, b) => a - b)
    .map((offset, index) => startMinute + offset + index * MIN_ANCHOR_GAP_MINUTES);
}

function areParametersEqual(a: AnchorParameters, b: AnchorParameters): boolean {
  return (
    a.wakeStart === b.wakeStart &&
    a.wakeEnd === b.wakeEnd &&
    a.anchorsPerDay === b.anchorsPerDay &&
    a.timeZone === b.timeZone
  );
}

/** The id derives from the time, so that scheduling an anchor twice leaves one notification. */
function getNotificationId(time: string): string {
  return `anchor-${time}`;
}

function createSchedule(date: string, times: string[]): AnchorSchedule {
  return { date, times, notificationIds: times.map(getNotificationId) };
}

/**
 * Extends `stored` to the horizon. When `parameters` differ from its own, future times are redrawn,
 * and past ones stay so that they count toward their day's limit and the minimum gap.
 */
export function updateAnchorPlan(
  stored: AnchorPlan | null,
  parameters: AnchorParameters,
  nowMs: number,
  random: Random,
): AnchorPlan {
  const clock = createWallClock(parameters.timeZone);
  const isCurrent = stored !== null && areParametersEqual(stored.parameters, parameters);
  const keptSchedules = (stored?.schedules ?? []).map(({ date, times }) =>
    createSchedule(date, isCurrent ? times : times.filter((time) => Date.parse(time) <= nowMs)),
  );
  const takenInstants = keptSchedules.flatMap(({ times }) => times.map(Date.parse));

  function isAvailable(instantMs: number): boolean {
    const gapMs = MIN_ANCHOR_GAP_MINUTES * MINUTE_MS;
    return (
      instantMs > nowMs && takenInstants.every((taken) => Math.abs(instantMs - taken) >= gapMs)
    );
  }

  function planDate(date: string): AnchorSchedule {
    const keptSchedule = keptSchedules.find((schedule) => schedule.date === date);
    if (keptSchedule && isCurrent) return keptSchedule;
    const times = [...(keptSchedule?.times ?? [])];
    for (const minute of drawAnchorMinutes(parameters, random)) {
      const instantMs = clock.toInstant(Date.parse(date) + minute * MINUTE_MS);
      if (instantMs === null || !isAvailable(instantMs)) continue;
      if (times.length >= parameters.anchorsPerDay) break;
      takenInstants.push(instantMs);
      times.push(new Date(instantMs).toISOString());
    }
    return createSchedule(date, times);
  }

  // Yesterday is included because its window may run past midnight.
  const yesterdayMs = clock.toWallTime(nowMs) - DAY_MS;
  const dates = Array.from({ length: HORIZON_DAYS + 2 }, (_, dayIndex) =>
    new Date(yesterdayMs + dayIndex * DAY_MS).toISOString().slice(0, 10),
  );
  return { parameters, schedules: dates.map(planDate) };
}

/** Rotates through the messages, so that consecutive anchors never share one. */
function selectMessage(date: string, anchorIndex: number): { title: string; body: string } {
  const position = (Date.parse(date) / DAY_MS) * MAX_ANCHORS_PER_DAY + anchorIndex;
  return ANCHOR_MESSAGES[position % ANCHOR_MESSAGES.length] ?? ANCHOR_MESSAGES[0];
}

/** Returns the notifications that should be pending at `nowMs`, earliest first. */
export function listUpcomingAnchors(plan: AnchorPlan, nowMs: number): LocalNotification[] {
  const horizonMs = nowMs + HORIZON_DAYS * DAY_MS;
  return plan.schedules
    .flatMap(({ date, times }) =>
      times.map((time, index) => ({
        id: getNotificationId(time),
        time,
        ...selectMessage(date, index),
      })),
    )
    .filter(({ time }) => Date.parse(time) > nowMs && Date.parse(time) <= horizonMs)
    .slice(0, MAX_PENDING_COUNT);
}
