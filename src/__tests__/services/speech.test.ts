import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createFakeServices } from '../../../dev/fakeServices';
import { createSpeechService } from '../../services/speech';
import { createStoreDependencies } from '../../stores/coreStores';
import { createDictationStore } from '../../stores/journal/dictationStore';
import { createEntryEditorStore } from '../../stores/journal/entryEditorStore';
import { createJournalDraftStore } from '../../stores/journal/journalDraftStore';
import { createJournalStore } from '../../stores/journal/journalStore';

type NativeEvent = [name: string, payload?: unknown];

const mockListeners = new Set<{ name: string; listener(payload: unknown): void }>();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener(name: string, listener: (payload: unknown) => void) {
      const subscription = { name, listener };
      mockListeners.add(subscription);
      return { remove: () => mockListeners.delete(subscription) };
    },
    getAudioSessionCategoryAndOptionsIOS: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getSupportedLocales: jest.fn(),
    requestPermissionsAsync: async () => ({ granted: true }),
    setAudioSessionActiveIOS: jest.fn(),
    setCategoryIOS: jest.fn(),
    start: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
  },
}));

const recognition = jest.mocked(ExpoSpeechRecognitionModule);
const getAudioSession = recognition.getAudioSessionCategoryAndOptionsIOS;
const LOCALES = ['de-AT', 'de-DE', 'en-AE', 'en-GB', 'en-US', 'ja-JP'];
const END: NativeEvent = ['end', null];

function createResult(isFinal: boolean, transcript?: string): NativeEvent {
  return ['result', { isFinal, results: transcript === undefined ? [] : [{ transcript }] }];
}

const createPartial = (transcript: string): NativeEvent => createResult(false, transcript);
const createFinal = (transcript?: string): NativeEvent => createResult(true, transcript);
const createError = (error: string): NativeEvent => ['error', { error, message: '' }];

function emitEvents(events: NativeEvent[]): void {
  for (const [eventName, payload] of events) {
    const subscriptions = [...mockListeners].filter(({ name }) => name === eventName);
    subscriptions.forEach(({ listener }) => listener(payload));
  }
}

/** Dictates into a blank editor, with the real service under the real stores. */
async function replayDictation(events: NativeEvent[]) {
  const core = createStoreDependencies(createFakeServices());
  const editor = createEntryEditorStore(
    {
      journal: createJournalStore(core),
      journalDraft: createJournalDraftStore(core),
      createId: core.services.createId,
    },
    {},
  );
  const dictation = createDictationStore({ ...core, editor, speech: createSpeechService() });
  await editor.getState().load();
  await dictation.getState().start();
  emitEvents(events);
  const { status, error } = dictation.getState();
  return { status, error, text: editor.getState().draft.text };
}

beforeEach(() => {
  jest.resetAllMocks();
  mockListeners.clear();
  recognition.supportsOnDeviceRecognition.mockReturnValue(true);
  recognition.getSupportedLocales.mockResolvedValue({
    locales: LOCALES,
    installedLocales: LOCALES,
  });
  getAudioSession.mockReturnValue({
    category: 'soloAmbient',
    categoryOptions: [],
    mode: 'default',
  });
});

describe('event sequences', () => {
  it.each<[string, NativeEvent[]]>([
    [
      'iOS 17: cumulative partials and one final',
      [createPartial('One'), createPartial('One two'), createFinal('One. Two.'), END],
    ],
    [
      'iOS 18: several finals with leading spaces, the last one empty',
      [createFinal('One.'), createPartial(' Two'), createFinal(' Two.'), createFinal(), END],
    ],
    [
      'iOS 18: no match after a partial',
      [createFinal('One.'), createPartial(' Two.'), ['nomatch'], END],
    ],
    [
      'Android 13: separate segments with no space',
      [createPartial('one'), createFinal('One.'), createPartial('two'), createFinal('Two.'), END],
    ],
    [
      'Android 13: a segment with no match, then another',
      [createPartial('One.'), ['nomatch'], createPartial('two'), createFinal('Two.'), END],
    ],
    ['Android 12: an end after one final', [createPartial('one'), createFinal('One. Two.'), END]],
  ])('%s', async (_name, events) => {
    expect(await replayDictation(events)).toEqual({
      status: 'idle',
      error: null,
      text: 'One. Two.',
    });
  });

  it.each([
    ['aborted', null],
    ['no-speech', null],
    ['speech-timeout', null],
    ['interrupted', null],
    ['network', 'unavailable'],
    ['language-not-supported', 'unavailable'],
    ['service-not-allowed', 'unavailable'],
    ['not-allowed', 'denied'],
  ])('reports the error code %s as %s and keeps the partial', async (code, error) => {
    const result = await replayDictation([createPartial('One'), createError(code), END]);

    expect(result).toEqual({ status: 'idle', error, text: 'One' });
  });

  it('stops after the iOS setup error that has no end event', async () => {
    expect(await replayDictation([createError('not-allowed')])).toMatchObject({ status: 'idle' });
  });

  it('leaves no listener after the end', async () => {
    await replayDictation([END]);

    expect(mockListeners.size).toBe(0);
  });
});

