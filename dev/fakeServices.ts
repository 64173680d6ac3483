/** An in-memory stand-in for every service, used by Jest, scenarios and benchmarks. */
import { createFakeAccountServices } from './accountServices';
import { createFakeAudio } from './audio.fake';
import { createFakeDeviceAuth } from './deviceAuth.fake';
import { createFakeFiles } from './files.fake';
import { createFakeHaptics } from './haptics.fake';
import { createFakeImages } from './images.fake';
import { createFakeKeepAwake } from './keepAwake.fake';
import { createFakeKeyValue } from './keyValue.fake';
import { createFakeNarration } from './narration.fake';
import { createFakeNotifications } from './notifications.fake';
import { createFakeScreenPrivacy } from './screenPrivacy.fake';
import { createFakeSpeech } from './speech.fake';
import {
  createFakeAccessibility,
  createFakeAppShell,
  createFakeAppState,
  createFakeLinks,
  createFakeLocale,
} from './system.fake';
import { FakeTimePicker } from './timePicker.fake';
import type { Services } from '../src/types/services';

export function createFakeServices() {
  return {
    ...createFakeAccountServices(),
    accessibility: createFakeAccessibility(),
    appShell: createFakeAppShell(),
    appState: createFakeAppState(),
    audio: createFakeAudio(),
    createId: () => crypto.randomUUID(),
    deviceAuth: createFakeDeviceAuth(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    images: createFakeImages(),
    keepAwake: createFakeKeepAwake(),
    keyValue: createFakeKeyValue(),
    links: createFakeLinks(),
    locale: createFakeLocale(),
    narration: createFakeNarration(),
    notifications: createFakeNotifications(),
    screenPrivacy: createFakeScreenPrivacy(),
    speech: createFakeSpeech(),
    TimePicker: FakeTimePicker,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
