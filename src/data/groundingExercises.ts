/** 5-4-3-2-1 and the four elements. */
import type { Exercise } from '../types/exercise';

export const GROUNDING_EXERCISES = {
  senses: {
    id: 'senses',
    category: 'senses',
    title: '5–4–3–2–1',
    subtitle: 'Come back through your senses',
    purpose:
      'Find what is around you, one sense at a time. Name things aloud, silently or by typing.',
    caution: null,
    patternId: null,
    premium: false,
    steps: [
      {
        subject: 'sight',
        itemCount: 5,
        seconds: 45,
        title: 'things you can see',
        prompt: 'Look around slowly. A colour, an edge, a patch of light.',
      },
      {
        subject: 'touch',
        itemCount: 4,
        seconds: 40,
        title: 'things you can touch',
        prompt: 'Notice if each is warm or cool, rough or smooth.',
      },
      {
        subject: 'sound',
        itemCount: 3,
        seconds: 35,
        title: 'things you can hear',
        prompt: 'Start with the nearest sound, then listen further away.',
      },
      {
        subject: 'smell',
        itemCount: 2,
        seconds: 30,
        title: 'things you can smell',
        prompt: 'Try your sleeve or your hand. A smell you remember counts too.',
      },
      {
        subject: 'taste',
        itemCount: 1,
        seconds: 30,
        title: 'thing you can taste',
        prompt: 'Notice what is already there, or take a sip of something.',
      },
    ],
  },
  elements: {
    id: 'elements',
    category: 'elements',
    title: 'Four elements',
    subtitle: 'Earth, air, water and fire',
    purpose: 'Four small things to do wherever you are. Nobody around you needs to notice.',
    caution: null,
    patternId: null,
    premium: true,
    steps: [
      {
        subject: 'earth',
        seconds: 40,
        title: 'Earth',
        prompt:
          'Press your feet into the floor. Feel your seat, and let it take your whole weight.',
      },
      {
        subject: 'air',
        seconds: 40,
        title: 'Air',
        prompt:
          'Take a few slow, easy breaths. Let each one out last a little longer than it came in.',
      },
      {
        subject: 'water',
        seconds: 30,
        title: 'Water',
        prompt:
          'Moisten your mouth. Take a sip of water, or think of a slice of lemon, and swallow slowly.',
      },
      {
        subject: 'fire',
        seconds: 45,
        title: 'Fire',
        prompt:
          'Picture a warm, safe place, real or made up. Notice its light, and where you feel the warmth.',
      },
    ],
  },
} satisfies Record<string, Exercise>;
