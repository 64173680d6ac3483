/** The nine built-in breathing exercises. Each shares its id with its pattern. */
import type { BuiltinPatternId } from './patterns';
import type { Exercise } from '../types/exercise';

export const HOLD_CAUTION = 'If a hold feels like a strain, skip it and breathe your own way.';

type BreathContent = Omit<Exercise, 'id' | 'category' | 'patternId' | 'steps'>;

function defineBreathExercise(id: BuiltinPatternId, content: BreathContent): Exercise {
  return { id, category: 'breath', patternId: id, steps: [], ...content };
}

export const BREATH_EXERCISES = {
  sigh: defineBreathExercise('sigh', {
    title: 'Physiological sigh',
    subtitle: 'Two breaths in, one long out',
    purpose: 'For when everything is too much. Breathe in, sip a little more, then let it all go.',
    caution: null,
    premium: false,
  }),
  activeExhale: defineBreathExercise('active-exhale', {
    title: 'Active exhale',
    subtitle: 'Six breaths to let it out',
    purpose: 'For when the pressure needs somewhere to go. Six easy breaths in, six firm ones out.',
    caution: null,
    premium: false,
    cycleCount: 6,
    phasePrompts: { exhale: 'Firmly, as if blowing out a candle' },
  }),
  box: defineBreathExercise('box', {
    title: 'Box breathing',
    subtitle: 'Steady focus · 4–4–4–4',
    purpose: 'Four even sides give a busy mind one simple thing to follow.',
    caution: HOLD_CAUTION,
    premium: false,
  }),
  fourSevenEight: defineBreathExercise('four-seven-eight', {
    title: '4–7–8',
    subtitle: 'Slow everything down',
    purpose: 'A long pause and a longer breath out, for when you have a few quiet minutes.',
    caution: HOLD_CAUTION,
    premium: false,
  }),
  coherence: defineBreathExercise('coherence', {
    title: 'Coherence',
    subtitle: 'Six even breaths a minute',
    purpose: 'In for five, out for five, like a slow tide. A good one to come back to each day.',
    caution: null,
    premium: true,
  }),
  calming: defineBreathExercise('calming', {
    title: 'Calming breath',
    subtitle: 'Calm, not sleepy · 4–2–6',
    purpose: 'A little longer out than in, for settling in the middle of the day.',
    caution: HOLD_CAUTION,
    premium: true,
  }),
  awakening: defineBreathExercise('awakening', {
    title: 'Awakening breath',
    subtitle: 'Lift your energy · 6–3',
    purpose: 'A long breath in and a short one out, for when you feel flat or far away.',
    caution: 'Stay seated, and stop if you feel light-headed.',
    premium: true,
    phasePrompts: { inhale: 'Slowly, and sit a little taller', exhale: 'Let it fall out' },
  }),
  buteyko: defineBreathExercise('buteyko', {
    title: 'Light nasal breath',
    subtitle: 'Buteyko style · 3–3–3',
    purpose: 'Small, quiet breaths through your nose, with a short rest after each one.',
    caution: HOLD_CAUTION,
    premium: true,
    phasePrompts: {
      inhale: 'Nose, small breaths',
      exhale: 'Nose, small breaths, barely there',
      hold: 'Rest, lips softly closed',
    },
  }),
  sleep: defineBreathExercise('sleep', {
    title: 'Sleep breath',
    subtitle: 'For bedtime · 4–7–10',
    purpose: '4–7–8 with an even longer breath out, for lying down at the end of the day.',
    caution: HOLD_CAUTION,
    premium: true,
    phasePrompts: { exhale: 'Slowly, and let the bed hold you' },
  }),
};
