import { createAnchorServices, listPendingTimes, pickWakingWindow } from '../support/anchors';
import { getSmallestGapMinutes, listTimesOutsideWindow } from '../support/anchorTimes';
import { pressButton, relaunchApp, renderApp } from '../support/app';

describe('the app stays closed for 3 days', () => {
  async function launchAndWaitThreeDays() {
    jest.setSystemTime(new Date('2027-03-10T07:00Z'));
    const services = await createAnchorServices();
    await renderApp({ services });
    jest.setSystemTime(new Date('2027-03-13T07:00Z'));
    return services;
  }

  it('delivers three anchors on each day', async () => {
    const services = await launchAndWaitThreeDays();

    const days = services.notifications.getDelivered().map(({ time }) => time.slice(8, 10));

    expect(days).toEqual(['10', '10', '10', '11', '11', '11', '12', '12', '12']);
  });

  it('adds the missing days, with no duplicates, when it is opened twice', async () => {
    const services = await launchAndWaitThreeDays();
    const remainingTimes = listPendingTimes(services);

    await relaunchApp({ services });
    await relaunchApp({ services });

    const times = listPendingTimes(services);
    expect(times).toHaveLength(30);
    expect(times.slice(0, 21)).toEqual(remainingTimes);
    expect(getSmallestGapMinutes(times)).toBeGreaterThanOrEqual(45);
  });
});

describe('anchors stay inside the window and 45 minutes apart', () => {
  function expectValidTimes(times: string[], window: Parameters<typeof listTimesOutsideWindow>[1]) {
    expect(times.length).toBeGreaterThanOrEqual(27);
    expect(listTimesOutsideWindow(times, window)).toEqual([]);
    expect(getSmallestGapMinutes(times)).toBeGreaterThanOrEqual(45);
  }

  it('in a window from 22:00 to 06:00', async () => {
    const window = { wakeStart: '22:00', wakeEnd: '06:00' };
    const services = await createAnchorServices(window);

    await renderApp({ services });

    expectValidTimes(listPendingTimes(services), window);
  });

  it('after the window shrinks', async () => {
    const services = await createAnchorServices();
    await renderApp({ services });
    await pressButton('Settings');
    await pickWakingWindow('12:00', '14:00');

    await pressButton('Save');

    expectValidTimes(listPendingTimes(services), { wakeStart: '12:00', wakeEnd: '14:00' });
  });

  it.each([
    ['forward', '2027-03-10T12:00Z'],
    ['back', '2027-11-03T12:00Z'],
  ])('on the night when the clocks go %s', async (_direction, now) => {
    jest.setSystemTime(new Date(now));
    const window = { wakeStart: '01:15', wakeEnd: '03:15', timeZone: 'America/New_York' };
    const services = await createAnchorServices({ wakeStart: '01:15', wakeEnd: '03:15' });
    services.locale.current.timeZone = window.timeZone;

    await renderApp({ services });

    expectValidTimes(listPendingTimes(services), window);
  });
});
