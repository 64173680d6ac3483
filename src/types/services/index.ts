/** Everything that an entry point hands to `App`. */
import type { AccountServices } from './account';
import type { AudioService } from './audio';
import type { FileService } from './files';
import type { ImageService } from './images';
import type { DeviceAuthService, ScreenPrivacyService, SpeechService } from './journal';
import type { NarrationService } from './narration';
import type { NotificationService, TimePickerComponent } from './reminders';
import type { HapticsService, KeepAwakeService } from './session';
import type {
  AccessibilityService,
  AppShellService,
  AppStateService,
  KeyValueService,
  LinkService,
  LocaleService,
} from './system';

export interface Services extends AccountServices {
  accessibility: AccessibilityService;
  appShell: AppShellService;
  appState: AppStateService;
  audio: AudioService;
  createId(): string;
  deviceAuth: DeviceAuthService;
  files: FileService;
  haptics: HapticsService;
  images: ImageService;
  keepAwake: KeepAwakeService;
  keyValue: KeyValueService;
  links: LinkService;
  locale: LocaleService;
  narration: NarrationService;
  notifications: NotificationService;
  screenPrivacy: ScreenPrivacyService;
  speech: SpeechService;
  TimePicker: TimePickerComponent;
}
