import { screen } from '@testing-library/react-native';

import { createOnboardedServices, pressButton, pressRadio, renderApp } from '../support/app';
import { adjustValue } from '../support/daily';

describe('the check-in with a screen reader', () => {
  beforeEach(async () => {
    const services = await createOnboardedServices();
    services.accessibility.setPreferences({ isScreenReaderOn: true });
    await renderApp({ services });
    await pressButton('Check in');
  });

  it('names each state with its description', () => {
    const radios = screen.getAllByRole('radio');

    expect(radios.map(({ props }) => props.accessibilityLabel)).toEqual([
      'At ease. Settled, safe, connected',
      'In flow. Alert, focused, ready',
      'Stressed. Racing, tense, on edge',
      'Drained. Heavy, numb, far away',
    ]);
  });

  it('reports only the selected state as checked', async () => {
    await pressRadio('At ease');
    await pressRadio('Stressed');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Stressed/);
  });

  it('reads the intensity as not set until it is adjusted', async () => {
    expect(screen.getByLabelText('How strong?')).toHaveAccessibilityValue({ text: 'Not set' });

    await adjustValue('How strong?', 8);

    expect(screen.getByLabelText('How strong?')).toHaveAccessibilityValue({ text: '8 of 10' });
  });

  it('reads the saved state on Today', async () => {
    await pressRadio('Stressed');
    await pressButton('Save');

    const name = /^Stressed, Checked in at 10:00\sAM\. Update$/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});
