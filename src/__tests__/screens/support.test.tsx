import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { DISCLAIMER } from '../../data/disclaimer';
import {
  createOnboardedServices,
  pressButton,
  pressRadio,
  relaunchApp,
  renderApp,
} from '../support/app';

const SUPPORT_BUTTON = 'Need someone to talk to?';

async function renderSupport(regionCode: string | null): Promise<FakeServices> {
  const services = await createOnboardedServices();
  services.locale.current.regionCode = regionCode;
  await renderApp({ services });
  await pressButton(SUPPORT_BUTTON);
  return services;
}

async function selectRegion(name: string): Promise<void> {
  await pressButton('Change region');
  await pressRadio(name);
}

it('shows the disclaimer', async () => {
  await renderSupport('US');

  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});

it.each([
  ['GB', 'Call 116 123', 'tel:116123'],
  ['AU', 'Call 000', 'tel:000'],
  ['US', 'Text 988', 'sms:988'],
  ['GB', 'Text SHOUT to 85258', `sms:85258${Platform.OS === 'ios' ? '&' : '?'}body=SHOUT`],
  ['BR', 'Open the site', 'https://findahelpline.com'],
])('in region %s, "%s" opens %s in one tap', async (regionCode, label, expectedUrl) => {
  const services = await renderSupport(regionCode);

  await pressButton(label);

  expect(services.links.openedUrls).toEqual([expectedUrl]);
});

it('gives general advice when the phone reports no region', async () => {
  await renderSupport(null);

  expect(screen.getByText('Call your local emergency number')).toBeOnTheScreen();
});

it('shows the number when the call cannot start', async () => {
  const services = await renderSupport('GB');
  services.links.rejectsOpening = true;

  await pressButton('Call 116 123');

  expect(screen.getByText(/You can dial 116 123 from any phone/)).toBeOnTheScreen();
});

it('keeps a selected region after a relaunch', async () => {
  const services = await renderSupport('US');
  await selectRegion('New Zealand');

  await relaunchApp({ services });
  await pressButton(SUPPORT_BUTTON);

  expect(screen.getByRole('button', { name: 'Call 1737' })).toBeOnTheScreen();
});

it('drops the numbers of the phone’s region for a user who is somewhere else', async () => {
  await renderSupport('US');

  await selectRegion('Somewhere else');

  expect(screen.queryByRole('button', { name: 'Call 911' })).toBeNull();
});

it('can follow the phone’s region again', async () => {
  await renderSupport('US');
  await selectRegion('France');

  await selectRegion('Same as my phone');

  expect(screen.getByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
});
