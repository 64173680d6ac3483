/** The session and sound stores on stand-ins, with no screen. */
import { createBuiltinRequest, type DecodedTrack, decodeWav } from './audioSamples';
import { createFakeServices } from '../../../dev/fakeServices';
import { createStoreDependencies } from '../../stores/coreStores';
import { createSessionStore } from '../../stores/session/sessionStore';
import { createSoundStore } from '../../stores/sound/soundStore';

export function startSoundStores(services = createFakeServices()) {
  const core = createStoreDependencies(services);
  const session = createSessionStore(core);
  const sound = createSoundStore({ ...core, session });
  void core.settings.getState().updateSettings({ sound: true });
  core.device.getState().start();
  session.getState().start();
  const stopSound = sound.getState().start();
  const { audio } = services;

  return {
    services,
    audio,
    stopSound,
    session: session.getState(),
    getStatus: () => session.getState().status,
    getNoticeMessages: () => core.notices.getState().queue.map(({ message }) => message),
    updateSettings: core.settings.getState().updateSettings,
    decodeLoadedTrack: (): DecodedTrack => decodeWav(audio.files.get(audio.loadedUri ?? '') ?? []),
    async playExercise(exerciseId: string, durationMs = 0): Promise<void> {
      session.getState().open(createBuiltinRequest(exerciseId));
      await jest.advanceTimersByTimeAsync(durationMs);
    },
  };
}