describe('recognizer', () => {
  it('requires on-device recognition when the language is installed', async () => {
    await replayDictation([END]);

    expect(recognition.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: 'en-US', requiresOnDeviceRecognition: true }),
    );
  });

  it.each([
    ['en-DE', 'en-US'],
    ['de-LU', 'de-DE'],
    ['ja-US', 'ja-JP'],
    ['cy-GB', 'cy-GB'],
  ])('uses for the unlisted tag %s the server recognizer %s', async (phoneTag, languageTag) => {
    const recognizer = await createSpeechService().findRecognizer(phoneTag);

    expect(recognizer).toEqual({ languageTag, isOnDevice: false });
  });

  it('is not on-device when the phone lacks support', async () => {
    recognition.supportsOnDeviceRecognition.mockReturnValue(false);

    expect(await createSpeechService().findRecognizer('en-GB')).toMatchObject({
      isOnDevice: false,
    });
  });

  it('is not on-device when the languages cannot be listed', async () => {
    recognition.getSupportedLocales.mockRejectedValue(new Error('error_14'));

    expect(await createSpeechService().findRecognizer('en-GB')).toMatchObject({
      isOnDevice: false,
    });
  });
});

describe('permission', () => {
  it.each([
    { granted: true, canAskAgain: true, expected: 'granted' },
    { granted: false, canAskAgain: true, expected: 'undetermined' },
    { granted: false, canAskAgain: false, expected: 'denied' },
  ])('is $expected for granted $granted and canAskAgain $canAskAgain', async (response) => {
    (recognition.getPermissionsAsync as jest.Mock).mockResolvedValue(response);

    expect(await createSpeechService().getPermission()).toBe(response.expected);
  });
});

describe('audio session', () => {
  afterEach(() => jest.restoreAllMocks());

  async function endDictation(platform: 'ios' | 'android', category: 'playAndRecord' | 'playback') {
    jest.replaceProperty(Platform, 'OS', platform);
    await replayDictation([]);
    getAudioSession.mockReturnValue({ category, categoryOptions: [], mode: 'measurement' });
    emitEvents([END]);
  }

  it('is restored and released on iOS', async () => {
    await endDictation('ios', 'playAndRecord');

    expect(recognition.setCategoryIOS).toHaveBeenCalledWith(
      expect.objectContaining({ category: 'soloAmbient', mode: 'default' }),
    );
    expect(recognition.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
      notifyOthersOnDeactivation: true,
    });
  });

  it('only leaves measurement mode when a player has taken it', async () => {
    await endDictation('ios', 'playback');

    expect(recognition.setCategoryIOS).toHaveBeenCalledWith(
      expect.objectContaining({ category: 'playback', mode: 'default' }),
    );
    expect(recognition.setAudioSessionActiveIOS).not.toHaveBeenCalled();
  });

  it('does not throw when iOS refuses the change', async () => {
    recognition.setAudioSessionActiveIOS.mockImplementation(() => {
      throw new Error('session deactivation failed');
    });

    await expect(endDictation('ios', 'playAndRecord')).resolves.toBeUndefined();
  });

  it('is untouched on Android', async () => {
    await endDictation('android', 'playAndRecord');

    expect(recognition.setCategoryIOS).not.toHaveBeenCalled();
  });
});
