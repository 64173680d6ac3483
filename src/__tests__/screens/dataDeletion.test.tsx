import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../dev/fakeServices';
import { seedSettings } from '../../../dev/seeding';
import type { Settings } from '../../types/records';
import { advanceClock, pressButton } from '../support/app';
import { deleteAllData, renderDataScreen } from '../support/dataScreen';
import { STORAGE_FIXTURE } from '../support/storage';

/** A signed-in subscriber with six anchors a day, so that signing out changes their number. */
async function renderSubscriber(settings?: Partial<Settings>): Promise<FakeServices> {
  const services = createFakeServices();
  services.keyValue.values = new Map(Object.entries(STORAGE_FIXTURE));
  await seedSettings(services, { anchorsPerDay: 6, ...settings });
  await services.tokenStore.setToken('token');
  services.server.outage = 'offline';
  services.notifications.permission = 'granted';
  await renderDataScreen({ services });
  return services;
}

describe('delete all data', () => {
  it('says that the subscription and the account remain', async () => {
    await renderSubscriber();

    await pressButton(/^Delete all data/);

    expect(
      screen.getByText(/doesn’t cancel a subscription or delete your account/),
    ).toBeOnTheScreen();
  });

  it('deletes nothing when cancelled', async () => {
    const { keyValue } = await renderSubscriber();
    const expectedValues = new Map(keyValue.values);

    await pressButton(/^Delete all data/);
    await pressButton('Cancel');

    expect(keyValue.values).toEqual(expectedValues);
  });

  it('deletes nothing when the journal lock is not passed', async () => {
    const { deviceAuth, keyValue } = await renderSubscriber({ journalLock: true });
    const expectedValues = new Map(keyValue.values);
    deviceAuth.result = 'cancelled';

    await deleteAllData();

    expect(screen.getByText(/needs unlocking first/)).toBeOnTheScreen();
    expect(keyValue.values).toEqual(expectedValues);
  });

  it('clears storage once the journal lock is passed', async () => {
    const { keyValue } = await renderSubscriber({ journalLock: true });

    await deleteAllData();

    expect(keyValue.values.has('patterns')).toBe(false);
  });

  it('clears storage and returns to onboarding', async () => {
    const { keyValue } = await renderSubscriber();

    await deleteAllData();
    await advanceClock(0);

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
    expect([...keyValue.values.keys()]).toEqual(['format-version']);
  });

  it('cancels the anchors and clears the token and temporary files before it clears storage', async () => {
    const { files, keyValue, notifications, tokenStore } = await renderSubscriber();
    expect(notifications.getPending()).not.toEqual([]);
    files.hasTemporaryFiles = true;
    keyValue.clear = () => new Promise(() => undefined);

    await deleteAllData();

    expect(notifications.getPending()).toEqual([]);
    expect(await tokenStore.getToken()).toBeNull();
    expect(files.hasTemporaryFiles).toBe(false);
  });

  it('shows a failure and can be tried again', async () => {
    const { keyValue } = await renderSubscriber();
    keyValue.rejectsWrite = (key) => key === 'patterns';
    await deleteAllData();
    expect(screen.getByText(/couldn’t all be deleted/)).toBeOnTheScreen();
    keyValue.rejectsWrite = () => false;

    await pressButton('Delete everything');

    expect(keyValue.values.has('patterns')).toBe(false);
  });
});
