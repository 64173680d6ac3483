import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { advanceClock, pressButton, pressRadio, typeText } from '../support/app';
import {
  buildEntries,
  createJournalServices,
  getEditorText,
  isEntryKey,
  openJournal,
  openNewEntry,
  readStoredEntries,
} from '../support/journal';

describe('a new entry', () => {
  it('is saved with its type and local date', async () => {
    const services = await createJournalServices();
    await openNewEntry(services, 'Clean sheets.');

    await pressRadio('Gratitude');
    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([
      { text: 'Clean sheets.', type: 'gratitude', localDate: '2027-03-10' },
    ]);
  });

  it('is listed even when a search was active', async () => {
    await openJournal(await createJournalServices([{ text: 'A long walk' }]));
    await typeText('Search entries', 'walk');

    await pressButton('New entry');
    await typeText('Entry text', 'Clean sheets.');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Clean sheets/ })).toBeOnTheScreen();
  });

  it('keeps Save and a way to hide the keyboard in reach while typing', async () => {
    await openNewEntry(await createJournalServices(), 'Typing');

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 300 } }));

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Hide keyboard' })).toBeOnTheScreen();
  });

  it('cannot be saved while blank', async () => {
    await openNewEntry(await createJournalServices(), ' \n ');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('is saved once after a double tap', async () => {
    const services = await createJournalServices();
    await openNewEntry(services, 'Once.');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceClock(0);

    expect(await readStoredEntries(services)).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
  });

  it('leaves a session open that started during the save', async () => {
    const services = await createJournalServices();
    await openNewEntry(services, 'Just in time.');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    act(() => services.notifications.tap('anchor-1'));
    await advanceClock(0);

    expect(screen.getByTestId('phase-label')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Entry text', { includeHiddenElements: true })).toBeNull();
  });
});

describe('the length limit', () => {
  it('saves 5,000 characters', async () => {
    const services = await createJournalServices();
    await openNewEntry(services, 'a'.repeat(5000));

    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([{ text: 'a'.repeat(5000) }]);
  });

  it('keeps a longer paste whole', async () => {
    await openNewEntry(await createJournalServices(), 'a'.repeat(5001));

    expect(getEditorText()).toHaveLength(5001);
    expect(screen.getByLabelText('Entry text').props.maxLength).toBeUndefined();
  });

  it('refuses to save a longer text, and says why', async () => {
    await openNewEntry(await createJournalServices(), 'a'.repeat(5001));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText(/An entry holds 5,000 characters/)).toBeOnTheScreen();
  });
});

describe('a saved entry', () => {
  async function openSavedEntry() {
    const services = await createJournalServices([{ text: 'A long walk' }]);
    await openJournal(services);
    await pressButton(/A long walk/);
    return services;
  }

  it('keeps its id and creation time when edited', async () => {
    const services = await openSavedEntry();

    await typeText('Entry text', 'A short walk');
    await pressButton('Save');

    expect(await readStoredEntries(services)).toEqual(
      buildEntries({ text: 'A short walk', updatedAt: new Date().toISOString() }),
    );
  });

  it('shows its edit in the list', async () => {
    await openSavedEntry();

    await typeText('Entry text', 'A short walk');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /A short walk/ })).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    const services = await openSavedEntry();

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(await readStoredEntries(services)).toEqual([]);
    expect(screen.getByText('Your reflections will appear here.')).toBeOnTheScreen();
  });

  it('is kept when the confirmation is declined', async () => {
    const services = await openSavedEntry();

    await pressButton('Delete entry');
    await pressButton('Keep it');

    expect(await readStoredEntries(services)).toHaveLength(1);
  });

  it('reports a failed deletion', async () => {
    const services = await openSavedEntry();
    services.keyValue.rejectsWrite = isEntryKey;

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(screen.getByText(/This entry couldn’t be deleted/)).toBeOnTheScreen();
  });

  it('opens on a retry after a failed read', async () => {
    const services = await createJournalServices([{ text: 'A long walk' }]);
    await openJournal(services);
    services.keyValue.rejectsRead = isEntryKey;
    await pressButton(/A long walk/);

    services.keyValue.rejectsRead = () => false;
    await pressButton('Try again');

    expect(getEditorText()).toBe('A long walk');
  });
});
