import type { FakeServices } from '../../../dev/fakeServices';
import { openDatabase, seedEntitlement } from '../../../dev/seeding';
import { ANCHORS_SLOT } from '../../storage/anchorRepository';
import { SETTINGS_SLOT } from '../../storage/slots';
import { createStores, loadLaunchState, startStores, type Stores } from '../../stores/createStores';
import { createAnchorServices, listPendingTimes, listTomorrowTimes } from '../support/anchors';
import { listTimesOutsideWindow } from '../support/anchorTimes';

const HOUR_MS = 3_600_000;
let stopStores: () => void;

afterEach(() => stopStores());

async function launchStores(services: FakeServices): Promise<Stores> {
  const stores = createStores(services, () => undefined);
  await loadLaunchState(stores);
  stopStores = startStores(stores);
  await jest.advanceTimersByTimeAsync(0);
  return stores;
}

async function relaunchStores(services: FakeServices): Promise<Stores> {
  stopStores();
  return launchStores(services);
}

async function returnToForeground({ appState }: FakeServices): Promise<void> {
  appState.setStatus('background');
  appState.setStatus('active');
  await jest.advanceTimersByTimeAsync(0);
}

it('stores the time and notification id of each pending anchor', async () => {
  const services = await createAnchorServices();

  await launchStores(services);

  const plan = await openDatabase(services).read(ANCHORS_SLOT);
  const pending = services.notifications.getPending().filter(({ time }) => time.includes('03-11'));
  expect(pending).toHaveLength(3);
  expect(plan?.schedules).toContainEqual({
    date: '2027-03-11',
    times: pending.map(({ time }) => time),
    notificationIds: pending.map(({ id }) => id),
  });
});

it('schedules nothing again on foregrounding when the pending list is complete', async () => {
  const services = await createAnchorServices();
  await launchStores(services);
  const schedule = jest.spyOn(services.notifications, 'schedule');

  await returnToForeground(services);

  expect(schedule).not.toHaveBeenCalled();
});

it('restores anchors that the system dropped, at their original times', async () => {
  const services = await createAnchorServices();
  await launchStores(services);
  const expectedTimes = listPendingTimes(services);
  await services.notifications.cancelAll();

  await returnToForeground(services);

  expect(listPendingTimes(services)).toEqual(expectedTimes);
});

it('schedules every anchor again on launch, since a force stop leaves them listed', async () => {
  const services = await createAnchorServices();
  await launchStores(services);
  const schedule = jest.spyOn(services.notifications, 'schedule');

  await relaunchStores(services);

  expect(schedule).toHaveBeenCalledTimes(listPendingTimes(services).length);
});

it('extends the horizon at midnight while the app stays open', async () => {
  const services = await createAnchorServices({ wakeStart: '11:00' });
  await launchStores(services);
  expect(listPendingTimes(services).at(-1)).toContain('2027-03-19');

  await jest.advanceTimersByTimeAsync(14 * HOUR_MS);

  expect(listPendingTimes(services).at(-1)).toContain('2027-03-20');
});

it('redraws in the new time zone after travel', async () => {
  const services = await createAnchorServices();
  await launchStores(services);
  services.locale.current.timeZone = 'Pacific/Auckland';

  await returnToForeground(services);

  const window = { wakeStart: '08:00', wakeEnd: '22:00', timeZone: 'Pacific/Auckland' };
  expect(listPendingTimes(services).length).toBeGreaterThanOrEqual(27);
  expect(listTimesOutsideWindow(listPendingTimes(services), window)).toEqual([]);
});

it('caps anchors at 3 when the plan expires, and keeps the setting', async () => {
  const services = await createAnchorServices({ anchorsPerDay: 6 });
  await seedEntitlement(services, { expiresAt: new Date(Date.now() + HOUR_MS / 2).toISOString() });
  const stores = await launchStores(services);
  expect(listTomorrowTimes(services)).toHaveLength(6);

  await jest.advanceTimersByTimeAsync(HOUR_MS / 2);

  expect(listTomorrowTimes(services)).toHaveLength(3);
  expect(stores.settings.getState().settings.anchorsPerDay).toBe(6);
});

it('applies the last of several quick changes', async () => {
  const services = await createAnchorServices();
  const { updateSettings } = (await launchStores(services)).settings.getState();

  void updateSettings({ anchorsPerDay: 1 });
  void updateSettings({ anchorsOn: false });
  void updateSettings({ anchorsOn: true, anchorsPerDay: 2 });
  await jest.advanceTimersByTimeAsync(0);

  expect(listTomorrowTimes(services)).toHaveLength(2);
});

it.each([SETTINGS_SLOT.key, ANCHORS_SLOT.key])(
  'leaves pending anchors alone when the read of %s rejects',
  async (rejectedKey) => {
    const services = await createAnchorServices();
    await launchStores(services);
    const expectedTimes = listPendingTimes(services);
    services.keyValue.rejectsRead = (key) => key === rejectedKey;

    await relaunchStores(services);

    expect(listPendingTimes(services)).toEqual(expectedTimes);
  },
);

it('replaces the pending anchors when the stored plan is damaged', async () => {
  const services = await createAnchorServices();
  await launchStores(services);
  services.keyValue.values.set(ANCHORS_SLOT.key, '{"parameters":');

  await relaunchStores(services);

  expect(listTomorrowTimes(services)).toHaveLength(3);
});

it('cancels anchors that are still being scheduled', async () => {
  const services = await createAnchorServices({ anchorsOn: false });
  const { anchors, settings } = await launchStores(services);
  void settings.getState().updateSettings({ anchorsOn: true });

  await anchors.getState().cancelAnchors();
  await jest.advanceTimersByTimeAsync(0);

  expect(listPendingTimes(services)).toEqual([]);
});
