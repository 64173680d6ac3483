/** The real implementation of every service. */
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { accessibility } from './accessibility';
import { createAccountServices } from './account/accountServices';
import { createAppShell } from './appShell';
import { appState } from './appState';
import { createAudioService } from './audio';
import { createDeviceAuthService } from './deviceAuth';
import { createFileService } from './files';
import { createHapticsService } from './haptics';
import { createImageService } from './images';
import { createKeepAwakeService } from './keepAwake';
import { keyValue } from './keyValue';
import { links } from './links';
import { locale } from './locale';
import { createNarrationService } from './narration';
import { createNotificationService } from './notifications';
import { createScreenPrivacyService } from './screenPrivacy';
import { createSpeechService } from './speech';
import { TimePicker } from './TimePicker';
import { createTokenStore } from './tokenStore';
import type { Services } from '../types/services';

export function createDeviceServices(
  serverUrl: string = Constants.expoConfig?.extra?.serverUrl,
): Services {
  return {
    ...createAccountServices(serverUrl, createTokenStore()),
    accessibility,
    appShell: createAppShell(),
    appState,
    audio: createAudioService(),
    createId: randomUUID,
    deviceAuth: createDeviceAuthService(),
    files: createFileService(),
    haptics: createHapticsService(),
    images: createImageService(),
    keepAwake: createKeepAwakeService(),
    keyValue,
    links,
    locale,
    narration: createNarrationService(),
    notifications: createNotificationService(),
    screenPrivacy: createScreenPrivacyService(),
    speech: createSpeechService(),
    TimePicker,
  };
}
