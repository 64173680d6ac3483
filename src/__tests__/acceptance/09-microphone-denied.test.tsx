import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/app';
import { createJournalServices, openNewEntry, readStoredEntries } from '../support/journal';

describe('with microphone permission denied', () => {
  it('disables the microphone and explains why', async () => {
    const services = await createJournalServices();
    services.speech.permission = 'denied';

    await openNewEntry(services);

    expect(screen.getByRole('button', { name: 'Microphone' })).toBeDisabled();
    expect(screen.getByText(/Voice needs microphone and speech access/)).toBeOnTheScreen();
  });

  it('saves a typed entry', async () => {
    const services = await createJournalServices();
    services.speech.permission = 'denied';
    await openNewEntry(services, 'Typed by hand.');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Typed by hand\./ })).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toMatchObject([
      { text: 'Typed by hand.', viaVoice: false },
    ]);
  });
});
