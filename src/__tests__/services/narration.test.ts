import { createNarrationService } from '../../services/narration';

/** Both native modules add to a queue on `speak`, and empty it on `stop`. */
const mockQueue: { text: string; language: string }[] = [];

jest.mock('expo-speech', () => ({
  speak: (text: string, { language }: { language: string }) => mockQueue.push({ text, language }),
  stop: async () => mockQueue.splice(0),
}));

it('replaces the prompt that is being read', () => {
  const narration = createNarrationService();

  narration.speak('Earth');
  narration.speak('Air');

  expect(mockQueue).toEqual([{ text: 'Air', language: 'en' }]);
});

it('stops reading', () => {
  const narration = createNarrationService();
  narration.speak('Earth');

  narration.stop();

  expect(mockQueue).toEqual([]);
});
