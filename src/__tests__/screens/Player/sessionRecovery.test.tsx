import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  pressButton,
  pressRadio,
  relaunchApp,
  setAppStatus,
} from '../../support/app';
import { readSessions, renderSos, suspendTimers } from '../../support/player';

it('saves a killed session with its last checkpointed time', async () => {
  const services = await renderSos();
  await advanceClock(42_000);

  await relaunchApp({ services });

  expect(await readSessions(services)).toMatchObject([
    { calmSeconds: 40, breaths: 4, completed: true },
  ]);
});

it('saves a killed session once', async () => {
  const services = await renderSos();
  await advanceClock(6000);

  await relaunchApp({ services });
  await relaunchApp({ services });

  expect(await readSessions(services)).toHaveLength(1);
});

it('checkpoints when the app goes to the background', async () => {
  const services = await renderSos();
  await advanceClock(7000);
  await setAppStatus(services, 'background');

  await relaunchApp({ services });

  expect(await readSessions(services)).toMatchObject([{ calmSeconds: 7 }]);
});

it('checkpoints on pause', async () => {
  const services = await renderSos();
  await advanceClock(7000);
  await pressButton('Pause');

  await relaunchApp({ services });

  expect(await readSessions(services)).toMatchObject([{ calmSeconds: 7 }]);
});

it('keeps the picked state when a checkpoint could not be removed', async () => {
  const services = await renderSos();
  services.keyValue.rejectsWrite = (key) => key === 'checkpoint';
  await suspendTimers(180_000);
  await pressRadio('At ease');
  services.keyValue.rejectsWrite = () => false;

  await relaunchApp({ services });

  expect(await readSessions(services)).toMatchObject([{ calmSeconds: 180, postState: 'ventral' }]);
});

it('catches up on unlock, before any timer fires', async () => {
  const services = await renderSos();
  await setAppStatus(services, 'background');
  jest.setSystemTime(Date.now() + 600_000);

  await setAppStatus(services, 'active');

  expect(screen.getByTestId('summary-breaths')).toHaveTextContent('20');
});

describe('after a failed save', () => {
  async function failSave() {
    const services = await renderSos();
    services.keyValue.rejectsWrite = (key) => key.startsWith('sessions:');
    await suspendTimers(180_000);
    services.keyValue.rejectsWrite = () => false;
    return services;
  }

  it('saves on Try again', async () => {
    const services = await failSave();

    await pressButton('Try again');

    expect(await readSessions(services)).toHaveLength(1);
    expect(screen.queryByText(/couldn’t be saved/)).toBeNull();
  });

  it('saves with the next session', async () => {
    const services = await failSave();

    await pressButton('Go again');
    await pressButton('End');

    expect(await readSessions(services)).toHaveLength(2);
  });

  it('saves at the next launch', async () => {
    const services = await failSave();

    await relaunchApp({ services });

    expect(await readSessions(services)).toMatchObject([{ calmSeconds: 180 }]);
  });
});
