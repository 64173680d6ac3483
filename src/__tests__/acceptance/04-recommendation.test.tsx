import { screen } from '@testing-library/react-native';

import { createOnboardedServices, renderApp } from '../support/app';
import { checkIn, getRecommendationTitle } from '../support/daily';

it.each([10, 22])(
  'recommends active exhale after a stressed check-in of intensity 8 at %i:00',
  async (hour) => {
    jest.setSystemTime(new Date(2027, 2, 10, hour));
    await renderApp({ services: await createOnboardedServices() });
    expect(screen.getByText('No check-in yet today.')).toBeOnTheScreen();

    await checkIn('Stressed', 8);

    expect(getRecommendationTitle()).toBe('Active exhale');
  },
);
