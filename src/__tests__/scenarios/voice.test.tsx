import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { advanceClock, pressButton, relaunchApp, setAppStatus } from '../support/app';
import {
  createJournalServices,
  getEditorText,
  openNewEntry,
  readStoredEntries,
} from '../support/journal';

const NOTICE = /Your audio may leave this phone/;

async function startDictation(typedText?: string): Promise<FakeServices> {
  const services = await createJournalServices();
  services.speech.script = '';
  await openNewEntry(services, typedText);
  await pressButton('Microphone');
  return services;
}

async function emitEvents(emit: () => void): Promise<void> {
  act(emit);
  await advanceClock(0);
}

describe('transcript', () => {
  it('keeps typed text, a final and an unfinished partial once, in order, with single spaces', async () => {
    const { speech } = await startDictation('Typed first. ');

    await emitEvents(() => {
      speech.emitPartial('then spo');
      speech.emitFinal('Then spoken.');
      speech.emitPartial(' And more');
      speech.emitEnd();
    });

    expect(getEditorText()).toBe('Typed first. Then spoken. And more');
  });

  it('keeps the partial of a segment whose final is empty', async () => {
    const { speech } = await startDictation();

    await emitEvents(() => {
      speech.emitPartial('First');
      speech.emitFinal('');
      speech.emitPartial('second');
      speech.emitEnd();
    });

    expect(getEditorText()).toBe('First second');
  });

  it('streams partial results while listening', async () => {
    const { speech } = await startDictation('Typed.');

    await emitEvents(() => speech.emitPartial('I noticed'));

    expect(screen.getByText('Typed. I noticed')).toBeOnTheScreen();
  });

  it('keeps dictated text beyond the length limit', async () => {
    const { speech } = await startDictation('a'.repeat(4998));

    await emitEvents(() => {
      speech.emitFinal('one more');
      speech.emitEnd();
    });

    expect(getEditorText()).toBe(`${'a'.repeat(4998)} one more`);
  });

  it('saves the partial as a spoken entry when Save is pressed while listening', async () => {
    const services = await startDictation();
    await emitEvents(() => services.speech.emitPartial('Still talking'));

    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([
      { text: 'Still talking', viaVoice: true },
    ]);
  });

  it('keeps the partial after a kill', async () => {
    const services = await startDictation();
    await emitEvents(() => services.speech.emitPartial('Still talking'));

    await relaunchApp({ services });
    await pressButton('Journal');

    expect(screen.getByRole('button', { name: /Still talking/ })).toBeOnTheScreen();
  });

  it('keeps the partial and offers typing when recognition fails', async () => {
    const { speech } = await startDictation();

    await emitEvents(() => {
      speech.emitPartial('Half a thought');
      speech.emitError('unavailable');
    });

    expect(getEditorText()).toBe('Half a thought');
    expect(screen.getByText('Voice unavailable, type instead.')).toBeOnTheScreen();
  });
});

describe('stopping', () => {
  it('takes the final result that arrives after the stop', async () => {
    const { speech } = await startDictation();
    speech.stop = () => undefined;
    await emitEvents(() => speech.emitPartial('all dun'));

    await pressButton('Stop microphone');
    await emitEvents(() => {
      speech.emitFinal('All done.');
      speech.emitEnd();
    });

    expect(getEditorText()).toBe('All done.');
  });

  it('aborts a recognizer that does not end within 3 seconds', async () => {
    const { speech } = await startDictation();
    speech.stop = () => undefined;

    await pressButton('Stop microphone');
    await advanceClock(3000);

    expect(speech.activeRecognizer).toBeNull();
  });

  it('stops when the editor closes', async () => {
    const { speech } = await startDictation();

    await pressButton('Close');

    expect(speech.activeRecognizer).toBeNull();
  });

  it('stops when an anchor opens a session above the editor', async () => {
    const { speech, notifications } = await startDictation();

    await emitEvents(() => notifications.tap('anchor-1'));

    expect(speech.activeRecognizer).toBeNull();
  });

  it('stops when the app goes to the background', async () => {
    const services = await startDictation();

    await setAppStatus(services, 'background');

    expect(services.speech.activeRecognizer).toBeNull();
  });
});

describe('permission', () => {
  it('disables the microphone when the prompt is refused', async () => {
    const services = await createJournalServices();
    services.speech.grantsPermission = false;
    await openNewEntry(services);

    await pressButton('Microphone');

    expect(screen.getByRole('button', { name: 'Microphone' })).toBeDisabled();
  });

  it('enables the microphone after access is granted in system settings', async () => {
    const services = await createJournalServices();
    services.speech.permission = 'denied';
    await openNewEntry(services);

    await pressButton('Open settings');
    await setAppStatus(services, 'background');
    services.speech.permission = 'granted';
    await setAppStatus(services, 'active');

    expect(services.links.openedUrls).toEqual(['app-settings:']);
    expect(screen.getByRole('button', { name: 'Microphone' })).toBeEnabled();
  });
});

describe('notice that audio may leave the phone', () => {
  async function openNotice(): Promise<FakeServices> {
    const services = await createJournalServices();
    services.speech.isOnDevice = false;
    await openNewEntry(services);
    await pressButton('Microphone');
    return services;
  }

  it('is skipped when recognition runs on the device', async () => {
    const { speech } = await startDictation();

    expect(speech.activeRecognizer).toEqual({ languageTag: 'en-US', isOnDevice: true });
  });

  it('appears before anything is recorded', async () => {
    const { speech } = await openNotice();

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    expect(speech.activeRecognizer).toBeNull();
  });

  it('appears again after it was declined', async () => {
    await openNotice();

    await pressButton('Type instead');
    await pressButton('Microphone');

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('starts dictation when accepted', async () => {
    const { speech } = await openNotice();

    await pressButton('Use voice');

    expect(speech.activeRecognizer).toMatchObject({ isOnDevice: false });
  });

  it('is not shown on a later launch once accepted', async () => {
    const services = await openNotice();
    await pressButton('Use voice');

    await relaunchApp({ services });
    await pressButton('Journal');
    await pressButton('New entry');
    await pressButton('Microphone');

    expect(screen.getByText('Listening… tap to stop')).toBeOnTheScreen();
  });
});
