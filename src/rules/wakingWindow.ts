/** The length of a waking window, and how many anchors it holds. */
import { FREE_ANCHORS_PER_DAY } from './access';
import type { WakingWindow } from '../types/anchors';

export const MIN_ANCHOR_GAP_MINUTES = 45;
export const MINUTES_PER_DAY = 1440;

/** Converts `HH:mm` to minutes after midnight. */
export function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

/** An end before the start is on the next day. An end equal to the start gives 0. */
export function getWindowMinutes({ wakeStart, wakeEnd }: WakingWindow): number {
  return (parseClockTime(wakeEnd) - parseClockTime(wakeStart) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** The window's end is excluded, so 60 minutes hold two anchors and 45 minutes hold one. */
export function fitAnchorCount(window: WakingWindow, anchorsPerDay: number): number {
  return Math.min(anchorsPerDay, Math.ceil(getWindowMinutes(window) / MIN_ANCHOR_GAP_MINUTES));
}

export function capAnchorCount(anchorsPerDay: number, hasExtendedAnchors: boolean): number {
  return hasExtendedAnchors ? anchorsPerDay : Math.min(anchorsPerDay, FREE_ANCHORS_PER_DAY);
}
