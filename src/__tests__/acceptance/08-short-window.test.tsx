import { screen } from '@testing-library/react-native';

import { createAnchorServices, listTomorrowTimes, pickWakingWindow } from '../support/anchors';
import { getSmallestGapMinutes, listTimesOutsideWindow } from '../support/anchorTimes';
import { pressButton, renderApp } from '../support/app';

it('schedules 2 of 3 anchors in 08:00 to 09:00, 45 minutes apart, and shows a notice', async () => {
  const services = await createAnchorServices({ anchorsPerDay: 3 });
  await renderApp({ services });
  await pressButton('Settings');
  await pickWakingWindow('08:00', '09:00');

  await pressButton('Save');

  const times = listTomorrowTimes(services);
  expect(times).toHaveLength(2);
  expect(getSmallestGapMinutes(times)).toBeGreaterThanOrEqual(45);
  expect(listTimesOutsideWindow(times, { wakeStart: '08:00', wakeEnd: '09:00' })).toEqual([]);
  expect(screen.getByText(/Your waking hours fit 2 reminders a day/)).toBeOnTheScreen();
});
