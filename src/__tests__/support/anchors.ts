/** Starting states, actions and measurements for tests of anchors. */
import { createOnboardedServices, pressButton, typeText } from './app';
import type { FakeServices } from '../../../dev/fakeServices';
import type { Settings } from '../../types/records';

/** A free user who has turned anchors on and allowed notifications. */
export async function createAnchorServices(settings?: Partial<Settings>): Promise<FakeServices> {
  const services = await createOnboardedServices({ anchorsOn: true, ...settings });
  services.notifications.permission = 'granted';
  return services;
}

/** Opens the editor and picks both times, without saving. */
export async function pickWakingWindow(wakeStart: string, wakeEnd: string): Promise<void> {
  await pressButton(/^I’m awake/);
  await pressButton(/^From/);
  await typeText('From', wakeStart);
  await pressButton(/^Until/);
  await typeText('Until', wakeEnd);
}

export function listPendingTimes({ notifications }: FakeServices): string[] {
  return notifications.getPending().map(({ time }) => time);
}

/** The pending times on the day after the tests' start date, whose whole window is still ahead. */
export function listTomorrowTimes(services: FakeServices): string[] {
  return listPendingTimes(services).filter((time) => time.startsWith('2027-03-11'));
}
